import type { Question } from './question';
import { spellOutNumbers } from './spoken-numbers';
import { expandParentheses } from './spoken-parentheses';

// Order matters: "World War II" is replaced before the name suffix "II".
const ABBREVIATIONS: [pattern: RegExp, spokenForm: string][] = [
  [/\b9\/11\b/g, 'nine eleven'],
  [/\bU\.S\./g, 'U S'],
  [/\bD\.C\./g, 'D C'],
  [/\bUSSR\b/g, 'U S S R'],
  [/\bIC\b/g, 'I C'],
  [/\bSt\./g, 'Saint'],
  [/\bWorld War I\b/g, 'World War One'],
  [/\bWorld War II\b/g, 'World War Two'],
  [/,? Jr\b\.?/g, ' Junior'],
  [/,? Sr\b\.?/g, ' Senior'],
  [/,? II$/g, ' the Second'],
  [/,? III$/g, ' the Third'],
  [/,? IV$/g, ' the Fourth'],
  [/\//g, ', or '],
];

function expandAbbreviations(text: string): string {
  return ABBREVIATIONS.reduce(
    (expandedText, [pattern, spokenForm]) => expandedText.replace(pattern, spokenForm),
    text,
  );
}

function getSpokenText(printedText: string): string {
  const expandedText = expandAbbreviations(expandParentheses(printedText));
  return spellOutNumbers(expandedText).replace(/["“”]/g, '').trim();
}

export function getSpokenQuestion(question: Question): string {
  return getSpokenText(question.text);
}

/** Converts one printed answer or name to the text that a speech synthesizer reads. */
export function getSpokenAnswer(answer: string): string {
  return getSpokenText(answer);
}
