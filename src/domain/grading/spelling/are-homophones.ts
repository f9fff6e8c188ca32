import { doubleMetaphone } from 'double-metaphone';

const SILENT_E_PATTERN = /([aeiouy][^aeiouy]+)e([sz]?)$/;
const VOWEL_GROUP_PATTERN = /[aeiou]+[wy]?|y/g;

/** Each row lists the spellings of one vowel sound. */
const VOWEL_SPELLINGS = [
  ['a', 'ai', 'ay'],
  ['ea', 'ee', 'ei', 'i', 'ie', 'y'],
  ['au', 'aw', 'eo', 'o', 'oa', 'oo', 'ow'],
  ['ew', 'oo', 'ou', 'u', 'ui'],
];

function listVowelGroups(text: string): string[] {
  return text.replace(SILENT_E_PATTERN, '$1$2').match(VOWEL_GROUP_PATTERN) ?? [];
}

function isSameVowel(first = '', second = ''): boolean {
  return (
    first === second ||
    VOWEL_SPELLINGS.some((spellings) => spellings.includes(first) && spellings.includes(second))
  );
}

/**
 * True for Kane and Kaine; false for Cortez and Curtis. Double Metaphone compares only the
 * consonants, so the syllable count and the first vowel are compared too.
 */
export function areHomophones(first: string, second: string): boolean {
  const firstVowels = listVowelGroups(first);
  const secondVowels = listVowelGroups(second);
  return (
    firstVowels.length === secondVowels.length &&
    isSameVowel(firstVowels[0], secondVowels[0]) &&
    doubleMetaphone(first)[0] === doubleMetaphone(second)[0]
  );
}
