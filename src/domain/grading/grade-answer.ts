import { minBy, uniq } from 'es-toolkit';

import { countAnswers } from './count-answers';
import type { Contradiction, GradingReason, GradingResult } from './grading-result';
import { collectEvidence, type Evidence } from './matching/collect-evidence';
import { selectDistinctMatches } from './matching/distinct-matches';
import { getMatchedSpans } from './matching/matched-spans';
import { tokenizeTranscript, type Token } from './matching/tokenize-transcript';
import { prepareQuestion, type GradableQuestion } from './prepare-question';
import type { RubricAnswer } from './rubric';
import { GIVE_UP_MARKER } from './text/phrase-replacements';

interface NamedAnswer {
  text: string;
  missingParts: string[];
}

/** The distinct answers that the user named in full or in part. */
function listNamedAnswers(evidence: Evidence, rubricAnswers: RubricAnswer[]): NamedAnswer[] {
  const matchedEntries = evidence.answers.map(({ meaning }) => meaning);
  const texts = selectDistinctMatches(evidence.answers).map(({ meaning }) => meaning.text);
  return uniq(texts).map((text) => ({
    text,
    missingParts: rubricAnswers
      .filter((entry) => entry.text === text && !matchedEntries.includes(entry))
      .flatMap(({ part }) => part ?? []),
  }));
}

function findContradiction({ disqualifiers, wrongAnswers }: Evidence): Contradiction | null {
  const facts = [...disqualifiers, ...wrongAnswers].map(({ meaning }) => meaning);
  const explanation = facts.find((fact) => fact.explanation)?.explanation ?? null;
  return facts.length > 0 ? { explanation } : null;
}

function getMissingReason(evidence: Evidence, tokens: Token[]): GradingReason {
  if (evidence.disqualifiers.length > 0) {
    return 'contradicted';
  }
  if (evidence.answers.length > 0) {
    return 'severalGuesses';
  }
  if (evidence.hasRetractedAnswer) {
    return 'retracted';
  }
  if (evidence.hasNegatedAnswer) {
    return 'negated';
  }
  if (evidence.wrongAnswers.length > 0) {
    return 'contradicted';
  }
  if (tokens.some(({ role }) => role === 'content')) {
    return 'unrecognized';
  }
  if (tokens.some(({ text }) => text === GIVE_UP_MARKER)) {
    return 'gaveUp';
  }
  if (tokens.some(({ role }) => role === 'question')) {
    return 'echo';
  }
  return tokens.length > 0 ? 'unrecognized' : 'empty';
}

/** Grades `transcript` by keywords alone. docs/grading.md describes each step. */
export function gradeAnswer(question: GradableQuestion, transcript: string): GradingResult {
  const prepared = prepareQuestion(question);
  const tokens = tokenizeTranscript(prepared, transcript);
  const evidence = collectEvidence(prepared, tokens);
  const namedAnswers = listNamedAnswers(evidence, prepared.rubricAnswers);
  const fullAnswers = namedAnswers.filter(({ missingParts }) => missingParts.length === 0);
  const count = countAnswers(
    question,
    fullAnswers.map(({ text }) => text),
  );
  const contradiction = findContradiction(evidence);
  const closestAnswer = minBy(namedAnswers, ({ missingParts }) => missingParts.length);

  // An officer overlooks a wrong item only in a list that is mostly right.
  const isGuessing =
    count.verdict === 'correct' && evidence.wrongAnswers.length >= fullAnswers.length;
  if (!closestAnswer || isGuessing || evidence.disqualifiers.length > 0) {
    const reason = getMissingReason(evidence, tokens);
    return { ...countAnswers(question, []), reason, matchedSpans: [], contradiction };
  }

  const matchedSpans = getMatchedSpans(selectDistinctMatches(evidence.answers), tokens);
  if (fullAnswers.length === 0) {
    return {
      verdict: 'partial',
      reason: 'tooFewParts',
      matchedAnswers: [],
      matchedSpans,
      missingAnswers: closestAnswer.missingParts,
      contradiction,
    };
  }
  return {
    ...count,
    matchedSpans,
    contradiction: count.verdict === 'correct' ? null : contradiction,
  };
}
