import { deburr, sortBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendar/calendar-date';
import { formatHouseSeat } from '@/domain/officeholders/office';
import { removeNameSuffix } from '@/domain/officeholders/person-name';
import { textSchema } from '@/domain/questions/question';

import type { TermRow } from './source-rows';
import { readYamlFile } from '../lib/read-yaml-file';

const SOURCE_NAME = 'unitedstates/congress-legislators';
const PARENTHESES_PATTERN = / \(.*\)/;
const INITIAL_PATTERN = /^\p{Lu}\.$/u;

const commonTermSchema = z.object({
  start: calendarDateSchema,
  end: calendarDateSchema,
  state: z.string(),
});
const termSchema = z.discriminatedUnion('type', [
  commonTermSchema.extend({ type: z.literal('sen') }),
  commonTermSchema.extend({ type: z.literal('rep'), district: z.int() }),
]);

const legislatorSchema = z.object({
  id: z.object({ wikipedia: z.string().nullish() }),
  name: z.object({
    first: textSchema,
    middle: z.string().nullish(),
    nickname: z.string().nullish(),
    last: textSchema,
    official_full: z.string().nullish(),
  }),
  terms: z.array(termSchema).min(1),
});
type Legislator = z.infer<typeof legislatorSchema>;

type MemberRow = Omit<TermRow, 'as_of'>;

interface NameParts {
  firstNames: string;
  surname: string;
}

/** Null unless `fullName` ends with `surname`. The parts keep the accents of `fullName`. */
function splitAtSurname(fullName: string, surname: string): NameParts | null {
  const name = removeNameSuffix(fullName.replace(PARENTHESES_PATTERN, ''));
  if (!deburr(name).endsWith(` ${deburr(surname)}`)) {
    return null;
  }
  return { firstNames: name.slice(0, -surname.length - 1), surname: name.slice(-surname.length) };
}

function splitNames(names: string): string[] {
  return names.split(/[\s"()]+/).filter((word) => word !== '');
}

/** The title of a member's Wikipedia article is the name in common use: Chuck, not Charles E. */
function getCommonName({ id, name }: Legislator): NameParts {
  const { firstNames, surname } = splitAtSurname(id.wikipedia ?? '', name.last) ?? {
    firstNames: name.nickname || name.first.replace(PARENTHESES_PATTERN, ''),
    surname: name.last,
  };
  const wordsWithoutInitials = splitNames(firstNames).filter((word) => !INITIAL_PATTERN.test(word));
  return { firstNames: wordsWithoutInitials.join(' ') || firstNames, surname };
}

/** Includes initials, since a user may learn "Charles E. Schumer" from senate.gov. */
function listFirstNames({ name }: Legislator): string[] {
  const officialName = splitAtSurname(name.official_full ?? '', name.last);
  const nameFields = [name.first, name.middle, name.nickname, officialName?.firstNames];
  return uniq(splitNames(nameFields.join(' ')));
}

function createRow(legislator: Legislator): MemberRow {
  const term = legislator.terms.reduce((latest, next) =>
    next.start > latest.start ? next : latest,
  );
  const { firstNames, surname } = getCommonName(legislator);
  return {
    role: term.type === 'sen' ? 'senator' : 'representative',
    jurisdiction:
      term.type === 'sen' ? term.state : formatHouseSeat(term.state, String(term.district)),
    name: `${firstNames} ${surname}`,
    surname,
    other_first_names: listFirstNames(legislator).filter((name) => name !== firstNames),
    term_start: term.start,
    term_end: term.end,
    source: SOURCE_NAME,
  };
}

/** Reads each member's latest term from an upstream `legislators-current.yaml`. */
export function readLegislators(filePath: string): MemberRow[] {
  const legislators = readYamlFile(
    filePath,
    z.array(legislatorSchema),
    (index) => `legislator ${Number(index) + 1}`,
  );
  return sortBy(legislators.map(createRow), ['role', 'jurisdiction', 'name']);
}
