import { getQuestion } from '@test/fixtures/grading/questions';

import { createCoachingNote } from './coaching-note';
import { gradeAnswer } from './grade-answer';

describe('createCoachingNote', () => {
  it.each([
    ['2025-022', 'six', 'You gave a right answer.'],
    ['2025-022', 'four years', 'Four years is the President’s term.'],
    ['2025-022', 'nine years', 'That is not the answer to this question.'],
    ['2025-022', '', 'You did not give an answer. A few words are enough.'],
    ['2025-022', 'not six', 'You had the right words, but you said they were not true.'],
    [
      '2025-022',
      'six or nine',
      'You said something right and something wrong. Give one clear answer.',
    ],
    ['2025-019', 'the Senate', 'You gave part of the answer. You also need the House.'],
    ['2025-065', 'speech and religion', 'You named two. This question asks for three.'],
    [
      '2025-065',
      'speech, religion and voting',
      'You named two correctly. This question asks for three. Only citizens can vote in federal elections, run for federal office, or serve on a jury.',
    ],
  ])('describes %s answered with "%s"', (id, transcript, expectedNote) => {
    const question = getQuestion(id);

    expect(createCoachingNote(question, gradeAnswer(question, transcript))).toBe(expectedNote);
  });
});
