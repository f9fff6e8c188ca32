import type { Interview } from '@/domain/interview/interview';
import { tones, type Tone } from '@/theme/colors';

/** How a closed round is named. A quick round is never called passed or failed. */
export function getInterviewBadge({ kind, status }: Interview): { label: string; tone: Tone } {
  if (status === 'abandoned') {
    return { label: 'Not finished', tone: tones.neutral };
  }
  if (kind === 'quick') {
    return { label: 'Quick practice', tone: tones.primary };
  }
  return status === 'passed'
    ? { label: 'Passed', tone: tones.success }
    : { label: 'Not passed', tone: tones.error };
}
