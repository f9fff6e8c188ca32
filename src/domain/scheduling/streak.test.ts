import { addPracticeDate, countStreakDays } from './streak';

function countStreakAfter(practiceDates: string[], today: string) {
  return countStreakDays(practiceDates.reduce(addPracticeDate, []), today);
}

describe('the streak', () => {
  it('is 0 before any practice', () => {
    expect(countStreakAfter([], '2027-01-09')).toBe(0);
  });

  it('counts consecutive days', () => {
    expect(countStreakAfter(['2026-12-30', '2026-12-31', '2027-01-01'], '2027-01-01')).toBe(3);
  });

  it('counts a day once', () => {
    expect(countStreakAfter(['2027-01-09', '2027-01-09'], '2027-01-09')).toBe(1);
  });

  it('is the same array when the day is already counted, so that nothing is written', () => {
    const streaks = addPracticeDate([], '2027-01-09');

    expect(addPracticeDate(streaks, '2027-01-09')).toBe(streaks);
  });

  it('lasts through the day after the last practice', () => {
    expect(countStreakAfter(['2027-01-07', '2027-01-08'], '2027-01-09')).toBe(2);
  });

  it('ends after a missed day', () => {
    expect(countStreakAfter(['2027-01-06', '2027-01-07'], '2027-01-09')).toBe(0);
  });

  it('restarts at 1 after a missed day', () => {
    expect(countStreakAfter(['2027-01-06', '2027-01-07', '2027-01-09'], '2027-01-09')).toBe(1);
  });

  it.each(['2020-01-01', '2030-01-01'])(
    'survives practice with the clock set to %s',
    (wrongDate) => {
      expect(countStreakAfter(['2027-01-08', wrongDate, '2027-01-09'], '2027-01-09')).toBe(2);
    },
  );

  it('continues through a date that was practiced under a wrong clock', () => {
    const practiceDates = ['2027-01-07', '2027-01-09', '2027-01-08', '2027-01-09'];

    expect(countStreakAfter(practiceDates, '2027-01-09')).toBe(3);
  });
});
