import { memoize, sortBy } from 'es-toolkit';

import { createMatch, measureGap, type Match, type TokenRange } from './match';
import type { Token } from './tokenize-transcript';
import type { Concept, Rule } from '../patterns/create-rules';
import { ANY_NUMBER, MAX_PHRASE_LENGTH } from '../patterns/pattern-syntax';

/** The most tokens between two concepts of one pattern, for `+` and for `>`. */
const MAX_UNORDERED_GAP = 10;
const MAX_ORDERED_GAP = 5;

interface Phrase extends TokenRange {
  terms: string;
  clauseIndex: number;
}

type Matcher = <Meaning>(rules: Rule<Meaning>[]) => Match<Meaning>[];

function listPhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const { index: first, isNumber, text, clauseIndex } of tokens) {
    let terms = '';
    for (const { index: last, term } of tokens.slice(first, first + MAX_PHRASE_LENGTH)) {
      terms = terms === '' ? term : `${terms} ${term}`;
      phrases.push({ first, last, terms, clauseIndex });
    }
    if (isNumber && text !== 'one' && text !== 'first') {
      phrases.push({ first, last: first, terms: ANY_NUMBER, clauseIndex });
    }
  }
  return phrases;
}

function selectNearest(
  candidates: Phrase[],
  selected: Phrase[],
  { followsPrevious }: Concept,
): Phrase | undefined {
  const anchors = followsPrevious ? selected.slice(-1) : selected;
  const maxGap = followsPrevious ? MAX_ORDERED_GAP : MAX_UNORDERED_GAP;
  const measureDistance = (candidate: Phrase): number =>
    Math.min(...anchors.map((anchor) => measureGap(anchor, candidate)));
  const allowedCandidates = candidates.filter(
    (candidate) =>
      selected.every((phrase) => measureGap(phrase, candidate) >= 0) &&
      (!followsPrevious || anchors.every((anchor) => anchor.last < candidate.first)) &&
      measureDistance(candidate) <= maxGap,
  );
  // The same clause first, then the shortest distance, then the later phrase.
  return sortBy(allowedCandidates, [
    ({ clauseIndex }) => (anchors.some((anchor) => anchor.clauseIndex === clauseIndex) ? 0 : 1),
    measureDistance,
    ({ last }) => -last,
  ])[0];
}

/** Returns a function that finds every occurrence of its rules in `tokens`. */
export function createMatcher(tokens: Token[]): Matcher {
  const phrases = listPhrases(tokens);
  const findPhrases = memoize((phraseSet: Set<string>) =>
    phrases.filter(({ terms }) => phraseSet.has(terms)),
  );

  function findConcept(concept: Concept): Phrase[] {
    return concept.phraseSets.flatMap((phraseSet) => findPhrases(phraseSet));
  }

  function findSelections([firstConcept, ...otherConcepts]: Concept[]): Phrase[][] {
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
