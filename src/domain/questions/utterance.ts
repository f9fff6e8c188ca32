import type { Question } from './question';
import { getSpokenAnswer, getSpokenQuestion } from './spoken-text';

/** Something to say aloud: the recording where one is ready, otherwise `text` in the phone's voice. */
export interface Utterance {
  audioUrl: string | null;
  text: string;
}

export function createQuestionUtterance(question: Question): Utterance {
  return { audioUrl: question.questionAudioUrl, text: getSpokenQuestion(question) };
}

export function createAnswerUtterance(answers: string[], audioUrl: string | null): Utterance {
  return { audioUrl, text: answers.map(getSpokenAnswer).join('. ') };
}
