import { z } from 'zod/v4';

import { timestampSchema } from '@/domain/calendar/calendar-date';
import { spokenModeSchema } from '@/domain/settings/settings';

export const studySessionSchema = z.object({
  id: z.string(),
  startedAt: timestampSchema,
  cardsReviewed: z.int().nonnegative(),
  inviteShown: z.boolean(),
  spokenMode: spokenModeSchema,
});
export type StudySession = z.infer<typeof studySessionSchema>;
