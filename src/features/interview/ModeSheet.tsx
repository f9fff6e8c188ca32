import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FeedDate } from '@/components/FeedDate';
import { Illustration } from '@/components/Illustration';
import { Notice } from '@/components/Notice';
import { OptionCard } from '@/components/OptionCard';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SpeechNotice } from '@/components/SpeechNotice';
import { Stack } from '@/components/Stack';
import type { InterviewKind } from '@/domain/interview/interview';
import { useModeSheetStore, useSettingsStore } from '@/hooks/app-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFullInterviewAccess } from '@/hooks/use-full-interview-access';
import { useSpeechAvailability } from '@/hooks/use-speech-availability';

import { useStartRound } from './use-start-round';

function ModeSheet({ kind }: { kind: InterviewKind }): ReactNode {
  const closeSheet = useModeSheetStore((state) => state.closeSheet);
  const access = useFullInterviewAccess();
  const lastMode = useSettingsStore((state) => state.settings.spokenMode);
  const [selectedMode, setSelectedMode] = useState(lastMode);
  const speech = useSpeechAvailability();
  const { isStarting, startRound } = useStartRound(kind);

  useAnnouncement('To answer out loud with a screen reader, use headphones. Or choose Typed.');

  const canSpeak = [null, 'available', 'permissionRequired'].includes(speech.availability);
  const answerMethod = canSpeak ? 'answer out loud' : 'type your answers';
  const options = [
    {
      mode: 'video',
      illustration: 'video',
      title: 'Video',
      caption: `See the officer, ${answerMethod}`,
    },
    {
      mode: 'audio',
      illustration: 'audio',
      title: 'Audio only',
      caption: `Hear the officer, ${answerMethod}`,
    },
    {
      mode: 'typed',
      illustration: 'keyboard',
      title: 'Typed',
      caption: 'For when you can’t speak',
    },
  ] as const;

  const startButton = (
    <Button
      label={kind === 'full' ? 'Start interview' : 'Start practice'}
      isLoading={isStarting}
      onPress={() => void startRound(selectedMode)}
    />
  );

  return (
    <Sheet title="How do you want to practice?" footer={startButton} onClose={closeSheet}>
      {kind === 'full' && access === 'free' && (
        <Notice kind="warning" message="This uses your one free full interview." />
      )}
      <SpeechNotice {...speech} />
      <Stack gap="sm" role="radiogroup">
        {options.map(({ mode, illustration, title, caption }) => (
          <OptionCard
            key={mode}
            leading={<Illustration name={illustration} size={40} />}
            title={title}
            caption={caption}
            isSelected={mode === selectedMode}
            onSelect={() => setSelectedMode(mode)}
          />
        ))}
      </Stack>

      <Stack gap="xs">
        {canSpeak && (
          <Row gap="xs" justify="center">
            <Illustration name="privacy" size={20} />
            <AppText variant="label">Your voice never leaves this phone.</AppText>
          </Row>
        )}
        <FeedDate isCentered />
      </Stack>
    </Sheet>
  );
}

export function ModeSheetHost(): ReactNode {
  const requestedKind = useModeSheetStore((state) => state.requestedKind);
  return requestedKind && <ModeSheet kind={requestedKind} />;
}
