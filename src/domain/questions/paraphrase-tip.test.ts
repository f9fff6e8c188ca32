import { getParaphraseTip } from './paraphrase-tip';
import type { DynamicAnswer, ResolvedQuestion } from './resolved-question';

function createQuestion(tip: string, dynamicAnswers: DynamicAnswer[] = []): ResolvedQuestion {
  return {
    id: '2025-001',
    testVersion: '2025',
    number: 1,
    topic: 'Topic',
    text: 'Question?',
    answers: dynamicAnswers.map((answer) => answer.text),
    note: null,
    requiredCount: 1,
    dynamicKind: dynamicAnswers.length > 0 ? 'senator' : 'none',
    questionAudioUrl: null,
    answerAudioUrl: null,
    videoUrl: null,
    coaching: { fact: 'Fact.', tip },
    answerStatus: 'known',
    dynamicAnswers,
  };
}

function createPerson(text: string): DynamicAnswer {
  return { kind: 'person', text, firstNames: [], surnames: [] };
}

describe('getParaphraseTip', () => {
  it('returns the tip of a non-dynamic question unchanged', () => {
    const question = createQuestion('The words are “We the People.”');

    expect(getParaphraseTip(question)).toBe('The words are “We the People.”');
  });

  it('replaces the placeholder with the name of a person', () => {
    const question = createQuestion('My senator is {answer}.', [createPerson('Jane Doe')]);

    expect(getParaphraseTip(question)).toBe('My senator is Jane Doe.');
  });

  it('replaces the placeholder with the text of a term', () => {
    const question = createQuestion('The capital is {answer}.', [
      { kind: 'term', text: 'St. Paul', acceptedForms: ['Saint Paul'] },
    ]);

    expect(getParaphraseTip(question)).toBe('The capital is St. Paul.');
  });

  it('uses the first of several dynamic answers', () => {
    const question = createQuestion('My senator is {answer}.', [
      createPerson('Jane Doe'),
      createPerson('John Roe'),
    ]);

    expect(getParaphraseTip(question)).toBe('My senator is Jane Doe.');
  });

  it('ends with one period when the name ends with a period', () => {
    const question = createQuestion('My senator is {answer}.', [createPerson('John Roe Jr.')]);

    expect(getParaphraseTip(question)).toBe('My senator is John Roe Jr.');
  });

  it.each([
    ['D.C. has no U.S. senators.', 'D.C. has no U.S. senators.'],
    ['Guam has no U.S. senators', 'Guam has no U.S. senators.'],
    ['the territory has no U.S. senators', 'The territory has no U.S. senators.'],
  ])('formats the noOffice statement "%s" as a sentence', (text, expectedTip) => {
    const question = createQuestion('My senator is {answer}.', [{ kind: 'noOffice', text }]);

    expect(getParaphraseTip(question)).toBe(expectedTip);
  });

  it('returns null for a question without coaching', () => {
    const question = { ...createQuestion('It is the Constitution.'), coaching: undefined };

    expect(getParaphraseTip(question)).toBeNull();
  });

  it.each(['needsLocation', 'unknown'] as const)(
    'returns null when answerStatus is %s',
    (answerStatus) => {
      const question = { ...createQuestion('My senator is {answer}.'), answerStatus };

      expect(getParaphraseTip(question)).toBeNull();
    },
  );
});
