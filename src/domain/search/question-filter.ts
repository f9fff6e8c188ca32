import type { Question } from '@/domain/questions/question';

import { matchesQuery, splitSearchWords } from './search-words';

const searchWordCache = new WeakMap<Question, string[]>();

function getSearchWords(question: Question): string[] {
  const { number, text, answers } = question;
  const words =
    searchWordCache.get(question) ?? splitSearchWords([number, text, ...answers].join(' '));
  searchWordCache.set(question, words);
  return words;
}

/** Finds a question by its number, its text or its answers. */
export function createQuestionFilter(query: string): (question: Question) => boolean {
  const queryWords = splitSearchWords(query);
  return (question) =>
    queryWords.length === 0 || matchesQuery(getSearchWords(question), queryWords);
}
