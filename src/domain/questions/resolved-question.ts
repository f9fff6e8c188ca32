import { xor } from 'es-toolkit';

import type { Question } from './question';

/** One accepted answer to a dynamic question, for this user and today's date. */
export type DynamicAnswer =
  | { kind: 'person'; text: string; firstNames: string[]; surnames: string[] }
  /** A capital or a political party. */
  | { kind: 'term'; text: string; acceptedForms: string[] }
  /** The official statement that D.C. or a territory has no such office. */
  | { kind: 'noOffice'; text: string };

/**
 * `needsLocation`: the user has saved no state, or no district for the representative.
 * `unknown`: the feed has no current holder of the office.
 */
export type AnswerStatus = 'known' | 'needsLocation' | 'unknown';

/** A Question whose `answers` include today's names. Only a `known` one is studied or graded. */
export interface ResolvedQuestion extends Question {
  answerStatus: AnswerStatus;
  /** Parallel to `answers` for a dynamic question; empty otherwise. */
  dynamicAnswers: DynamicAnswer[];
}

/** True when a dynamic question has known answers today that differ from `earlierAnswers`. */
export function hasAnswerChanged(question: ResolvedQuestion, earlierAnswers: string[]): boolean {
  return question.dynamicAnswers.length > 0 && xor(question.answers, earlierAnswers).length > 0;
}
