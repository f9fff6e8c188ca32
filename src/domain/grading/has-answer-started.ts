import { gradeAnswer } from './grade-answer';
import { tokenizeTranscript, type Token } from './matching/tokenize-transcript';
import { prepareQuestion, type GradableQuestion } from './prepare-question';
import { GIVE_UP_MARKER } from './text/phrase-replacements';

function startsAnswer({ role, text, isEcho }: Token): boolean {
  return role === 'content' || text === GIVE_UP_MARKER || (role === 'negator' && !isEcho);
}

/** False while `transcript` holds only fillers, thinking aloud and words of the question. */
export function hasAnswerStarted(question: GradableQuestion, transcript: string): boolean {
  const tokens = tokenizeTranscript(prepareQuestion(question), transcript);
  return tokens.some(startsAnswer) || gradeAnswer(question, transcript).verdict !== 'missing';
}
