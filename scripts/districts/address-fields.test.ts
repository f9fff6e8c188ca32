import {
  districtFieldSchema,
  integerFieldSchema,
  stateFieldSchema,
  zipFieldSchema,
} from './address-fields';

describe('the address fields of an input file', () => {
  it.each([601, '601', ' 00601 '])('reads the zip %j as 00601', (value) => {
    expect(zipFieldSchema.parse(value)).toBe('00601');
  });

  it('restores the leading zero of a ZIP+4 code', () => {
    expect(zipFieldSchema.parse('2458-1234')).toBe('02458-1234');
  });

  it.each([7, '07', ' 7', '7.0'])('reads the district %j as 7', (value) => {
    expect(districtFieldSchema.parse(value)).toBe('7');
  });

  it('reads a state in lower case', () => {
    expect(stateFieldSchema.parse(' ma ')).toBe('MA');
  });

  it.each(['', '1.234', '-1', null])('refuses the integer %j', (value) => {
    expect(integerFieldSchema.safeParse(value).success).toBe(false);
  });
});
