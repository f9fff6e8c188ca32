import { z } from 'zod/v4';

import { calendarDateSchema } from '@/domain/calendar/calendar-date';
import { testVersionSchema } from '@/domain/questions/test-version';

export const spokenModeSchema = z.enum(['video', 'audio', 'typed']);
export type SpokenMode = z.infer<typeof spokenModeSchema>;

export const settingsSchema = z.object({
  testVersion: testVersionSchema,
  onboarded: z.boolean(),
  diagnosticsEnabled: z.boolean(),
  interviewDate: calendarDateSchema.nullable(),
  /** The last choice on the mode sheet. */
  spokenMode: spokenModeSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  testVersion: '2025',
  onboarded: false,
  diagnosticsEnabled: true,
  interviewDate: null,
  spokenMode: 'video',
};
