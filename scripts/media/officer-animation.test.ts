import fc from 'fast-check';

import { parseFlitePhonemes } from './flite';
import { animateOfficer } from './officer-animation';
import { RESTING_POSE } from './officer-pose';

const PHONEME_SECONDS = 0.07;

const posesArbitrary = fc
  .array(fc.constantFrom('pau', 'm', 'aa', 'ow', 's'), {
    minLength: 1,
    maxLength: 100,
    size: 'max',
  })
  .map((symbols) => {
    const timings = symbols.map((symbol, index) => `${symbol}:${(index + 1) * PHONEME_SECONDS}`);
    return animateOfficer(parseFlitePhonemes(timings.join(' ')), symbols.length * PHONEME_SECONDS);
  });

describe('animateOfficer', () => {
  const poses = animateOfficer(parseFlitePhonemes('pau:0.2 aa:2.3 pau:2.5'), 2.5);

  it('covers the speech and 0.4 s of silence at 25 frames a second', () => {
    expect(poses).toHaveLength(73);
  });

  it('opens the mouth in the frame of the first sound, 300 ms late', () => {
    expect(poses.findIndex(({ viseme }) => viseme === 'aa')).toBe(12);
  });

  it('blinks for three frames', () => {
    expect(poses.filter(({ isBlinking }) => isBlinking)).toHaveLength(3);
  });

  it('nods when a phrase starts', () => {
    expect(poses.findIndex(({ nodStep }) => nodStep > 0)).toBe(12);
  });

  it('tilts the head in the second half', () => {
    expect(poses[45].tiltStep).toBe(6);
  });

  it('starts and ends any clip in the resting pose', () => {
    fc.assert(
      fc.property(posesArbitrary, (clipPoses) => {
        expect([clipPoses[0], clipPoses.at(-1)]).toEqual([RESTING_POSE, RESTING_POSE]);
      }),
      { seed: 1 },
    );
  });

  it.each(['tiltStep', 'nodStep'] as const)('changes %s by at most 1 between frames', (field) => {
    fc.assert(
      fc.property(posesArbitrary, (clipPoses) => {
        const changes = clipPoses
          .slice(1)
          .map((pose, index) => Math.abs(pose[field] - clipPoses[index][field]));
        expect(Math.max(...changes)).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});
