export const PAUSE = 'pau';

export interface TimedPhoneme {
  /** A lower-case ARPAbet symbol without stress, or `PAUSE`. */
  symbol: string;
  startSeconds: number;
  endSeconds: number;
}

export function shiftPhonemes(phonemes: TimedPhoneme[], offsetSeconds: number): TimedPhoneme[] {
  return phonemes.map(({ symbol, startSeconds, endSeconds }) => ({
    symbol,
    startSeconds: startSeconds + offsetSeconds,
    endSeconds: endSeconds + offsetSeconds,
  }));
}

export function getEndSeconds(phonemes: TimedPhoneme[]): number {
  return phonemes.at(-1)?.endSeconds ?? 0;
}
