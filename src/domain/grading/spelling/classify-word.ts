import { once } from 'es-toolkit';

import commonWords from '@assets/dictionary/common-words.json';

import { CIVICS_WORDS } from './civics-words';
import type { Lexicon } from './lexicon';
import { getTerm } from '../text/get-term';
import { isNumberHomophone, readRomanNumeral } from '../text/number-words';
import { getReplaceableWords } from '../text/replace-phrases';
import { createWordSet, isFunctionWord, NEGATORS } from '../text/word-classes';

/**
 * `known`: taken as written, so no number or civics term is corrected into another.
 * `english`: no typing error, but a recognizer may have written it for a word that sounds alike.
 * `unknown`: a typing error, a sound-alike or a rare word.
 */
export type WordClass = 'known' | 'english' | 'unknown';

const INFLECTION_PATTERN = /(s|es|d|ed|ing)$/;
const MIN_BASE_LENGTH = 3;
const DIGIT_PATTERN = /^\d/;

const getCivicsWords = once(() => createWordSet(CIVICS_WORDS));
const getCommonWords = once(() => new Set(commonWords.split(' ')));

/** True when `words` has another inflection of `text`. */
function hasInflection(words: Set<string>, text: string): boolean {
  const baseForm = text.replace(INFLECTION_PATTERN, '');
  return [baseForm, `${baseForm}e`, `${text}s`].some(
    (form) => form.length >= MIN_BASE_LENGTH && words.has(form) && getTerm(form) === getTerm(text),
  );
}

function isKnownWord(text: string, lexicon: Lexicon): boolean {
  return (
    lexicon.words.has(text) ||
    isFunctionWord(text) ||
    getCivicsWords().has(text) ||
    getReplaceableWords().has(text) ||
    NEGATORS.has(text) ||
    DIGIT_PATTERN.test(text) ||
    isNumberHomophone(text) ||
    readRomanNumeral(text) !== null ||
    hasInflection(lexicon.words, text) ||
    hasInflection(getCivicsWords(), text)
  );
}

export function isEnglishWord(text: string): boolean {
  return getCommonWords().has(text) || hasInflection(getCommonWords(), text);
}

export function classifyWord(text: string, lexicon: Lexicon): WordClass {
  if (isKnownWord(text, lexicon)) {
    return 'known';
  }
  // A recognizer writes a name that it does not know as any similar word.
  return isEnglishWord(text) && !lexicon.expectsName ? 'english' : 'unknown';
}
