import path from 'node:path';
import { z } from 'zod';

import { readYamlFile } from '../lib/read-yaml-file';

const VOWEL_PATTERN = /^(aa|ae|ah|ao|aw|ax|ay|eh|er|ey|ih|iy|ow|oy|uh|uw)[01]$/;
const CONSONANT_PATTERN = /^(b|ch|d|dh|f|g|hh|jh|k|l|m|n|ng|p|r|s|sh|t|th|v|w|y|z|zh)$/;

export interface Pronunciation {
  word: string;
  phonemes: string[];
}

const phonemeSchema = z
  .string()
  .refine((phoneme) => VOWEL_PATTERN.test(phoneme) || CONSONANT_PATTERN.test(phoneme), {
    error: ({ input }) =>
      `"${String(input)}" is neither a consonant nor a vowel with stress 0 or 1`,
  });

const phonemesSchema = z
  .string()
  .transform((phonemes) => phonemes.trim().toLowerCase().split(/\s+/))
  .pipe(z.array(phonemeSchema));

const fileSchema = z
  .record(z.string().regex(/^[a-z]+$/i), phonemesSchema, {
    error: ({ code }) => (code === 'invalid_key' ? 'expected one word of letters A-Z' : undefined),
  })
  .nullable();

export function loadPronunciations(sourceDirectory: string): Pronunciation[] {
  const entries = readYamlFile(path.join(sourceDirectory, 'pronunciations.yaml'), fileSchema);
  return Object.entries(entries ?? {}).map(([word, phonemes]) => ({
    word: word.toLowerCase(),
    phonemes,
  }));
}

/** Selects the entries that `text` uses, so that a new entry changes no other clip's hash. */
export function selectPronunciations(
  pronunciations: Pronunciation[],
  text: string,
): Pronunciation[] {
  return pronunciations.filter(({ word }) => new RegExp(`\\b${word}\\b`, 'i').test(text));
}
