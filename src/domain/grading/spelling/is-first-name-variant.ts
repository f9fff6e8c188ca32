import { areHomophones } from './are-homophones';
import { countTypos } from './count-typos';
import { createWordSet } from '../text/word-classes';

/** How a recognizer spells initials: "Jay Dee". */
const LETTER_NAMES = createWordSet('bee dee jay kay');
/** Shorter names often differ by one letter: Tim and Tom. */
const MIN_MISTYPED_LENGTH = 4;

/** Whether `text` is `name` shortened, mistyped or misheard, and not a different first name. */
export function isFirstNameVariant(text: string, name: string): boolean {
  const hasSameInitial = text[0] === name[0];
  if (LETTER_NAMES.has(text)) {
    return hasSameInitial;
  }
  const isMistyped =
    hasSameInitial && name.length >= MIN_MISTYPED_LENGTH && countTypos(text, name) === 1;
  return name.startsWith(text) || isMistyped || areHomophones(text, name);
}
