/** These count anywhere in a transcript. */
const REQUEST_PATTERNS = [
  /\b(please|you|can|could) repeat\b/,
  /\brepeat (please|that|it|again|(the |your )?question)\b/,
  /\b(please|you) (say|ask|read|tell)( me)?( it| that| the question)? (again|one more time)\b/,
  /\b(again|one more time) please\b/,
  /\bwhat('s| is| was) the question\b/,
  /\bwhat did you say\b/,
  /\bi (didn'?t|did not|don'?t|do not|can'?t|couldn'?t|no|not) (hear|catch|understand)\b/,
  /\b(pardon me|beg your pardon)\b/,
];

/** These could be part of an answer, so they count only as the whole transcript. */
const BARE_REQUEST_PATTERN =
  /^((um|uh|oh|i'm|sorry|excuse me|sir|officer) )*(repeat|come again|please again|say( it| that)? again|one more time)( sir| officer)?$/;

/** True when the user asks the officer to say the question again. */
export function isRepeatRequest(transcript: string): boolean {
  const words = transcript
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[^\p{L}\p{N}']+/gu, ' ')
    .trim();
  return (
    BARE_REQUEST_PATTERN.test(words) || REQUEST_PATTERNS.some((pattern) => pattern.test(words))
  );
}
