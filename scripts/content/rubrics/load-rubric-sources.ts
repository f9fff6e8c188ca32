import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { GROUP_PREFIX, PHRASE_SEPARATOR } from '@/domain/grading/patterns/pattern-syntax';
import type { WrongFact } from '@/domain/grading/rubric';
import { textSchema } from '@/domain/questions/question';

import type { SynonymGroups } from './expand-phrase';
import { readYamlFile } from '../../lib/read-yaml-file';

// YAML reads a bare 27 as a number.
const patternSchema = z.union([textSchema, z.int().transform(String)]);

const patternListSchema = z.union([
  patternSchema.transform((pattern) => [pattern]),
  z.array(patternSchema).min(1),
]);

const answerSchema = z.union(
  [patternListSchema, z.strictObject({ parts: z.record(textSchema, patternListSchema) })],
  'expected a pattern, a list of patterns or a map named parts',
);

/** A map from a pattern to its explanation, which can be empty. */
const factsSchema = z.record(textSchema, textSchema.nullable()).transform((facts) =>
  Object.entries(facts).map(([pattern, explanation]): WrongFact => ({
    pattern,
    ...(explanation && { explanation }),
  })),
);

const entrySchema = z.strictObject({
  questions: z.array(textSchema).min(1),
  answers: z.record(textSchema, answerSchema).default({}),
  unlistedAnswers: z.record(textSchema, patternListSchema).default({}),
  wrongAnswerSets: z.array(textSchema).default([]),
  wrongAnswers: factsSchema.default([]),
  disqualifiers: factsSchema.default([]),
  neutral: patternListSchema.default([]),
});

const synonymsSchema = z.record(
  z.string(),
  textSchema.regex(/^[^+>]*$/, 'expected phrases without the operators + and >'),
);

export interface RubricEntry extends z.infer<typeof entrySchema> {
  /** The file and the entry, for error messages. */
  location: string;
}

export interface RubricSources {
  entries: RubricEntry[];
  synonymGroups: SynonymGroups;
  wrongAnswerSets: ReadonlyMap<string, WrongFact[]>;
}

function formatEntry(index: PropertyKey, document: unknown): string {
  const entry: unknown = Array.isArray(document) ? document[Number(index)] : undefined;
  const { data } = z.object({ questions: entrySchema.shape.questions }).safeParse(entry);
  return data ? `rubric for ${data.questions.join(', ')}` : `entry ${Number(index) + 1}`;
}

function loadEntries(directory: string): RubricEntry[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .flatMap((fileName) => {
      const filePath = path.join(directory, fileName);
      const entries = readYamlFile(filePath, z.array(entrySchema), formatEntry);
      return entries.map((entry, index) => ({
        ...entry,
        location: `${filePath}: ${formatEntry(index, entries)}`,
      }));
    });
}

export function loadRubricSources(sourceDirectory: string): RubricSources {
  const directory = path.join(sourceDirectory, 'rubrics');
  const synonyms = readYamlFile(path.join(directory, 'synonyms.yaml'), synonymsSchema);
  const wrongAnswerSets = readYamlFile(
    path.join(directory, 'wrong-answer-sets.yaml'),
    z.record(z.string(), factsSchema),
  );
  return {
    entries: loadEntries(path.join(directory, 'questions')),
    synonymGroups: new Map(
      Object.entries(synonyms).map(([name, phrases]) => [
        GROUP_PREFIX + name,
        phrases.split(PHRASE_SEPARATOR),
      ]),
    ),
    wrongAnswerSets: new Map(Object.entries(wrongAnswerSets)),
  };
}
