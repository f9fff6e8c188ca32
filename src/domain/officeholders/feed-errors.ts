import { groupBy, sumBy, uniqBy } from 'es-toolkit';

import { roleSchema, type Role } from '@/domain/questions/question';

import { formatOffice, getSeatCount, listOffices, type Office } from './office';
import { isInOffice, type Term } from './term';

const EARLIEST_DATE = '0000-01-01';

/** The margins allow for vacancies among 55 governors, 100 senators and 441 House members. */
const MIN_SEAT_COUNTS: Record<Role, number> = {
  president: 1,
  presidentParty: 1,
  vicePresident: 1,
  speaker: 0,
  chiefJustice: 1,
  governor: 50,
  senator: 95,
  representative: 425,
  capital: 55,
};

type TermsByOffice = Record<string, Term[]>;

function formatTerm({ name, termStart = 'no start', termEnd = 'no end' }: Term): string {
  return `${name} (${termStart} to ${termEnd})`;
}

function findRecordErrors(terms: Term[], offices: Office[]): string[] {
  const officeKeys = new Set(offices.map(formatOffice));
  return terms.flatMap((term) => {
    const officeKey = formatOffice(term);
    if (!officeKeys.has(officeKey)) {
      return `${officeKey}: no such office exists, in ${formatTerm(term)}`;
    }
    if (!isInOffice(term, term.termStart ?? EARLIEST_DATE)) {
      return `${officeKey}: termEnd must be later than termStart, in ${formatTerm(term)}`;
    }
    return [];
  });
}

/** The number of holders rises only when a term starts, so only those dates are checked. */
function findOverlapErrors(officeTerms: Term[]): string[] {
  for (const term of officeTerms) {
    const date = term.termStart ?? EARLIEST_DATE;
    const holders = officeTerms.filter((officeTerm) => isInOffice(officeTerm, date));
    const hasDuplicate = uniqBy(holders, ({ name }) => name).length < holders.length;
    if (hasDuplicate || holders.length > getSeatCount(term)) {
      return [`${formatOffice(term)}: terms overlap: ${holders.map(formatTerm).join(', ')}`];
    }
  }
  return [];
}

function findSeatCountErrors(termsByOffice: TermsByOffice, offices: Office[]): string[] {
  return roleSchema.options.flatMap((role) => {
    const seatCount = sumBy(
      offices.filter((office) => office.role === role),
      (office) => Math.min(termsByOffice[formatOffice(office)]?.length ?? 0, getSeatCount(office)),
    );
    const minSeatCount = MIN_SEAT_COUNTS[role];
    return seatCount < minSeatCount
      ? `${role}: the count of seats with a record (${seatCount}) is below ${minSeatCount}`
      : [];
  });
}

/** Checks the rules that span a feed's records. The result does not depend on today's date. */
export function findFeedErrors(terms: Term[]): string[] {
  const offices = listOffices();
  const termsByOffice = groupBy(terms, formatOffice);
  return [
    ...findRecordErrors(terms, offices),
    ...Object.values(termsByOffice).flatMap(findOverlapErrors),
    ...findSeatCountErrors(termsByOffice, offices),
  ];
}
