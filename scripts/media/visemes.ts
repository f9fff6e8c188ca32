import type { Viseme } from './officer-pose';
import type { TimedPhoneme } from './timed-phoneme';

/** A diphthong passes through two visemes. A symbol that is not listed leaves the mouth at rest. */
const VISEME_TABLE: [symbols: string[], visemes: Viseme[]][] = [
  [['m', 'b', 'p'], ['mbp']],
  [['f', 'v'], ['fv']],
  [['aa', 'ae', 'ah'], ['aa']],
  [['ax', 'eh', 'ih', 'hh', 'k', 'g', 'ng', 'l'], ['eh']],
  [['iy', 'y', 's', 'z', 't', 'd', 'n', 'th', 'dh'], ['ee']],
  [['ao'], ['oh']],
  [['uw', 'uh', 'w', 'r', 'er', 'sh', 'zh', 'ch', 'jh'], ['oo']],
  [['ay'], ['aa', 'ee']],
  [['aw'], ['aa', 'oo']],
  [['ey'], ['eh', 'ee']],
  [['ow'], ['oh', 'oo']],
  [['oy'], ['oh', 'ee']],
];

function getVisemeAt(phoneme: TimedPhoneme, timeSeconds: number): Viseme {
  const { symbol, startSeconds, endSeconds } = phoneme;
  const [, visemes = []] = VISEME_TABLE.find(([symbols]) => symbols.includes(symbol)) ?? [];
  const isFirstHalf = timeSeconds < (startSeconds + endSeconds) / 2;
  return visemes.at(isFirstHalf ? 0 : -1) ?? 'rest';
}

/** Selects the mouth shape of the frame that lasts from `startSeconds` to `endSeconds`. */
export function selectViseme(
  phonemes: TimedPhoneme[],
  startSeconds: number,
  endSeconds: number,
): Viseme {
  const visemes = phonemes
    .filter((phoneme) => phoneme.startSeconds < endSeconds && phoneme.endSeconds > startSeconds)
    .map((phoneme) => getVisemeAt(phoneme, startSeconds));
  // Viewers notice a missing lip contact, however short. Otherwise the mouth anticipates the sound.
  const lipContact = visemes.find((viseme) => viseme === 'mbp' || viseme === 'fv');
  return lipContact ?? visemes.at(-1) ?? 'rest';
}
