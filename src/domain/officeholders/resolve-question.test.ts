import type { DynamicKind, Question, Role } from '@/domain/questions/question';
import questions from '@content/questions/2008.json';

import type { Officeholder } from './officeholder';
import { resolveQuestion, resolveRole } from './resolve-question';

const CALIFORNIA_7 = { state: 'CA', district: '7' };

function createRecord(role: Role, jurisdiction: string, name: string): Officeholder {
  return { role, jurisdiction, name, updatedAt: '2026-12-29' };
}

function findQuestion(dynamicKind: DynamicKind) {
  return questions.find((question) => question.dynamicKind === dynamicKind) as Question;
}

describe('resolveQuestion', () => {
  it('keeps the answers of a static question', () => {
    expect(resolveQuestion(findQuestion('none'), null, [])).toMatchObject({
      answerStatus: 'known',
      answers: ['the Constitution'],
      dynamicAnswers: [],
    });
  });

  it('answers a national question without a residence', () => {
    const holders = [createRecord('speaker', 'US', 'Jane Doe')];

    expect(resolveQuestion(findQuestion('speaker'), null, holders).answers).toEqual(['Jane Doe']);
  });

  it('answers with the senators of the saved state only', () => {
    const holders = [
      createRecord('senator', 'CA', 'Jane Doe'),
      createRecord('senator', 'CA', 'John Roe'),
      createRecord('senator', 'NV', 'Mary Major'),
    ];

    const { answers } = resolveQuestion(findQuestion('senator'), CALIFORNIA_7, holders);

    expect(answers).toEqual(['Jane Doe', 'John Roe']);
  });

  it('accepts the delegate or the official alternative in D.C.', () => {
    const holders = [createRecord('representative', 'DC-0', 'Jane Doe')];
    const residence = { state: 'DC', district: '0' };

    const { answers } = resolveQuestion(findQuestion('representative'), residence, holders);

    expect(answers).toEqual(['Jane Doe', 'D.C. has no voting representative in Congress']);
  });
});

describe('resolveRole', () => {
  it.each(['governor', 'senator', 'representative', 'capital'] as const)(
    'needs a location for the %s',
    (role) => {
      expect(resolveRole(role, null, []).answerStatus).toBe('needsLocation');
    },
  );

  it.each([null, '53'])('needs a location for the representative of district %s', (district) => {
    const { answerStatus } = resolveRole('representative', { state: 'CA', district }, []);

    expect(answerStatus).toBe('needsLocation');
  });

  it.each([
    ['governor', 'CA', 'CA'],
    ['representative', 'AK', 'AK-0'],
  ] as const)('knows the %s of %s without a district', (role, state, jurisdiction) => {
    const holders = [createRecord(role, jurisdiction, 'Jane Doe')];

    expect(resolveRole(role, { state, district: null }, holders).answerStatus).toBe('known');
  });

  it.each(['speaker', 'governor', 'senator', 'representative'] as const)(
    'reports a missing %s as unknown',
    (role) => {
      const holders = [createRecord('representative', 'CA-8', 'Jane Doe')];

      expect(resolveRole(role, CALIFORNIA_7, holders)).toEqual({
        answerStatus: 'unknown',
        dynamicAnswers: [],
      });
    },
  );

  it('reports the missing governor of a territory as unknown, since the office exists', () => {
    expect(resolveRole('governor', { state: 'GU', district: '0' }, []).answerStatus).toBe(
      'unknown',
    );
  });

  it.each([
    ['governor', 'DC', 'D.C. does not have a governor'],
    ['senator', 'DC', 'D.C. has no U.S. senators'],
    ['capital', 'DC', 'D.C. is not a state and does not have a capital'],
    ['senator', 'PR', 'Puerto Rico has no U.S. senators'],
    ['senator', 'MP', 'The Northern Mariana Islands has no U.S. senators'],
    ['representative', 'GU', 'Guam has no voting representative in Congress'],
  ] as const)('gives the official alternative for the %s of %s', (role, state, text) => {
    expect(resolveRole(role, { state, district: null }, [])).toEqual({
      answerStatus: 'known',
      dynamicAnswers: [{ kind: 'noOffice', text }],
    });
  });

  it('uses the name forms of the record', () => {
    const forms = { firstNames: ['Chris', 'Christopher'], surnames: ['Van Roe'] };
    const holders = [{ ...createRecord('governor', 'CA', 'Chris Van Roe'), ...forms }];

    expect(resolveRole('governor', CALIFORNIA_7, holders).dynamicAnswers).toEqual([
      { kind: 'person', text: 'Chris Van Roe', ...forms },
    ]);
  });

  it('derives the name forms of a record that has none', () => {
    const holders = [createRecord('senator', 'CA', 'Jane Doe')];

    expect(resolveRole('senator', CALIFORNIA_7, holders).dynamicAnswers).toEqual([
      { kind: 'person', text: 'Jane Doe', firstNames: ['Jane'], surnames: ['Doe'] },
    ]);
  });

  it('accepts a capital by its name and its other forms', () => {
    const holders = [
      { ...createRecord('capital', 'MN', 'Saint Paul'), acceptedForms: ['St. Paul'] },
    ];

    expect(resolveRole('capital', { state: 'MN', district: null }, holders).dynamicAnswers).toEqual(
      [{ kind: 'term', text: 'Saint Paul', acceptedForms: ['Saint Paul', 'St. Paul'] }],
    );
  });
});
