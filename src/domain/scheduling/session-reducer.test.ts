import { range } from 'es-toolkit';

import { NOW, parseLocalTime } from '@test/deck-fixtures';

import {
  createSession,
  hasSessionTimedOut,
  reduceSession,
  type SessionEvent,
} from './session-reducer';

function createGradeEvent(questionId = '2025-001', reviewedAt = NOW): SessionEvent {
  return {
    type: 'cardGraded',
    review: { questionId, grade: 'good', reviewedAt, previousCard: null, previousStreaks: [] },
  };
}

function createGradeEvents(eventCount: number) {
  return range(eventCount).map(() => createGradeEvent());
}

function applyEvents(...events: SessionEvent[]) {
  return events.reduce(reduceSession, createSession(NOW, []));
}

describe('the invitation', () => {
  it.each([
    [19, 'idle'],
    [20, 'invitation'],
  ])('after %d grades leaves the phase at %s', (gradeCount, expectedPhase) => {
    expect(applyEvents(...createGradeEvents(gradeCount)).phase.name).toBe(expectedPhase);
  });

  it('does not count a skipped card', () => {
    const session = applyEvents(
      { type: 'cardSkipped', questionId: '2025-030' },
      ...createGradeEvents(19),
    );

    expect(session.inviteShown).toBe(false);
  });

  it('does not return after 20 more grades', () => {
    const session = applyEvents(
      ...createGradeEvents(20),
      { type: 'invitationDismissed' },
      ...createGradeEvents(20),
    );

    expect(session.phase.name).toBe('idle');
  });

  it('does not return when the 20th grade is undone and given again', () => {
    const session = applyEvents(
      ...createGradeEvents(20),
      { type: 'gradeUndone' },
      createGradeEvent(),
    );

    expect(session.phase.name).toBe('idle');
  });
});

describe('gradeUndone', () => {
  it('shows the last graded card with its answer', () => {
    const session = applyEvents(createGradeEvent('2025-001'), createGradeEvent('2025-002'), {
      type: 'gradeUndone',
    });

    expect(session.phase).toEqual({ name: 'card', questionId: '2025-002', isRevealed: true });
  });

  it('changes nothing before the first grade', () => {
    expect(applyEvents({ type: 'gradeUndone' })).toEqual(createSession(NOW, []));
  });
});

describe('the "Study ahead" batch', () => {
  const startEvent: SessionEvent = {
    type: 'studyAheadStarted',
    questionIds: ['2025-001', '2025-002'],
  };

  it('loses a card once it is graded', () => {
    expect(applyEvents(startEvent, createGradeEvent('2025-001')).aheadIds).toEqual(['2025-002']);
  });

  it('regains a card when its grade is undone', () => {
    const session = applyEvents(startEvent, createGradeEvent('2025-001'), { type: 'gradeUndone' });

    expect(session.aheadIds).toEqual(['2025-001', '2025-002']);
  });
});

describe('hasSessionTimedOut', () => {
  it.each([
    ['2027-01-09T11:30', false],
    ['2027-01-09T11:31', true],
    ['2027-01-08T10:30', true],
  ])('after a grade on January 9 at 10:30 is at %s: %s', (localTime, expected) => {
    const session = applyEvents(createGradeEvent('2025-001', parseLocalTime('2027-01-09T10:30')));

    expect(hasSessionTimedOut(session, parseLocalTime(localTime))).toBe(expected);
  });

  it('counts an undone grade as activity', () => {
    const session = applyEvents(createGradeEvent('2025-001', parseLocalTime('2027-01-09T10:30')), {
      type: 'gradeUndone',
    });

    expect(hasSessionTimedOut(session, parseLocalTime('2027-01-09T11:15'))).toBe(false);
  });
});

describe('sessionRestarted', () => {
  const startedAt = parseLocalTime('2027-01-10T08:00');

  it('clears the grades, the skips and the invitation', () => {
    const session = applyEvents({ type: 'lookupSkipped' }, ...createGradeEvents(20), {
      type: 'sessionRestarted',
      startedAt,
    });

    expect(session).toEqual(createSession(startedAt, []));
  });

  it('keeps the card on screen and its batch', () => {
    const session = applyEvents(
      { type: 'studyAheadStarted', questionIds: ['2025-001'] },
      { type: 'cardShown', questionId: '2025-001' },
      { type: 'sessionRestarted', startedAt },
    );

    expect(session).toMatchObject({ phase: { questionId: '2025-001' }, aheadIds: ['2025-001'] });
  });
});
