import { useState, type ReactNode } from 'react';

import type { CalendarDate } from '@/domain/calendar/calendar-date';
import { useSettingsStore } from '@/hooks/app-context';
import { useUpcomingInterviewDate } from '@/hooks/use-upcoming-interview-date';

import { AppText } from './AppText';
import { Button } from './Button';
import { InterviewCalendar } from './InterviewCalendar';
import { Sheet } from './Sheet';
import { TileRow } from './TileRow';

export function InterviewDateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const savedDate = useUpcomingInterviewDate();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [selectedDate, setSelectedDate] = useState(savedDate);

  function saveDate(interviewDate: CalendarDate | null): void {
    updateSettings({ interviewDate });
    onClose();
  }

  const actions = (
    <TileRow>
      {savedDate === null ? (
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      ) : (
        <Button label="Remove" variant="secondary" onPress={() => saveDate(null)} />
      )}
      <Button
        label="Save date"
        isDisabled={selectedDate === null}
        onPress={() => saveDate(selectedDate)}
      />
    </TileRow>
  );

  return (
    <Sheet title="Your interview date" footer={actions} onClose={onClose}>
      <InterviewCalendar selectedDate={selectedDate} onSelect={setSelectedDate} />
      <AppText variant="caption" isCentered>
        You will see every question before your interview.
      </AppText>
    </Sheet>
  );
}
