import { once } from 'es-toolkit';

import { JURISDICTIONS } from '@/domain/officeholders/jurisdictions';
import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { createMatch, isTokenMatched, type AnswerMatch, type WrongMatch } from './match';
import type { Token } from './tokenize-transcript';
import { isCommonName, isEnglishWord } from '../spelling/classify-word';
import { isFirstNameVariant } from '../spelling/is-first-name-variant';
import { normalizeText } from '../text/normalize-words';
import { createWordSet } from '../text/word-classes';

const TITLES = createWordSet(`
  mr mister mrs ms dr honorable senator sen rep congressman congresswoman congressperson delegate
  commissioner gov republican democrat america
`);

/** English words that are more likely a name when they stand beside one. */
const ENGLISH_WORD_NAMES = createWordSet(`
  bill bob chip chuck don drew frank grace grant jack john mark mike nick pat ray rich rob sue black
  brown gray green smith white young
`);

const WRONG_FIRST_NAME = { explanation: 'The last name is right, but the first name is not.' };

const getJurisdictionWords = once(
  () => new Set(JURISDICTIONS.flatMap(({ name }) => normalizeText(name))),
);

interface NameContext {
  tokens: Token[];
  matches: AnswerMatch[];
}

function isUnmatchedName(token: Token | undefined, { matches }: NameContext): token is Token {
  if (token?.role !== 'content' || isTokenMatched(token, matches)) {
    return false;
  }
  const { text } = token;
  const isOrdinaryWord =
    isEnglishWord(text) || TITLES.has(text) || getJurisdictionWords().has(text);
  return !isOrdinaryWord || ENGLISH_WORD_NAMES.has(text);
}

/** Finds the right surname in another person's name: "Julia Roberts", "Scott Peters". */
function findOtherPerson(
  match: AnswerMatch,
  acceptedNames: string[],
  context: NameContext,
): WrongMatch[] {
  const { tokens } = context;
  const previous = tokens[match.first - 1];
  const next = tokens[match.last + 1];
  const isOtherName = (token: Token | undefined): token is Token =>
    isUnmatchedName(token, context) &&
    isCommonName(token.text) &&
    !acceptedNames.some((name) => isFirstNameVariant(token.text, name));

  if (isOtherName(previous) && !tokens[match.first]?.followsPunctuation) {
    return [createMatch(WRONG_FIRST_NAME, [{ first: match.first - 1, last: match.last }], tokens)];
  }
  if (isOtherName(next) && !next.followsPunctuation) {
    return [createMatch({}, [{ first: match.first, last: match.last + 1 }], tokens)];
  }
  return [];
}

function findOtherPeople(answer: DynamicAnswer, context: NameContext): WrongMatch[] {
  if (answer.kind !== 'person') {
    return [];
  }
  const surnames = answer.surnames.flatMap(normalizeText);
  const personMatches = context.matches.filter(({ meaning }) => meaning.text === answer.text);
  // A match that starts before the surname starts with an accepted first name.
  const hasFullName = personMatches.some(
    ({ tokens }) => tokens.length > 1 && !surnames.includes(tokens[0]?.text ?? ''),
  );
  const acceptedNames = [...answer.firstNames, answer.text].flatMap(normalizeText);
  return hasFullName
    ? []
    : personMatches.flatMap((match) => findOtherPerson(match, acceptedNames, context));
}

/** No rubric can list every wrong name, so any other name beside "or" counts as a guess. */
function findAlternativeNames(context: NameContext): WrongMatch[] {
  const { tokens } = context;
  return tokens
    .filter((token) => isUnmatchedName(token, context))
    .filter(({ index }) => [-2, -1, 1].some((offset) => tokens[index + offset]?.text === 'or'))
    .map(({ index }) => createMatch({}, [{ first: index, last: index }], tokens));
}

/** Finds the wrong answers that no rubric lists, for a question that asks for a name. */
export function findWrongNames(nameAnswers: DynamicAnswer[], context: NameContext): WrongMatch[] {
  if (nameAnswers.length === 0) {
    return [];
  }
  const otherPeople = nameAnswers.flatMap((answer) => findOtherPeople(answer, context));
  return [...otherPeople, ...findAlternativeNames(context)];
}
