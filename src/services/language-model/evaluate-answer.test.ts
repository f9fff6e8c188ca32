import { createFakeLanguageModel } from '@test/fake-language-model';
import { createDynamicQuestion, getQuestion } from '@test/fixtures/grading/questions';

import { evaluateAnswer } from './evaluate-answer';

const supremeLaw = getQuestion('2025-002');
const threeRights = getQuestion('2025-065');
const UNRECOGNIZED_ANSWER = 'the founding charter';

describe('evaluateAnswer', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  it('grades by keywords when the phone has no model', async () => {
    expect(await evaluateAnswer(supremeLaw, 'the Constitution', null)).toMatchObject({
      verdict: 'correct',
      coachingNote: 'You gave a right answer.',
    });
  });

  it('accepts an answer that only the model recognizes', async () => {
    const model = createFakeLanguageModel([0]);

    expect(await evaluateAnswer(supremeLaw, UNRECOGNIZED_ANSWER, model)).toMatchObject({
      verdict: 'correct',
      matchedAnswers: ['(U.S.) Constitution'],
      missingAnswers: [],
    });
  });

  it('passes the transcript in a field of its own', async () => {
    const model = createFakeLanguageModel([]);

    await evaluateAnswer(supremeLaw, UNRECOGNIZED_ANSWER, model);

    expect(model.requests).toEqual([
      {
        questionText: 'What is the supreme law of the land?',
        acceptedAnswers: ['(U.S.) Constitution'],
        transcript: 'the founding charter',
      },
    ]);
  });

  it('counts an answer that the model repeats once', async () => {
    const model = createFakeLanguageModel([1, 4, 4]);

    expect(await evaluateAnswer(threeRights, 'speech and conscience', model)).toMatchObject({
      verdict: 'partial',
      coachingNote: 'You named two. This question asks for three.',
    });
  });

  it('keeps the answers that keywords found when the model finds fewer', async () => {
    const result = await evaluateAnswer(threeRights, 'speech', createFakeLanguageModel([]));

    expect(result.matchedAnswers).toEqual(['Freedom of speech']);
  });

  it.each([
    ['correct', 'the Constitution'],
    ['contradicted', 'the Bill of Rights'],
    ['negated', 'not the Constitution'],
    ['an echo', 'the supreme law of the land'],
    ['empty', ''],
  ])('does not ask the model when the answer is %s', async (_kind, transcript) => {
    const model = createFakeLanguageModel([0]);

    await evaluateAnswer(supremeLaw, transcript, model);

    expect(model.requests).toEqual([]);
  });

  it('does not ask the model about a name', async () => {
    const model = createFakeLanguageModel([0]);
    const capital = createDynamicQuestion('capital', {
      kind: 'term',
      text: 'Albany',
      acceptedForms: [],
    });

    await evaluateAnswer(capital, 'Buffalo', model);

    expect(model.requests).toEqual([]);
  });

  it.each([
    ['refuses', createFakeLanguageModel('refusal')],
    ['returns an index out of range', createFakeLanguageModel([0, 1])],
    ['returns a fraction', createFakeLanguageModel([0.5])],
  ])('keeps the keyword verdict when the model %s', async (_kind, model) => {
    const result = await evaluateAnswer(supremeLaw, UNRECOGNIZED_ANSWER, model);

    expect(result.verdict).toBe('missing');
  });

  it('keeps the keyword verdict after 2 s without a reply', async () => {
    jest.useFakeTimers();

    const result = evaluateAnswer(
      supremeLaw,
      UNRECOGNIZED_ANSWER,
      createFakeLanguageModel('noReply'),
    );
    await jest.advanceTimersByTimeAsync(2000);

    expect((await result).verdict).toBe('missing');
  });
});
