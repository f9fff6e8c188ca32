/** Offsets in the original transcript; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export type GradingReason =
  | 'correct'
  /** Fewer distinct answers than `requiredCount`. */
  | 'tooFewAnswers'
  /** Some parts of an answer that has several. */
  | 'tooFewParts'
  | 'empty'
  | 'gaveUp'
  | 'echo'
  | 'negated'
  | 'retracted'
  | 'severalGuesses'
  | 'contradicted'
  | 'unrecognized';

export interface Contradiction {
  /** What the user's wrong answer really is, in plain English; null when the rubric has none. */
  explanation: string | null;
}

export interface GradingResult {
  verdict: 'correct' | 'partial' | 'missing';
  reason: GradingReason;
  /** Official wording. */
  matchedAnswers: string[];
  /** Sorted, and never overlapping. */
  matchedSpans: TextSpan[];
  /** The answers, or the parts of one answer, that the user still had to say. */
  missingAnswers: string[];
  /** The wrong fact that the user stated; null when there is none or the verdict is correct. */
  contradiction: Contradiction | null;
}
