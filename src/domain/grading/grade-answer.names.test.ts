import type { DynamicAnswer } from '@/domain/questions/resolved-question';
import { createDynamicQuestion } from '@test/fixtures/grading/questions';

import { gradeAnswer } from './grade-answer';

function createPerson(text: string, firstNames: string[], surname: string): DynamicAnswer {
  return { kind: 'person', text, firstNames, surnames: [surname] };
}

describe('gradeAnswer for a person', () => {
  const question = createDynamicQuestion(
    'senator',
    createPerson('Charles E. Schumer', ['Charles', 'Chuck'], 'Schumer'),
    createPerson('Donald González-Colón', ['Donald'], 'González-Colón'),
  );

  it.each([
    'Charles E. Schumer',
    'Chuck Schumer',
    'Senator Schumer',
    'chuck shoe mer',
    'honestly Shumer',
    'gonzalez colon',
    'Gonzales',
    'Donlad Gonzalez',
  ])('accepts %s', (transcript) => {
    expect(gradeAnswer(question, transcript).verdict).toBe('correct');
  });

  it.each(['Chuck', 'Amy Schumer', 'Ronald Gonzalez', 'Schumer or Smith', 'not Schumer'])(
    'rejects %s',
    (transcript) => {
      expect(gradeAnswer(question, transcript).verdict).toBe('missing');
    },
  );

  it.each([
    ['Kurtis', 'correct'],
    ['John Courtis', 'correct'],
    ['John Carter', 'missing'],
    ['Cortez', 'missing'],
  ])('grades %s for John Curtis as %s', (transcript, verdict) => {
    const curtis = createDynamicQuestion(
      'senator',
      createPerson('John Curtis', ['John'], 'Curtis'),
    );

    expect(gradeAnswer(curtis, transcript).verdict).toBe(verdict);
  });

  it.each(['JD Vance', 'jay dee vance', 'jaydee vance', 'jdvance'])(
    'accepts the initials in %s',
    (transcript) => {
      const vance = createDynamicQuestion(
        'vicePresident',
        createPerson('J.D. Vance', ['J.D.'], 'Vance'),
      );

      expect(gradeAnswer(vance, transcript).verdict).toBe('correct');
    },
  );

  it("rejects the surname used as another person's first name", () => {
    const scott = createDynamicQuestion('senator', createPerson('Tim Scott', ['Tim'], 'Scott'));

    expect(gradeAnswer(scott, 'Scott Fitzgerald').verdict).toBe('missing');
  });

  it('accepts a new holder whom the rubric lists as a wrong answer', () => {
    const rubio = createDynamicQuestion(
      'president',
      createPerson('Marco Rubio', ['Marco'], 'Rubio'),
    );

    expect(gradeAnswer(rubio, 'Rubio').verdict).toBe('correct');
  });
});

describe('gradeAnswer for a capital', () => {
  const question = createDynamicQuestion('capital', {
    kind: 'term',
    text: 'Saint Paul',
    acceptedForms: ['Saint Paul'],
  });

  it.each([
    ['St. Paul, Minnesota', 'correct'],
    ['Paul', 'missing'],
    ['Minneapolis or Saint Paul', 'missing'],
  ])('grades %s as %s', (transcript, verdict) => {
    expect(gradeAnswer(question, transcript).verdict).toBe(verdict);
  });

  it.each([
    ['demoyne', 'Des Moines', 'correct'],
    ['Dover', 'Denver', 'missing'],
    ['Minneapolis', 'Annapolis', 'missing'],
  ])('grades %s for %s as %s', (transcript, text, verdict) => {
    const capital = createDynamicQuestion('capital', { kind: 'term', text, acceptedForms: [text] });

    expect(gradeAnswer(capital, transcript).verdict).toBe(verdict);
  });
});

describe('gradeAnswer where the office does not exist', () => {
  const question = createDynamicQuestion(
    'representative',
    createPerson('Jane Doe', ['Jane'], 'Doe'),
    { kind: 'noOffice', text: 'Guam has no voting representative in Congress' },
  );

  it.each(["we don't have one", 'none', 'no representative', 'Jane Doe'])(
    'accepts %s',
    (transcript) => {
      expect(gradeAnswer(question, transcript).verdict).toBe('correct');
    },
  );

  it.each(["I don't know", 'I have no idea', "I don't have a clue", 'no', 'no governor'])(
    'rejects %s',
    (transcript) => {
      expect(gradeAnswer(question, transcript).verdict).toBe('missing');
    },
  );
});
