import { gradeAnswer } from '@/domain/grading/grade-answer';
import type { Question, Role } from '@/domain/questions/question';
import questions from '@content/questions/2008.json';
import { readPublishedFeed } from '@test/test-content';

import { JURISDICTIONS } from './jurisdictions';
import {
  officeholderFeedSchema,
  selectCurrentOfficeholders,
  type Officeholder,
} from './officeholder';
import { resolveQuestion } from './resolve-question';

const TODAY = '2027-01-09';

const feed = officeholderFeedSchema.parse(readPublishedFeed());

function resolveOfficeQuestion(role: Role, jurisdiction: string, date = TODAY) {
  const [state, district = null] = jurisdiction.split('-');
  const question = questions.find(({ dynamicKind }) => dynamicKind === role) as Question;
  return resolveQuestion(question, { state, district }, selectCurrentOfficeholders(feed, date));
}

/** Grades each record's transcripts on the first day of its term. */
function listRejectedTranscripts(getTranscripts: (record: Officeholder) => string[]) {
  return feed.flatMap((record) => {
    const question = resolveOfficeQuestion(record.role, record.jurisdiction, record.termStart);
    return getTranscripts(record).filter(
      (transcript) => gradeAnswer(question, transcript).verdict !== 'correct',
    );
  });
}

describe('grading against the bundled feed', () => {
  it('accepts every name in full', () => {
    expect(listRejectedTranscripts(({ name }) => [name])).toEqual([]);
  });

  it('accepts every surname alone', () => {
    expect(listRejectedTranscripts(({ surnames = [] }) => surnames)).toEqual([]);
  });

  it('accepts every first name with its surname', () => {
    const rejectedTranscripts = listRejectedTranscripts(({ firstNames = [], surnames = [] }) =>
      firstNames.map((firstName) => `${firstName} ${surnames[0]}`),
    );

    expect(rejectedTranscripts).toEqual([]);
  });

  it('accepts an official name with its middle initial', () => {
    const question = resolveOfficeQuestion('senator', 'NY');

    expect(gradeAnswer(question, 'Charles E. Schumer').verdict).toBe('correct');
  });

  it('accepts every other form of a capital or a party', () => {
    expect(listRejectedTranscripts(({ acceptedForms = [] }) => acceptedForms)).toEqual([]);
  });

  it.each(JURISDICTIONS.filter(({ kind }) => kind !== 'state'))(
    'accepts the alternative wording for $name',
    ({ code }) => {
      const localRoles = ['governor', 'senator', 'representative', 'capital'] as const;

      const rejectedAnswers = localRoles.flatMap((role) => {
        const question = resolveOfficeQuestion(role, code);
        return question.answers.filter(
          (answer) => gradeAnswer(question, answer).verdict !== 'correct',
        );
      });

      expect(rejectedAnswers).toEqual([]);
    },
  );

  it.each([
    ['Gavin Newsom', 'governor', 'CA'],
    ['Amy Klobuchar', 'senator', 'MN'],
  ] as const)('rejects %s, the former %s of %s', (name, role, state) => {
    expect(gradeAnswer(resolveOfficeQuestion(role, state), name).verdict).toBe('missing');
  });
});
