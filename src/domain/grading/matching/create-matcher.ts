import { memoize, minBy } from 'es-toolkit';

import { createMatch, measureGap, type Match, type TokenRange } from './match';
import type { Token } from './tokenize-transcript';
import type { Concept, Rule } from '../patterns/create-rules';
import { ANY_NUMBER, MAX_PHRASE_LENGTH } from '../patterns/pattern-syntax';

/** The most tokens between two concepts of one pattern, for `+` and for `>`. */
const MAX_UNORDERED_GAP = 10;
const MAX_ORDERED_GAP = 5;

interface Phrase extends TokenRange {
  terms: string;
}

type Matcher = <Meaning>(rules: Rule<Meaning>[]) => Match<Meaning>[];

function listPhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const { index: first, isNumber, text } of tokens) {
    let terms = '';
    for (const { index: last, term } of tokens.slice(first, first + MAX_PHRASE_LENGTH)) {
      terms = terms === '' ? term : `${terms} ${term}`;
      phrases.push({ first, last, terms });
    }
    if (isNumber && text !== 'one' && text !== 'first') {
      phrases.push({ first, last: first, terms: ANY_NUMBER });
    }
  }
  return phrases;
}

function selectNearest(
  candidates: TokenRange[],
  selected: TokenRange[],
  { followsPrevious }: Concept,
): TokenRange | undefined {
  const anchors = followsPrevious ? selected.slice(-1) : selected;
  const maxGap = followsPrevious ? MAX_ORDERED_GAP : MAX_UNORDERED_GAP;
  const measureDistance = (candidate: TokenRange): number =>
    Math.min(...anchors.map((anchor) => measureGap(anchor, candidate)));
  const allowedCandidates = candidates.filter(
    (candidate) =>
      selected.every((phrase) => measureGap(phrase, candidate) >= 0) &&
      (!followsPrevious || anchors.every((anchor) => anchor.last < candidate.first)) &&
      measureDistance(candidate) <= maxGap,
  );
  return minBy(allowedCandidates, measureDistance);
}

/** Returns a function that finds every occurrence of its rules in `tokens`. */
export function createMatcher(tokens: Token[]): Matcher {
  // Longest first, so that a tie in distance selects the longer phrase.
  const phrases = listPhrases(tokens).sort((one, other) => other.terms.length - one.terms.length);
  const findPhrases = memoize((phraseSet: Set<string>) =>
    phrases.filter(({ terms }) => phraseSet.has(terms)),
  );

  function findConcept(concept: Concept): TokenRange[] {
    return concept.phraseSets.flatMap((phraseSet) => findPhrases(phraseSet));
  }

  function findSelections([firstConcept, ...otherConcepts]: Concept[]): TokenRange[][] {
    let selections = firstConcept ? findConcept(firstConcept).map((phrase) => [phrase]) : [];
    for (const concept of otherConcepts) {
      selections = selections.flatMap((selected) => {
        const nearest = selectNearest(findConcept(concept), selected, concept);
        return nearest ? [[...selected, nearest]] : [];
      });
    }
    return selections;
  }

  return (rules) =>
    rules.flatMap(({ concepts, meaning }) =>
      findSelections(concepts).map((selected) => createMatch(meaning, selected, tokens)),
    );
}
