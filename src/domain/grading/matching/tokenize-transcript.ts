import type { PreparedQuestion } from '../prepare-question';
import { correctSpelling } from '../spelling/correct-spelling';
import { getTerm } from '../text/get-term';
import { normalizeWords } from '../text/normalize-words';
import { CORRECTION_MARKER, GIVE_UP_MARKER, REPHRASE_MARKER } from '../text/phrase-replacements';
import { splitWords, type Word } from '../text/split-words';
import { CONJUNCTIONS, isFunctionWord, NEGATORS, SUBJECT_PRONOUNS } from '../text/word-classes';
import { MAX_TRANSCRIPT_LENGTH } from '../transcript-limit';

/** This many consecutive words of the question are an echo; fewer can be part of an answer. */
const MIN_ECHO_LENGTH = 3;
const WORDS_BEFORE_REASON = ['it', 'is', 'was'];
const MARKERS = [CORRECTION_MARKER, REPHRASE_MARKER, GIVE_UP_MARKER];

export interface Token extends Word {
  index: number;
  term: string;
  clauseIndex: number;
  /** `question` is a content word that the question has too; `content` is any other. */
  role: 'content' | 'question' | 'function' | 'negator' | 'marker';
  isEcho: boolean;
  /** True when the question, an answer or the rubric has this word. */
  isInLexicon: boolean;
}

function getRole(text: string, isInQuestion: boolean): Token['role'] {
  if (MARKERS.includes(text)) {
    return 'marker';
  }
  if (NEGATORS.has(text)) {
    return 'negator';
  }
  if (isFunctionWord(text)) {
    return 'function';
  }
  return isInQuestion ? 'question' : 'content';
}

/** Speech arrives without punctuation, so conjunctions and subject pronouns also start clauses. */
function startsClause({ text, followsPunctuation }: Word, previousText: string): boolean {
  const isOpeningWord =
    SUBJECT_PRONOUNS.has(text) || CONJUNCTIONS.has(text) || MARKERS.includes(text);
  // "Not because of taxes" and "I don't think it's because of taxes" are negated as a whole.
  const continuesClause =
    previousText === 'not' ||
    (text === 'because' && WORDS_BEFORE_REASON.includes(previousText)) ||
    CONJUNCTIONS.has(previousText);
  return followsPunctuation || (isOpeningWord && !continuesClause);
}

function findEchoIndexes(terms: string[], questionTerms: string[]): Set<number> {
  const questionText = ` ${questionTerms.join(' ')} `;
  const echoIndexes = new Set<number>();
  for (let start = 0; start + MIN_ECHO_LENGTH <= terms.length; start += 1) {
    const sequence = terms.slice(start, start + MIN_ECHO_LENGTH);
    if (questionText.includes(` ${sequence.join(' ')} `)) {
      sequence.forEach((_term, offset) => echoIndexes.add(start + offset));
    }
  }
  return echoIndexes;
}

export function tokenizeTranscript(question: PreparedQuestion, transcript: string): Token[] {
  const typedWords = splitWords(transcript.slice(0, MAX_TRANSCRIPT_LENGTH));
  const words = normalizeWords(correctSpelling(typedWords, question.lexicon));
  const terms = words.map(({ text }) => getTerm(text));
  const echoIndexes = findEchoIndexes(terms, question.questionTerms);
  let clauseIndex = 0;
  return words.map((word, index) => {
    const term = terms[index] ?? '';
    if (startsClause(word, words[index - 1]?.text ?? '')) {
      clauseIndex += 1;
    }
    const role = getRole(word.text, question.questionTerms.includes(term));
    return {
      ...word,
      index,
      term,
      clauseIndex,
      role,
      isEcho: echoIndexes.has(index),
      isInLexicon: question.lexicon.words.has(word.text),
    };
  });
}
