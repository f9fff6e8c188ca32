import { listSurnameForms, splitPersonName } from './person-name';

describe('listSurnameForms', () => {
  it.each([
    ['Schiff', ['Schiff']],
    ['Cortez Masto', ['Cortez Masto', 'Cortez', 'Masto']],
    ['González-Colón', ['González-Colón', 'González', 'Colón']],
    ['Van Hollen', ['Van Hollen']],
    ['De La Cruz', ['De La Cruz']],
    ['El-Sayed', ['El-Sayed']],
  ])('accepts %s as %j', (surname, expectedForms) => {
    expect(listSurnameForms(surname)).toEqual(expectedForms);
  });
});

describe('splitPersonName', () => {
  it.each(['John Roe', 'John Roe, Jr.', 'John Roe III'])(
    'takes Roe as the surname of %s',
    (name) => {
      expect(splitPersonName(name)).toEqual({ firstNames: ['John'], surnames: ['Roe'] });
    },
  );
});
