import { countTypos } from './count-typos';
import { getPronunciation, soundsAlike } from './pronunciation';
import { createWordSet } from '../text/word-classes';

/** How a recognizer spells initials: "Jay Dee". */
const LETTER_NAMES = createWordSet('bee cee dee gee jay kay pee tee vee');
const MAX_INITIALS_LENGTH = 2;
/** Shorter names often differ by one letter: Tim and Tom. */
const MIN_MISTYPED_LENGTH = 4;

/** Whether `text` is `name` shortened, mistyped or misheard, and not a different first name. */
export function isFirstNameVariant(text: string, name: string): boolean {
  const hasSameInitial = text[0] === name[0];
  if (text.length <= MAX_INITIALS_LENGTH || LETTER_NAMES.has(text)) {
    return hasSameInitial;
  }
  const isMistyped =
    hasSameInitial && name.length >= MIN_MISTYPED_LENGTH && countTypos(text, name) === 1;
  return (
    name.startsWith(text) ||
    isMistyped ||
    soundsAlike(getPronunciation(text), getPronunciation(name), 'firstName')
  );
}
