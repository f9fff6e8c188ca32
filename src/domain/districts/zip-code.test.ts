import fc from 'fast-check';

import { parseZipCode } from './zip-code';

describe('parseZipCode', () => {
  it.each([
    '02458',
    ' 02458 ',
    '024 58',
    '02458-1234',
    '02458 – 1234',
    '02458 1234',
    '024581234',
    '02458-',
    '02458-12',
    '０２４５８',
    '٠٢٤٥٨',
    '۰۲۴۵۸',
  ])('reads "%s" as 02458', (text) => {
    expect(parseZipCode(text)).toBe('02458');
  });

  it('does not guess that a missing digit is a leading zero', () => {
    expect(parseZipCode('2458')).toBeNull();
  });

  it.each(['', '024581', '0245812345', '2458-1234', 'O2458', 'K1A 0B1'])('refuses "%s"', (text) => {
    expect(parseZipCode(text)).toBeNull();
  });

  it('reads the first five digits of any ZIP+4 code', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{5}$/),
        fc.stringMatching(/^[- ]?\d{4}$/),
        (zip, suffix) => {
          expect(parseZipCode(zip + suffix)).toBe(zip);
        },
      ),
      { seed: 6 },
    );
  });
});
