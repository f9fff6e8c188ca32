import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { allowsHelp } from '@/domain/interview/round-state';
import { useAnnouncement } from '@/hooks/use-announcement';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import type { RoundController } from './round-controller';
import { SpeechPanel } from './SpeechPanel';
import { TypingPanel } from './TypingPanel';
import type { Draft } from './use-draft';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

function StatusCard({ icon, title, message, children }: StatusCardProps): ReactNode {
  useAnnouncement(title);

  return (
    <Card fillsHeight>
      <View style={styles.status}>
        <Row gap="sm">
          <Icon name={icon} size={28} color={colors.primary} />
          <AppText variant="subheading">{title}</AppText>
        </Row>
        <AppText isCentered>{message}</AppText>
        {children}
      </View>
    </Card>
  );
}

interface AnswerAreaProps {
  controller: RoundController;
  draft: Draft;
}

export function AnswerArea({ controller, draft }: AnswerAreaProps): ReactNode {
  const { round, dispatch } = controller;

  if (round.phase.name === 'paused') {
    return (
      <StatusCard
        icon="pause-circle"
        title="Paused"
        message="Take your time. When you are ready, we ask this question again."
      />
    );
  }
  if (round.phase.name === 'noSpeech') {
    return (
      <StatusCard
        icon="ear-outline"
        title="We didn’t hear an answer"
        message="This does not count as wrong. Speak close to the phone."
      >
        <Row gap="xxl" justify="center" wraps>
          {allowsHelp(round) && round.helpLevel === 'none' && (
            <TextButton
              label="Help"
              icon="bulb"
              onPress={() => dispatch({ type: 'hintRequested' })}
            />
          )}
          <TextButton
            label="Type instead"
            icon="create"
            onPress={() => dispatch({ type: 'typingRequested', reason: 'userChoice' })}
          />
        </Row>
      </StatusCard>
    );
  }
  if (round.typingReason === null) {
    return <SpeechPanel controller={controller} />;
  }
  return <TypingPanel controller={controller} draft={draft} />;
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
