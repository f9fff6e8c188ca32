const REPEAT_REQUEST_PATTERNS = [
  /\b(please|you) repeat\b/i,
  /\brepeat,? (please|that|it|again|(the )?question)\b/i,
  /\b(please|you) (say|ask)( it| that| the question)? again\b/i,
  /\b(again|one more time),? please\b/i,
  /^\W*(sorry\W*)?(repeat|say( it| that)? again|one more time)\W*$/i,
];

/** True when the user asks the officer to say the question again. */
export function isRepeatRequest(transcript: string): boolean {
  return REPEAT_REQUEST_PATTERNS.some((pattern) => pattern.test(transcript));
}
