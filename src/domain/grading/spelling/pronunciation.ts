import measureEditDistance from 'damerau-levenshtein';
import { doubleMetaphone } from 'double-metaphone';

import { areOpposites } from './are-opposites';

/** Many unrelated words share a shorter code. */
const MIN_LONG_CODE_LENGTH = 4;

/** Words whose spelling is far from their sound. */
const PHONETIC_SPELLINGS = new Map([
  ['desmoines', 'demoyn'],
  ['iroquois', 'irokoy'],
  ['judicial', 'judishal'],
  ['moines', 'moyn'],
  ['raleigh', 'rawley'],
]);

/** Two codes are the same, one edit apart (close) or two (distant); the target's is long or short. */
type PhoneticMatch = 'sameLong' | 'sameShort' | 'closeLong' | 'closeShort' | 'distantLong';

/**
 * The least spelling similarity, from 0 to 1, that confirms each phonetic match. A word is
 * expected where its neighbour already belongs to the answer, as in "Supreme cord".
 */
const MIN_SIMILARITIES = {
  englishWord: { sameLong: 0.5, sameShort: 0.8, closeLong: 0.85 },
  expectedEnglishWord: { sameLong: 0.3, sameShort: 0.3, closeLong: 0.5, closeShort: 0.5 },
  unknownWord: { sameLong: 0.35, sameShort: 0.5, closeLong: 0.6, closeShort: 0.85 },
  expectedUnknownWord: {
    sameLong: 0.3,
    sameShort: 0.15,
    closeLong: 0.4,
    closeShort: 0.4,
    distantLong: 0.4,
  },
};

export type WordContext = keyof typeof MIN_SIMILARITIES;

export interface Pronunciation {
  text: string;
  phoneticSpelling: string;
  /** The primary Double Metaphone code, then the codes of other pronunciations. */
  codes: [string, ...string[]];
}

/** Many learners pronounce v as b, and j as y: "Bance" for "Vance". */
function removeLearnerAccent(text: string): string {
  return text.replaceAll('b', 'v').replace(/^y/, 'j');
}

export function getPronunciation(text: string): Pronunciation {
  const phoneticSpelling = PHONETIC_SPELLINGS.get(text) ?? removeLearnerAccent(text);
  const otherCodes = phoneticSpelling === text ? [] : doubleMetaphone(phoneticSpelling);
  return { text, phoneticSpelling, codes: [...doubleMetaphone(text), ...otherCodes] };
}

function compareCodes(heard: Pronunciation, target: Pronunciation): PhoneticMatch | null {
  const [heardCode] = heard.codes;
  const [targetCode] = target.codes;
  const isLong = targetCode.length >= MIN_LONG_CODE_LENGTH;
  if (heard.codes.some((code) => target.codes.includes(code))) {
    return isLong ? 'sameLong' : 'sameShort';
  }
  const sharesFirstOrLastSound =
    heardCode[0] === targetCode[0] || heardCode.at(-1) === targetCode.at(-1);
  if (!sharesFirstOrLastSound || Math.abs(heardCode.length - targetCode.length) > 1) {
    return null;
  }
  const { steps } = measureEditDistance(heardCode, targetCode);
  if (steps === 1) {
    return isLong ? 'closeLong' : 'closeShort';
  }
  return steps === 2 && targetCode.length > MIN_LONG_CODE_LENGTH ? 'distantLong' : null;
}

/** Whether a recognizer could write `heard` for `target`. */
export function soundsAlike(
  heard: Pronunciation,
  target: Pronunciation,
  context: WordContext,
): boolean {
  const minSimilarities: Partial<Record<PhoneticMatch, number>> = MIN_SIMILARITIES[context];
  const phoneticMatch = compareCodes(heard, target);
  const minSimilarity = phoneticMatch && minSimilarities[phoneticMatch];
  if (!minSimilarity || areOpposites(heard.text, target.text)) {
    return false;
  }
  const { similarity } = measureEditDistance(heard.phoneticSpelling, target.phoneticSpelling);
  return similarity >= minSimilarity;
}
