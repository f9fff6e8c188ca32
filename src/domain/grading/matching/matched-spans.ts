import { dropRightWhile, dropWhile, sortBy, takeRightWhile, takeWhile } from 'es-toolkit';

import type { AnswerMatch } from './match';
import type { Token } from './tokenize-transcript';
import type { TextSpan } from '../grading-result';
import { getTerm } from '../text/get-term';
import { normalizeText } from '../text/normalize-words';

/** One span a phrase, widened over adjacent words of the official answer: "Labor" to "Labor Day". */
function listPhraseSpans({ meaning, phrases }: AnswerMatch, tokens: Token[]): TextSpan[] {
  const answerTerms = normalizeText(meaning.text).map(getTerm);
  const isInAnswer = ({ term }: Token): boolean => answerTerms.includes(term);
  const isFunction = ({ role }: Token): boolean => role === 'function';

  return phrases.map(({ first, last }) => {
    const spanTokens = [
      ...dropWhile(takeRightWhile(tokens.slice(0, first), isInAnswer), isFunction),
      ...tokens.slice(first, last + 1),
      ...dropRightWhile(takeWhile(tokens.slice(last + 1), isInAnswer), isFunction),
    ];
    return {
      start: Math.min(...spanTokens.map(({ start }) => start)),
      end: Math.max(...spanTokens.map(({ end }) => end)),
    };
  });
}

/** The transcript spans of `matches`, with overlapping spans merged. */
export function getMatchedSpans(matches: AnswerMatch[], tokens: Token[]): TextSpan[] {
  const phraseSpans = matches.flatMap((match) => listPhraseSpans(match, tokens));
  const spans: TextSpan[] = [];
  for (const span of sortBy(phraseSpans, ['start'])) {
    const previous = spans.at(-1);
    if (previous && span.start <= previous.end) {
      previous.end = Math.max(previous.end, span.end);
    } else {
      spans.push(span);
    }
  }
  return spans;
}
