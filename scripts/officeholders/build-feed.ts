import { sortBy, uniq } from 'es-toolkit';

import { officeholderFeedSchema, type Officeholder } from '@/domain/officeholders/officeholder';
import { listSurnameForms } from '@/domain/officeholders/person-name';

import { applyCorrections } from './apply-corrections';
import { assertNoGovernorInCongress } from './assert-no-governor-in-congress';
import type { CapitalRow, NationalRow, Party, SourceRows, TermRow } from './source-rows';
import { InputError } from '../lib/run-script';

const PARTY_FORMS: Record<Party, string[]> = {
  Democratic: ['Democratic Party', 'Democrat', 'Democrats'],
  Republican: ['Republican Party', 'Republicans', 'GOP', 'G O P', 'Grand Old Party'],
};

function createTermRecord(row: TermRow): Officeholder {
  return {
    role: row.role,
    jurisdiction: row.jurisdiction,
    name: row.name,
    updatedAt: row.as_of,
    termStart: row.term_start,
    termEnd: row.term_end,
  };
}

function createPersonRecord(row: TermRow): Officeholder {
  const displayedFirstNames = row.name.slice(0, -row.surname.length).trim();
  return {
    ...createTermRecord(row),
    firstNames: uniq([displayedFirstNames, ...row.other_first_names]),
    surnames: listSurnameForms(row.surname),
  };
}

function createPartyRecords(row: NationalRow): Officeholder[] {
  if (row.role !== 'president' || row.party === undefined) {
    return [];
  }
  const acceptedForms = PARTY_FORMS[row.party];
  return [{ ...createTermRecord(row), role: 'presidentParty', name: row.party, acceptedForms }];
}

function createCapitalRecord(row: CapitalRow): Officeholder {
  return {
    role: 'capital',
    jurisdiction: row.jurisdiction,
    name: row.name,
    updatedAt: row.as_of,
    acceptedForms: row.accepted_forms,
  };
}

/** Builds the feed and validates it as the app validates a download. */
export function buildFeed(rows: SourceRows): Officeholder[] {
  const congress = applyCorrections(rows.congress, rows.congressCorrections);
  assertNoGovernorInCongress(rows.governors, congress);
  const records = [
    ...[...rows.nationalOffices, ...rows.governors, ...congress].map(createPersonRecord),
    ...rows.nationalOffices.flatMap(createPartyRecords),
    ...rows.capitals.map(createCapitalRecord),
  ];
  const result = officeholderFeedSchema.safeParse(
    sortBy(records, ['role', 'jurisdiction', 'name', 'termStart']),
  );
  if (!result.success) {
    const lines = result.error.issues.map(({ message }) => `officeholders: ${message}`);
    throw new InputError(lines.join('\n'));
  }
  return result.data;
}
