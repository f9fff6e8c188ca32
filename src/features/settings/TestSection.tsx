import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { InterviewDateSheet } from '@/components/InterviewDateSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SpeechNotice } from '@/components/SpeechNotice';
import { TestVersionOptions } from '@/components/TestVersionOptions';
import { formatResidence } from '@/domain/officeholders/location';
import { TEST_RULES } from '@/domain/questions/test-version';
import { useLocationStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSpeechAvailability } from '@/hooks/use-speech-availability';
import { useTestVersion } from '@/hooks/use-test-version';
import { useUpcomingInterviewDate } from '@/hooks/use-upcoming-interview-date';
import { formatLongDate } from '@/lib/format';

import { Section } from './Section';

function TestVersionSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet
      title="When did you file your Form N-400?"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <TestVersionOptions />
      <AppText variant="caption" isCentered>
        Each test keeps its own progress.
      </AppText>
    </Sheet>
  );
}

export function TestSection(): ReactNode {
  const navigation = useAppNavigation();
  const testVersion = useTestVersion();
  const interviewDate = useUpcomingInterviewDate();
  const location = useLocationStore((state) => state.location);
  const speech = useSpeechAvailability();
  const [openSheet, setOpenSheet] = useState<'testVersion' | 'interviewDate' | null>(null);

  return (
    <Section title="Your test">
      <RowGroup>
        <ListRow
          leading={<Illustration name="cards" />}
          title="Test version"
          caption={`${testVersion} · ${TEST_RULES[testVersion].bankQuestionCount} questions`}
          onPress={() => setOpenSheet('testVersion')}
        />
        <ListRow
          leading={<Illustration name="calendar" />}
          title="Interview date"
          caption={interviewDate === null ? 'Not set' : formatLongDate(interviewDate)}
          onPress={() => setOpenSheet('interviewDate')}
        />
        <ListRow
          leading={<Illustration name="location" />}
          title="Location"
          caption={location ? formatResidence(location) : 'Not set'}
          onPress={() => navigation.navigate('Location')}
        />
        <ListRow
          leading={<Illustration name="microphone" />}
          title="Speech language"
          caption="English (US). Speech stays on this phone."
        />
      </RowGroup>
      <SpeechNotice {...speech} />
      {openSheet === 'testVersion' && <TestVersionSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'interviewDate' && <InterviewDateSheet onClose={() => setOpenSheet(null)} />}
    </Section>
  );
}
