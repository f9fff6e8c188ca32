import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InterviewCalendar } from '@/components/InterviewCalendar';
import { TileRow } from '@/components/TileRow';
import type { CalendarDate } from '@/domain/calendar/calendar-date';
import { useSettingsStore } from '@/hooks/app-context';

import { OnboardingStep } from './OnboardingStep';

export function InterviewDateStepScreen(): ReactNode {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);

  function finishOnboarding(interviewDate: CalendarDate | null): void {
    updateSettings({ interviewDate, onboarded: true });
  }

  return (
    <OnboardingStep
      stepNumber={3}
      pose="hint"
      prompt="Do you have an interview date?"
      actions={
        <TileRow>
          <Button label="Skip" variant="secondary" onPress={() => finishOnboarding(null)} />
          <Button
            label="Save date"
            isDisabled={selectedDate === null}
            onPress={() => finishOnboarding(selectedDate)}
          />
        </TileRow>
      }
    >
      <InterviewCalendar selectedDate={selectedDate} onSelect={setSelectedDate} />
      <AppText isCentered>
        You will see every question before your interview. You can add the date later.
      </AppText>
    </OnboardingStep>
  );
}
