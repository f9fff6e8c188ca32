import { once } from 'es-toolkit';

import commonNames from '@assets/dictionary/common-names.json';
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
 * `name`: a real name, so it stands for another name only when both are pronounced the same.
 * `unknown`: a typing error, a sound-alike or a rare word.
 */
export type WordClass = 'known' | 'english' | 'name' | 'unknown';

const INFLECTION_PATTERN = /(s|es|d|ed|ing)$/;
const MIN_BASE_LENGTH = 3;
const DIGIT_PATTERN = /^\d/;

const getCivicsWords = once(() => createWordSet(CIVICS_WORDS));
const getCommonWords = once(() => new Set(commonWords.split(' ')));
const getCommonNames = once(() => new Set(commonNames.split(' ')));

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

export function isCommonName(text: string): boolean {
  return getCommonNames().has(text);
}

export function classifyWord(text: string, lexicon: Lexicon): WordClass {
  if (isKnownWord(text, lexicon)) {
    return 'known';
  }
  if (lexicon.expectsName) {
    // A recognizer writes a name that it does not know as any similar English word.
    return isCommonName(text) ? 'name' : 'unknown';
  }
  return isEnglishWord(text) ? 'english' : 'unknown';
}
