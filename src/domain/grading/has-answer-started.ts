import { once } from 'es-toolkit';

import { gradeAnswer } from './grade-answer';
import { tokenizeTranscript, type Token } from './matching/tokenize-transcript';
import { prepareQuestion, type GradableQuestion } from './prepare-question';
import { GIVE_UP_MARKER, HEDGES, THINKING_ALOUD } from './text/phrase-replacements';

/** A partial transcript can stop inside "let me think", before normalization can remove it. */
const getHesitationWords = once(() => new Set(`${THINKING_ALOUD},${HEDGES}`.split(/[\s,]+/)));

function startsAnswer({ role, text }: Token): boolean {
  return text === GIVE_UP_MARKER || (role === 'content' && !getHesitationWords().has(text));
}

/** False while `transcript` holds only fillers, thinking aloud and words of the question. */
export function hasAnswerStarted(question: GradableQuestion, transcript: string): boolean {
  const tokens = tokenizeTranscript(prepareQuestion(question), transcript);
  const isBareNumber = tokens.length === 1 && tokens.every(({ isNumber }) => isNumber);
  return (
    isBareNumber ||
    tokens.some(startsAnswer) ||
    gradeAnswer(question, transcript).verdict !== 'missing'
  );
}
