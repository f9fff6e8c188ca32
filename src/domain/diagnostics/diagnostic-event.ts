import { z } from 'zod/v4';

import { timestampSchema } from '@/domain/calendar/calendar-date';

export const MAX_DIAGNOSTIC_EVENT_COUNT = 200;

export const diagnosticEventSchema = z.object({
  id: z.string(),
  at: timestampSchema,
  kind: z.enum(['videoStall', 'audioFail', 'recognizerError', 'lookupFail']),
  /** Error codes and question ids only: never a transcript, an address or an exception message. */
  detail: z.string(),
});
export type DiagnosticEvent = z.infer<typeof diagnosticEventSchema>;
export type DiagnosticKind = DiagnosticEvent['kind'];
