import { once } from 'es-toolkit';

import { getProtectedWords } from './protected-words';
import { getPronunciation, type Pronunciation } from './word-similarity';
import { getTerm } from '../text/get-term';
import { getNumeralsByWord, isNumberHomophone, readRomanNumeral } from '../text/number-words';
import { getReplaceableWords } from '../text/replace-phrases';
import { splitWords } from '../text/split-words';
import { IGNORED_WORDS, isFunctionWord, NEGATORS } from '../text/word-classes';

/** A word of an official answer. Only these are matched by sound. */
export interface Keyword extends Pronunciation {
  /** The words directly before and after it in the answers. */
  neighbours: Set<string>;
}

/** The words that spelling correction knows for one question. */
export interface Lexicon {
  words: Set<string>;
  getKeywords: () => Keyword[];
}

const INFLECTION_PATTERN = /(s|es|d|ed|ing)$/;

function listKeywords(answers: string[]): Keyword[] {
  const keywords = new Map<string, Keyword>();
  for (const answer of answers) {
    const texts = splitWords(answer)
      .map(({ text }) => text)
      .filter((text) => !isFunctionWord(text) && text.length > 1);
    texts.forEach((text, index) => {
      const keyword = keywords.get(text) ?? { ...getPronunciation(text), neighbours: new Set() };
      for (const neighbour of [texts[index - 1], texts[index + 1]]) {
        if (neighbour) {
          keyword.neighbours.add(neighbour);
        }
      }
      keywords.set(text, keyword);
    });
  }
  return [...keywords.values()].filter(({ codes }) => codes[0] !== '');
}

export function createLexicon(words: string[], answers: string[]): Lexicon {
  return {
    words: new Set([...words, ...IGNORED_WORDS, 'and', 'united', 'states']),
    getKeywords: once(() => listKeywords(answers)),
  };
}

/** True for the words that carry an answer to this question, or the grammar around one. */
export function isExpectedWord(text: string, lexicon: Lexicon): boolean {
  return lexicon.words.has(text) || isFunctionWord(text) || getNumeralsByWord().has(text);
}

/** A known word is taken as written, so no number or civics term is corrected into another. */
export function isKnownWord(text: string, lexicon: Lexicon): boolean {
  return (
    isExpectedWord(text, lexicon) ||
    getProtectedWords().has(text) ||
    getReplaceableWords().has(text) ||
    NEGATORS.has(text) ||
    isNumberHomophone(text) ||
    readRomanNumeral(text) !== null ||
    /^\d/.test(text) ||
    isInflectionOfKnownWord(text, lexicon)
  );
}

function isInflectionOfKnownWord(text: string, lexicon: Lexicon): boolean {
  const baseForm = text.replace(INFLECTION_PATTERN, '');
  return [baseForm, `${baseForm}e`, `${text}s`].some(
    (form) =>
      (lexicon.words.has(form) || getProtectedWords().has(form)) && getTerm(form) === getTerm(text),
  );
}
