import { createLearningCard, createReviewCard, NOW, parseLocalTime } from '@test/deck-fixtures';

import { createCardState, GRADES } from './card-state';
import { scheduleCard } from './schedule-card';

describe('a new card', () => {
  const card = createCardState('2025-001', NOW);

  it('has ease 2.5 and interval 0', () => {
    expect(card).toMatchObject({ ease: 2.5, intervalDays: 0, reps: 0, lapses: 0, lastGrade: null });
  });

  it.each([
    ['again', '2027-01-09T10:10'],
    ['hard', '2027-01-09T10:12'],
    ['good', '2027-01-10T10:00'],
    ['easy', '2027-01-13T10:00'],
  ] as const)('graded %s at 10:00 is due at %s', (grade, expectedTime) => {
    expect(scheduleCard(card, grade, NOW).dueAt).toBe(parseLocalTime(expectedTime));
  });
});

describe('a learning card', () => {
  it.each([
    ['good', 1],
    ['easy', 4],
  ] as const)('gets the first %s interval, %d days, again after a lapse', (grade, expectedDays) => {
    expect(scheduleCard(createLearningCard(), grade, NOW).intervalDays).toBe(expectedDays);
  });

  it('multiplies 12 minutes to 14.4 on Hard', () => {
    const card = createLearningCard({ intervalDays: 12 / 1440 });

    expect(scheduleCard(card, 'hard', NOW).dueAt).toBe(parseLocalTime('2027-01-09T10:14:24'));
  });
});

describe('a review card', () => {
  const card = createReviewCard({ intervalDays: 10, ease: 2.5, reps: 3, lapses: 0 });

  it.each([
    ['again', 10 / 1440],
    ['hard', 12],
    ['good', 25],
    ['easy', 32.5],
  ] as const)('graded %s gets %d days, from the ease before the grade', (grade, expectedDays) => {
    expect(scheduleCard(card, grade, NOW).intervalDays).toBe(expectedDays);
  });

  it.each([
    ['again', 2.3],
    ['hard', 2.35],
    ['good', 2.5],
    ['easy', 2.65],
  ] as const)('graded %s gets ease %d', (grade, expectedEase) => {
    expect(scheduleCard(card, grade, NOW).ease).toBe(expectedEase);
  });

  it.each([
    ['again', 1],
    ['hard', 0],
    ['good', 0],
    ['easy', 0],
  ] as const)('graded %s has %d lapses', (grade, expectedLapses) => {
    expect(scheduleCard(card, grade, NOW).lapses).toBe(expectedLapses);
  });

  it.each(GRADES)('records the grade %s as a repetition', (grade) => {
    expect(scheduleCard(card, grade, NOW)).toMatchObject({
      reps: 4,
      lastGrade: grade,
      lastReviewedAt: NOW,
    });
  });

  it.each([
    [1.4, 'again', 1.3],
    [1.4, 'hard', 1.3],
    [2.95, 'easy', 3],
  ] as const)('with ease %d graded %s stops at %d', (ease, grade, expectedEase) => {
    expect(scheduleCard({ ...card, ease }, grade, NOW).ease).toBe(expectedEase);
  });

  it('accumulates no floating-point error in its ease', () => {
    expect(scheduleCard({ ...card, ease: 2.3 }, 'again', NOW).ease).toBe(2.1);
  });

  it('multiplies an interval of exactly one day', () => {
    expect(scheduleCard({ ...card, intervalDays: 1 }, 'good', NOW).intervalDays).toBe(2.5);
  });

  it('keeps the fraction of its interval', () => {
    expect(scheduleCard({ ...card, intervalDays: 2.5 }, 'good', NOW)).toMatchObject({
      intervalDays: 6.25,
      dueAt: parseLocalTime('2027-01-15T16:00'),
    });
  });

  it('counts its interval from the grade when it is overdue', () => {
    const overdueCard = { ...card, dueAt: parseLocalTime('2027-01-01T10:00') };

    expect(scheduleCard(overdueCard, 'hard', NOW).dueAt).toBe(parseLocalTime('2027-01-21T10:00'));
  });

  it.each(['hard', 'good', 'easy'] as const)('graded %s is capped at 3,650 days', (grade) => {
    expect(scheduleCard({ ...card, intervalDays: 3600 }, grade, NOW).intervalDays).toBe(3650);
  });
});
