import { removeOptionalWords } from '@/domain/questions/answer-text';
import { getParaphraseTip } from '@/domain/questions/paraphrase-tip';
import type { DynamicAnswer, ResolvedQuestion } from '@/domain/questions/resolved-question';
import { FIXED_QUESTIONS, QUESTIONS } from '@test/fixtures/grading/questions';

import { gradeAnswer } from './grade-answer';

function listRejections(
  questions: ResolvedQuestion[],
  listTranscripts: (question: ResolvedQuestion) => string[],
) {
  return questions.flatMap((question) =>
    listTranscripts(question)
      .filter((transcript) => gradeAnswer(question, transcript).verdict !== 'correct')
      .map((transcript) => `${question.id}: ${transcript}`),
  );
}

/** One transcript for each official answer, followed by as many others as the question needs. */
function listFullAnswers({ answers, requiredCount }: ResolvedQuestion) {
  return answers.map((_answer, index) =>
    [...answers, ...answers].slice(index, index + requiredCount).join(', '),
  );
}

function listTips(question: ResolvedQuestion) {
  return [getParaphraseTip(question) ?? ''];
}

it('publishes a rubric with every question', () => {
  expect(QUESTIONS.filter(({ rubric }) => rubric)).toHaveLength(228);
});

describe.each([
  ['with rubrics', FIXED_QUESTIONS],
  ['without rubrics', FIXED_QUESTIONS.map((question) => ({ ...question, rubric: undefined }))],
])('the published banks %s', (_variant, questions) => {
  it.each([
    ['as printed', (answer: string) => answer],
    ['without its optional words', removeOptionalWords],
    ['as a recognizer writes it', (answer: string) => answer.toLowerCase().replace(/[().,"]/g, '')],
  ])('accept every official answer %s', (_form, formatAnswer) => {
    const rejections = listRejections(questions, (question) =>
      listFullAnswers(question).map(formatAnswer),
    );

    expect(rejections).toEqual([]);
  });

  it("grade every question's own text as an echo", () => {
    const others = questions.filter(
      (question) => gradeAnswer(question, question.text).reason !== 'echo',
    );

    expect(others.map(({ id }) => id)).toEqual([]);
  });
});

describe('paraphrase tips', () => {
  it('are correct for every fixed question', () => {
    expect(listRejections(FIXED_QUESTIONS, listTips)).toEqual([]);
  });

  it.each<DynamicAnswer>([
    { kind: 'person', text: 'Jane Q. Doe, Jr.', firstNames: ['Jane'], surnames: ['Doe'] },
    { kind: 'term', text: 'Springfield', acceptedForms: ['Springfield'] },
  ])('are correct for every dynamic question answered by a $kind', (answer) => {
    const questions = QUESTIONS.filter(({ dynamicKind }) => dynamicKind !== 'none').map(
      (question) => ({
        ...question,
        answers: [answer.text],
        dynamicAnswers: [answer],
      }),
    );

    expect(listRejections(questions, listTips)).toEqual([]);
  });
});
