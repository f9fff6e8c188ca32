import { createDoubleTapFilter } from './double-tap-filter';

describe('createDoubleTapFilter', () => {
  it.each([
    ['rejects a quick tap at the same position', { at: 1150, x: 200, y: 700 }, false],
    ['rejects a quick tap at a nearby position', { at: 1150, x: 245, y: 690 }, false],
    ['accepts a quick tap at a distant position', { at: 1150, x: 200, y: 300 }, true],
    ['accepts a later tap at the same position', { at: 1400, x: 200, y: 700 }, true],
    ['accepts a tap after the clock was set back', { at: 0, x: 200, y: 700 }, true],
  ])('%s', (_title, secondTap, expected) => {
    const acceptTap = createDoubleTapFilter();
    acceptTap({ at: 1000, x: 200, y: 700 });

    expect(acceptTap(secondTap)).toBe(expected);
  });
});
