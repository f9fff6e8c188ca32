import path from 'node:path';
import { z } from 'zod';

import { ANSWER_PLACEHOLDER } from '@/domain/questions/paraphrase-tip';
import {
  coachingSchema,
  textSchema,
  type Coaching,
  type Question,
} from '@/domain/questions/question';

import { readYamlFile } from '../lib/read-yaml-file';
import { InputError } from '../lib/run-script';

const questionIdsSchema = z.object({ questions: z.array(textSchema).min(1) });
const entrySchema = z.strictObject({ ...questionIdsSchema.shape, ...coachingSchema.shape });

/** Matches any text in braces, so that a misspelled placeholder is reported too. */
const PLACEHOLDER_PATTERN = /\{[^}]*\}/g;

/** Names an entry by its question ids, or by its position when they are invalid. */
function formatEntry(index: PropertyKey, document: unknown): string {
  const entries = z.array(z.unknown()).parse(document);
  const { data } = questionIdsSchema.safeParse(entries[Number(index)]);
  return data ? `question ${data.questions.join(', ')}` : `entry ${Number(index) + 1}`;
}

function findIdErrors(listedIds: string[], expectedIds: string[]): string[] {
  const unknownIds = listedIds.filter((id) => !expectedIds.includes(id));
  const repeatedIds = listedIds.filter((id, index) => listedIds.indexOf(id) !== index);
  const missingIds = expectedIds.filter((id) => !listedIds.includes(id));
  return [
    ...unknownIds.map((id) => `question ${id}: questions: no question has this id`),
    ...repeatedIds.map((id) => `question ${id}: questions: this id is listed more than once`),
    ...missingIds.map((id) => `question ${id}: questions: no entry lists this id`),
  ];
}

function findPlaceholderErrors({ id, dynamicKind, coaching }: Question): string[] {
  if (!coaching) {
    return [];
  }
  const expectedPlaceholders: Record<keyof Coaching, string> = {
    fact: 'none',
    tip: dynamicKind === 'none' ? 'none' : ANSWER_PLACEHOLDER,
  };
  return coachingSchema.keyof().options.flatMap((field) => {
    const expected = expectedPlaceholders[field];
    const received = coaching[field].match(PLACEHOLDER_PATTERN)?.join(', ') ?? 'none';
    return received === expected
      ? []
      : [`question ${id}: ${field}: placeholders: expected ${expected}, received ${received}`];
  });
}

/** Adds each question's entry of coaching.yaml. Every question must have exactly one entry. */
export function attachCoaching(questions: Question[], sourceDirectory: string): Question[] {
  const filePath = path.join(sourceDirectory, 'coaching.yaml');
  const entries = readYamlFile(filePath, z.array(entrySchema), formatEntry);
  const coachedQuestions = questions.map((question) => {
    const entry = entries.find((candidate) => candidate.questions.includes(question.id));
    return entry ? { ...question, coaching: { fact: entry.fact, tip: entry.tip } } : question;
  });

  const listedIds = entries.flatMap((entry) => entry.questions);
  const expectedIds = questions.map((question) => question.id);
  const errors = [
    ...findIdErrors(listedIds, expectedIds),
    ...coachedQuestions.flatMap(findPlaceholderErrors),
  ];
  if (errors.length > 0) {
    throw new InputError(errors.map((error) => `${filePath}: ${error}`).join('\n'));
  }
  return coachedQuestions;
}
