// The official answers put three things in parentheses: optional words, alternatives and
// explanations. Their form does not tell them apart, so the last two are listed here.

/** Alternatives that replace a part of a phrase, and so need the phrase repeated. */
const REPHRASED_ALTERNATIVES: [printedPhrase: string, spokenPhrase: string][] = [
  ['Secretary of War (Defense)', 'Secretary of War, or Secretary of Defense'],
  ['Intolerable (Coercive) Acts', 'Intolerable Acts, or Coercive Acts'],
  ['(during) the Korean War', 'the Korean War, or during the Korean War'],
  ['(do important work for) the nation', 'the nation, or do important work for the nation'],
  [' (help, do important work for)', ', help, or do important work for'],
];

/** Spoken after "or". */
const ALTERNATIVES = new Set([
  'Battle of Trenton',
  'British surrender at Yorktown',
  'Connecticut Compromise',
  'disagreements',
  'IC',
  'taxation without representation',
  'Tea Act',
  "Washington's Birthday",
]);

/** Spoken after a pause, as is every list. */
const EXPLANATIONS = new Set([
  '16th Amendment',
  '1929',
  'Created the Interstate System',
  'Emancipation Proclamation',
  'fire departments',
  'Louisiana Purchase',
  'police',
]);

const PARENTHESES_PATTERN = /\s*\(([^()]*)\)/g;
const REPEATED_NUMBER_PATTERN = /^\d{1,3}$/;

function getSpokenParenthetical(content: string): string {
  if (REPEATED_NUMBER_PATTERN.test(content)) {
    return '';
  }
  if (ALTERNATIVES.has(content)) {
    return `, or ${content}`;
  }
  if (EXPLANATIONS.has(content) || content.includes(',')) {
    return `, ${content}`;
  }
  return ` ${content}`;
}

/** Rewrites `text` without parentheses, as a phrase that a user can repeat to the officer. */
export function expandParentheses(text: string): string {
  const rephrasedText = REPHRASED_ALTERNATIVES.reduce(
    (result, [printedPhrase, spokenPhrase]) => result.replace(printedPhrase, spokenPhrase),
    text,
  );
  return rephrasedText.replace(PARENTHESES_PATTERN, (_, content: string) =>
    getSpokenParenthetical(content),
  );
}
