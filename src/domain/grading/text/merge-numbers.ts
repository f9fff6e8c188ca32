import { toWords, toWordsOrdinal } from 'number-to-words';

import { readNumeral, type Numeral } from './number-words';
import { rewriteWords } from './rewrite-words';
import type { Word } from './split-words';

interface ParsedNumber extends Numeral {
  /** The index after the number's last word. */
  endIndex: number;
}

/** The first half of a spoken year. 15 is absent because it is the day in "April 15 2025". */
const CENTURIES = [14, 16, 17, 18, 19, 20];

/** The value of `total` followed by `value` in one cardinal number, or null when they are two. */
function appendValue(total: number, value: number): number | null {
  if (value === 1000) {
    return total < 1000 ? total * 1000 : null;
  }
  if (value === 100) {
    const multiplier = total % 1000;
    return multiplier > 0 && multiplier < 100 ? total - multiplier + multiplier * 100 : null;
  }
  const fillsTens = total >= 100 && total % 100 === 0 && value < 100;
  const fillsUnits = total % 100 >= 20 && total % 10 === 0 && value < 10;
  return fillsTens || fillsUnits ? total + value : null;
}

/** Parses a number in standard form: "four hundred and thirty-five". */
function parseCardinal(words: Word[], index: number): ParsedNumber | null {
  const firstNumeral = readNumeral(words, index);
  if (!firstNumeral) {
    return null;
  }
  let parsed = { ...firstNumeral, endIndex: index + 1 };
  while (!parsed.isOrdinal && !words[parsed.endIndex]?.followsPunctuation) {
    const skipsAnd = parsed.value >= 100 && words[parsed.endIndex]?.text === 'and';
    const nextIndex = parsed.endIndex + (skipsAnd ? 1 : 0);
    const numeral = readNumeral(words, nextIndex);
    const value = numeral && appendValue(parsed.value, numeral.value);
    if (!numeral || value === null) {
      break;
    }
    parsed = { value, isOrdinal: numeral.isOrdinal, endIndex: nextIndex + 1 };
  }
  return parsed;
}

function parseNextGroup(words: Word[], previous: ParsedNumber): ParsedNumber | null {
  if (previous.isOrdinal || words[previous.endIndex]?.followsPunctuation) {
    return null;
  }
  const group = parseCardinal(words, previous.endIndex);
  return group && !group.isOrdinal ? group : null;
}

/** Parses "seventeen seventy-six" and "four thirty-five". */
function parseTwoGroups(words: Word[], first: ParsedNumber): ParsedNumber | null {
  const second = parseNextGroup(words, first);
  if (!second || second.value > 99 || second.value === first.value) {
    return null;
  }
  const isYear = CENTURIES.includes(first.value) && second.value >= 10;
  const isHundreds = first.value < 10 && second.value >= 20;
  return isYear || isHundreds ? { ...second, value: first.value * 100 + second.value } : null;
}

/** Parses three or four single digits: "four three five". */
function parseDigitSequence(words: Word[], first: ParsedNumber): ParsedNumber | null {
  const digits: number[] = [];
  let group: ParsedNumber | null = first;
  while (group && group.value < 10 && digits.length < 4) {
    digits.push(group.value);
    group = parseNextGroup(words, group);
  }
  const isRepetition = digits.every((digit) => digit === first.value);
  if (digits.length < 3 || isRepetition) {
    return null;
  }
  return { ...first, value: Number(digits.join('')), endIndex: first.endIndex + digits.length - 1 };
}

/** "July fourth" means "July four", but "first President" does not mean "one President". */
function formatNumber({ value, isOrdinal }: Numeral): string {
  const text = isOrdinal && value <= 2 ? toWordsOrdinal(value) : toWords(value);
  return text.replace(/,? /g, '-');
}

/** Rewrites each number, in digits or words, as one word: "27" becomes "twenty-seven". */
export function mergeNumbers(words: Word[]): Word[] {
  return rewriteWords(words, (index) => {
    const first = parseCardinal(words, index);
    if (!first) {
      return null;
    }
    const parsed = parseTwoGroups(words, first) ?? parseDigitSequence(words, first) ?? first;
    return { wordCount: parsed.endIndex - index, texts: [formatNumber(parsed)], isNumber: true };
  });
}
