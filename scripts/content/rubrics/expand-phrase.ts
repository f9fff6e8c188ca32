import { normalizePhrase, type NormalizedPhrase } from '@/domain/grading/patterns/compile-rubric';
import {
  ANY_NUMBER,
  GROUP_PREFIX,
  MAX_PHRASE_LENGTH,
} from '@/domain/grading/patterns/pattern-syntax';

/** The source phrases of each group, keyed by `$name`. */
export type SynonymGroups = ReadonlyMap<string, string[]>;

/** An error in a pattern or a synonym group. */
export class PatternError extends Error {}

function expandWord(word: string, groups: SynonymGroups, parentNames: string[]): string[] {
  if (!word.startsWith(GROUP_PREFIX)) {
    return [word];
  }
  if (word === ANY_NUMBER) {
    throw new PatternError(`${ANY_NUMBER} cannot be part of a phrase or a synonym group`);
  }
  const phrases = groups.get(word);
  if (!phrases) {
    throw new PatternError(`unknown synonym group ${word}`);
  }
  if (parentNames.includes(word)) {
    throw new PatternError(`synonym group ${word} includes itself`);
  }
  return phrases.flatMap((phrase) => listVariants(phrase, groups, [...parentNames, word]));
}

function listVariants(phrase: string, groups: SynonymGroups, parentNames: string[]): string[] {
  let variants = [''];
  for (const slot of phrase.trim().split(/\s+/)) {
    const choices = slot.split('/').flatMap((word) => expandWord(word, groups, parentNames));
    variants = variants.flatMap((variant) => choices.map((choice) => `${variant} ${choice}`));
  }
  return variants;
}

/** Lists the normalized phrases that `phrase` stands for: "make/pass $law" gives "make law", … */
export function expandPhrase(phrase: string, groups: SynonymGroups): NormalizedPhrase[] {
  return listVariants(phrase, groups, []).map((variant) => {
    const { words, terms } = normalizePhrase(variant);
    if (words.length === 0 || words.length > MAX_PHRASE_LENGTH) {
      throw new PatternError(
        `phrase "${variant.trim()}" has ${words.length} words after normalization, expected 1 to ${MAX_PHRASE_LENGTH}`,
      );
    }
    return { words, terms };
  });
}
