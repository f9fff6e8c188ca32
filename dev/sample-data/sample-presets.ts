import type { SampleOptions } from './write-sample-data';

export const SAMPLE_PRESETS = {
  Onboarded: {},
  'Free interview used': { studyDayCount: 3, fullInterviewCount: 1 },
  'Regular user': {
    studyDayCount: 3,
    fullInterviewCount: 5,
    quickRoundCount: 2,
    isUnlocked: true,
    daysUntilInterview: 24,
    residence: { state: 'CA', district: '7' },
  },
  '200 interviews': { studyDayCount: 30, fullInterviewCount: 200, isUnlocked: true },
} satisfies Record<string, SampleOptions>;
