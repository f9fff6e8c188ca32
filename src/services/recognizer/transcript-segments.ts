import { intersection } from 'es-toolkit';

/** A single word that arrives this long after the previous result starts a new segment. */
const RESTART_PAUSE_MS = 1000;

export interface RecognitionResult {
  text: string;
  isFinal: boolean;
  /** Epoch milliseconds. */
  receivedAt: number;
}

/** A recognizer reports one segment at a time, and revises it until the segment is final. */
export interface TranscriptSegments {
  committedTexts: string[];
  partial: RecognitionResult | null;
}

export const EMPTY_SEGMENTS: TranscriptSegments = { committedTexts: [], partial: null };

function splitWords(text: string): string[] {
  return text.toLowerCase().split(/\s+/);
}

function listSegmentTexts({ committedTexts, partial }: TranscriptSegments): string[] {
  return partial ? [...committedTexts, partial.text] : committedTexts;
}

function isRestart(previous: RecognitionResult, next: RecognitionResult): boolean {
  const previousWords = splitWords(previous.text);
  const nextWords = splitWords(next.text);
  const isShorter = nextWords.length < previousWords.length;
  const isUnrelated = intersection(previousWords, nextWords).length === 0;
  const followsPause = next.receivedAt - previous.receivedAt >= RESTART_PAUSE_MS;
  return (isShorter && isUnrelated) || (followsPause && nextWords.length === 1);
}

function startsWithWords(text: string, prefix: string): boolean {
  const words = splitWords(text);
  return splitWords(prefix).every((word, index) => word === words[index]);
}

/** `canRestartWithoutFinal` is true for a recognizer that can start a new segment unannounced. */
export function applyResult(
  segments: TranscriptSegments,
  result: RecognitionResult,
  canRestartWithoutFinal: boolean,
): TranscriptSegments {
  const { committedTexts, partial } = segments;
  if (result.isFinal && result.text === '') {
    return { committedTexts: listSegmentTexts(segments), partial: null };
  }
  if (result.isFinal) {
    return { committedTexts: [...committedTexts, result.text], partial: null };
  }
  if (result.text === '' || result.text === partial?.text) {
    return segments;
  }
  if (canRestartWithoutFinal && partial && isRestart(partial, result)) {
    return { committedTexts: listSegmentTexts(segments), partial: result };
  }
  return { committedTexts, partial: result };
}

/** Omits a segment that the next one repeats, because iOS can report a final segment twice. */
export function joinSegments(segments: TranscriptSegments): string {
  return listSegmentTexts(segments)
    .filter((text, index, texts) => !startsWithWords(texts[index + 1] ?? '', text))
    .join(' ');
}
