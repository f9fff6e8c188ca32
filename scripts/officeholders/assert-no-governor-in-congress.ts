import type { TermRow } from './source-rows';
import { InputError } from '../lib/run-script';

function isStartBeforeEnd(startingRow: TermRow, endingRow: TermRow): boolean {
  return endingRow.term_end === undefined || startingRow.term_start < endingRow.term_end;
}

/** The upstream file lists a governor-elect for a full term in Congress until the resignation. */
export function assertNoGovernorInCongress(governors: TermRow[], congress: TermRow[]): void {
  for (const governor of governors) {
    const member = congress.find(
      (row) =>
        row.name === governor.name &&
        row.jurisdiction.startsWith(governor.jurisdiction) &&
        isStartBeforeEnd(governor, row) &&
        isStartBeforeEnd(row, governor),
    );
    if (member) {
      throw new InputError(
        `governors.csv: ${governor.name} is governor of ${governor.jurisdiction} from ` +
          `${governor.term_start} and ${member.role} until ${member.term_end}. ` +
          'End the term in Congress in congress-corrections.csv.',
      );
    }
  }
}
