import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { createMatch, isTokenMatched, type AnswerMatch, type WrongMatch } from './match';
import type { Token } from './tokenize-transcript';
import { getPronunciation, soundsAlike } from '../spelling/word-similarity';
import { normalizeText } from '../text/normalize-words';
import { createWordSet } from '../text/word-classes';

const TITLES = createWordSet(`
  mr mister mrs ms miss dr doctor honorable president vice senator sen representative rep
  congressman congresswoman congressperson delegate commissioner governor gov speaker chief justice
  judge house current new last surname lady man woman guy republican democrat
`);
/** How a recognizer spells initials: "Jay Dee Vance". */
const LETTER_NAMES = createWordSet('bee cee dee gee jay kay pee tee vee');
const MAX_INITIALS_LENGTH = 2;

const WRONG_FIRST_NAME = { explanation: 'The last name is right, but the first name is not.' };

function canPrecedeSurname({ role, text }: Token, ownNames: string[]): boolean {
  if (role !== 'content' || TITLES.has(text)) {
    return true;
  }
  if (text.length <= MAX_INITIALS_LENGTH || LETTER_NAMES.has(text)) {
    return ownNames.some((name) => name[0] === text[0]);
  }
  const heard = getPronunciation(text);
  return ownNames.some(
    (name) => name.startsWith(text) || soundsAlike(heard, getPronunciation(name), false),
  );
}

/** Finds the right surname after a word that is none of the person's names and no title. */
function findWrongFirstName(
  match: AnswerMatch,
  answer: DynamicAnswer | undefined,
  tokens: Token[],
  matches: AnswerMatch[],
): WrongMatch[] {
  const previous = tokens[match.first - 1];
  const firstToken = tokens[match.first];
  if (answer?.kind !== 'person' || !previous || !firstToken || firstToken.followsPunctuation) {
    return [];
  }
  const firstNames = answer.firstNames.flatMap(normalizeText);
  const isAccepted =
    firstNames.includes(firstToken.text) ||
    isTokenMatched(previous, matches) ||
    canPrecedeSurname(previous, [...firstNames, ...normalizeText(answer.text)]);
  const fullName = { first: previous.index, last: match.last };
  return isAccepted ? [] : [createMatch(WRONG_FIRST_NAME, [fullName], tokens)];
}

/** No rubric can list every wrong name, so any other word beside "or" counts as a guess. */
function findAlternativeNames(tokens: Token[], matches: AnswerMatch[]): WrongMatch[] {
  return tokens
    .filter((token) => token.role === 'content' && !isTokenMatched(token, matches))
    .filter(({ text }) => !TITLES.has(text))
    .filter(({ index }) => {
      const previousTexts = tokens.slice(Math.max(index - 2, 0), index).map(({ text }) => text);
      return tokens[index + 1]?.text === 'or' || previousTexts.includes('or');
    })
    .map(({ index }) => createMatch({}, [{ first: index, last: index }], tokens));
}

/** Finds the wrong answers to a dynamic question that depend on today's names. */
export function findWrongNames(
  dynamicAnswers: DynamicAnswer[],
  tokens: Token[],
  matches: AnswerMatch[],
): WrongMatch[] {
  if (dynamicAnswers.every(({ kind }) => kind === 'noOffice')) {
    return [];
  }
  const wrongFirstNames = matches.flatMap((match) => {
    const answer = dynamicAnswers.find(({ text }) => text === match.meaning.text);
    return findWrongFirstName(match, answer, tokens, matches);
  });
  return [...wrongFirstNames, ...findAlternativeNames(tokens, matches)];
}
