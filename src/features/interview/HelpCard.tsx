import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerText } from '@/components/AnswerText';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { createHint } from '@/domain/interview/hint';
import { getEasiestAnswers } from '@/domain/questions/answer-text';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { RoundController } from './round-controller';

export function HelpCard({
  controller: { round, dispatch },
}: {
  controller: RoundController;
}): ReactNode {
  const answers = getEasiestAnswers(round.turn.question);
  const isHint = round.helpLevel === 'hint';
  const hint = answers.map(createHint).join(',  ');
  const hintLabel = `Hint. First letters: ${hint.replaceAll('_', '')}`;
  const verb = round.typingReason === null ? 'Say' : 'Type';
  // With the microphone open, a screen reader's voice would be heard as the answer.
  useAnnouncement(isHint && round.typingReason !== null ? hintLabel : null);

  return (
    <Card variant="hint" padding="small">
      <Row gap="md">
        <Illustration name="hint" />
        <View style={styles.content}>
          {isHint ? (
            <AppText variant="subheading" aria-label={hintLabel} style={styles.hint}>
              {hint}
            </AppText>
          ) : (
            <AnswerText answer={answers.join(', ')} variant="answer" />
          )}
          <AppText variant="caption">
            {isHint
              ? 'The answer starts like this.'
              : `${verb} it now. We’ll ask again before the end.`}
          </AppText>
          {isHint && (
            <TextButton label="Show answer" onPress={() => dispatch({ type: 'answerRequested' })} />
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hint: { letterSpacing: 2 },
});
