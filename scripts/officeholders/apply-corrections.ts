import { differenceBy } from 'es-toolkit';

import { formatOffice } from '@/domain/officeholders/office';
import { isInOffice } from '@/domain/officeholders/term';

import type { TermRow } from './source-rows';
import { InputError } from '../lib/run-script';

function formatTermKey(row: TermRow): string {
  return `${row.name}, ${formatOffice(row)} from ${row.term_start}`;
}

/** An added member whom a later import omits may have left office. */
function assertAdditionIsConfirmed(addition: TermRow, congress: TermRow[]): void {
  const { as_of: confirmedOn, term_start: termStart, term_end: termEnd } = addition;
  const laterImport = congress.find(
    ({ as_of: importedOn }) =>
      confirmedOn < importedOn && isInOffice({ ...addition, termStart, termEnd }, importedOn),
  );
  if (laterImport) {
    throw new InputError(
      `congress-corrections.csv: ${formatTermKey(addition)}: the import of ${laterImport.as_of} ` +
        `has no such term. Delete the row, or confirm it and update as_of (${confirmedOn}).`,
    );
  }
}

/** A correction replaces the imported row with the same office, name and term_start, or is added. */
export function applyCorrections(congress: TermRow[], corrections: TermRow[]): TermRow[] {
  for (const addition of differenceBy(corrections, congress, formatTermKey)) {
    assertAdditionIsConfirmed(addition, congress);
  }
  return [...differenceBy(congress, corrections, formatTermKey), ...corrections];
}
