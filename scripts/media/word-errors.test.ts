import { countWordErrors } from './word-errors';

describe('countWordErrors', () => {
  it.each([
    ['a substitution', 'he vetoes bills'],
    ['a deletion', 'vetoes bills'],
    ['an insertion', 'who vetoes the bills'],
  ])('counts %s as one error', (_, recognizedText) => {
    expect(countWordErrors('Who vetoes bills?', recognizedText)).toEqual({
      errorCount: 1,
      wordCount: 3,
    });
  });

  it.each([
    ["your state's U S Senators", 'your states us senators'],
    ['Washington, D C', 'washington d. c.'],
    ['Twenty-seven', 'twenty seven'],
  ])('counts no error between %s and %s', (expectedText, recognizedText) => {
    expect(countWordErrors(expectedText, recognizedText).errorCount).toBe(0);
  });
});
