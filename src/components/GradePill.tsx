import type { ReactNode } from 'react';

import { getCardStatus, type DeckEntry } from '@/domain/scheduling/deck';
import { GRADE_TONES, tones } from '@/theme/colors';

import { Pill } from './Pill';

export function GradePill({ entry }: { entry: DeckEntry }): ReactNode {
  if (entry.hasNewAnswer) {
    return <Pill label="New answer" tone={tones.solid} />;
  }
  const tone = GRADE_TONES[getCardStatus(entry)];
  return <Pill label={tone.label} tone={tone} />;
}
