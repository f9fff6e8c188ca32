import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { isListening, type RoundPhase } from '@/domain/interview/round-state';
import { tones } from '@/theme/colors';

import { LiveTranscript } from './LiveTranscript';
import type { RoundController } from './round-controller';
import { VolumeBars } from './VolumeBars';

function getStatus(phase: RoundPhase): { label: string; icon: IconName; placeholder: string } {
  switch (phase.name) {
    case 'answering':
      return { label: 'Listening', icon: 'mic', placeholder: 'Say your answer.' };
    case 'asking':
    case 'speakingAnswer':
      return {
        label: 'Please wait',
        icon: 'volume-high',
        placeholder: 'Listen first. Then it’s your turn.',
      };
    default:
      return { label: 'One moment', icon: 'hourglass', placeholder: '' };
  }
}

export function SpeechPanel({ controller }: { controller: RoundController }): ReactNode {
  const { round, dispatch } = controller;
  const isActive = isListening(round);
  const volume = useSharedValue(0);
  const { label, icon, placeholder } = getStatus(round.phase);

  return (
    <Card variant={isActive ? 'active' : 'plain'} padding="small" fillsHeight>
      <Row justify="space-between" wraps>
        <Row>
          <Pill label={label} icon={icon} tone={isActive ? tones.primary : tones.neutral} />
          {isActive && <VolumeBars volume={volume} />}
        </Row>
        <TextButton
          label="Type instead"
          onPress={() => dispatch({ type: 'typingRequested', reason: 'userChoice' })}
        />
      </Row>
      <LiveTranscript
        controller={controller}
        placeholder={placeholder}
        onVolume={(level) => volume.set(level)}
      />
    </Card>
  );
}
