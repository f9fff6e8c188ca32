import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { INVITATION_REVIEW_COUNT } from '@/domain/scheduling/session-reducer';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRequestRound } from '@/hooks/use-request-round';

const TITLE = `${INVITATION_REVIEW_COUNT} cards done!`;

export function Invitation({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const requestRound = useRequestRound();
  useAnnouncement(TITLE);

  return (
    <View style={styles.container}>
      <Card variant="selected" padding="none" isLarge>
        <EmptyState
          pose="welcome"
          title={TITLE}
          message="At the interview you answer out loud. Want to try three questions now?"
        >
          <Button label="Try speaking" icon="mic" onPress={() => requestRound('quick')} />
          <Button label="Keep studying" variant="secondary" onPress={onDismiss} />
        </EmptyState>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
