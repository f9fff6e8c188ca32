import { memoize } from 'es-toolkit';

import { compileRubric, type RubricSource } from '@/domain/grading/patterns/compile-rubric';
import type { WrongFact } from '@/domain/grading/rubric';
import type { Question } from '@/domain/questions/question';

import { expandPhrase, PatternError } from './rubrics/expand-phrase';
import { linkAnswers } from './rubrics/link-answers';
import {
  loadRubricSources,
  type RubricEntry,
  type RubricSources,
} from './rubrics/load-rubric-sources';
import { InputError } from '../lib/run-script';

function indexEntries(entries: RubricEntry[], questions: Question[]): Map<string, RubricEntry> {
  const entriesById = new Map<string, RubricEntry>();
  for (const entry of entries) {
    for (const id of entry.questions) {
      if (!questions.some((question) => question.id === id)) {
        throw new InputError(`${entry.location}: questions: unknown question ${id}`);
      }
      const otherEntry = entriesById.get(id);
      if (otherEntry) {
        throw new InputError(
          `${entry.location}: questions: ${id} is also in ${otherEntry.location}`,
        );
      }
      entriesById.set(id, entry);
    }
  }
  return entriesById;
}

/** The entry's own facts come first, so their explanations take precedence. */
function listWrongAnswers(entry: RubricEntry, sources: RubricSources): WrongFact[] {
  const sharedFacts = entry.wrongAnswerSets.flatMap((name) => {
    const facts = sources.wrongAnswerSets.get(name);
    if (!facts) {
      throw new InputError(`${entry.location}: wrongAnswerSets: unknown set ${name}`);
    }
    return facts;
  });
  return [...entry.wrongAnswers, ...sharedFacts];
}

/** Adds its compiled rubric to each question that has one in `sourceDirectory`. */
export function attachRubrics(questions: Question[], sourceDirectory: string): Question[] {
  const sources = loadRubricSources(sourceDirectory);
  const entriesById = indexEntries(sources.entries, questions);
  const expandOnce = memoize((phrase: string) => expandPhrase(phrase, sources.synonymGroups));

  return questions.map((question) => {
    const entry = entriesById.get(question.id);
    if (!entry) {
      return question;
    }
    const entryQuestions = questions.filter(({ id }) => entry.questions.includes(id));
    const source: RubricSource = {
      answers: linkAnswers(entry, question, entryQuestions),
      wrongAnswers: listWrongAnswers(entry, sources),
      disqualifiers: entry.disqualifiers,
      neutral: entry.neutral,
    };
    try {
      return { ...question, rubric: compileRubric(source, expandOnce) };
    } catch (error) {
      throw error instanceof PatternError
        ? new InputError(`${entry.location}: ${error.message}`)
        : error;
    }
  });
}
