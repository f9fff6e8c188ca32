import type { Role } from '@/domain/questions/question';
import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import type { Jurisdiction } from './jurisdictions';

function getNoOfficeTexts({ kind, name }: Jurisdiction): Partial<Record<Role, string>> {
  switch (kind) {
    case 'state':
      return {};
    case 'district':
      return {
        governor: 'D.C. does not have a governor',
        senator: 'D.C. has no U.S. senators',
        representative: 'D.C. has no voting representative in Congress',
        capital: 'D.C. is not a state and does not have a capital',
      };
    case 'territory': {
      const subject = name.endsWith('Islands') ? `The ${name}` : name;
      return {
        senator: `${subject} has no U.S. senators`,
        representative: `${subject} has no voting representative in Congress`,
      };
    }
  }
}

/** The alternative wording that the official notes give for D.C. and the territories. */
export function listNoOfficeAnswers(role: Role, jurisdiction: Jurisdiction): DynamicAnswer[] {
  const text = getNoOfficeTexts(jurisdiction)[role];
  return text === undefined ? [] : [{ kind: 'noOffice', text }];
}
