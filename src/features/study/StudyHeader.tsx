import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { countDueCards } from '@/domain/scheduling/study-queue';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { spacing } from '@/theme/layout';

import type { StudyController } from './use-study-session';

export function StudyHeader({ controller }: { controller: StudyController }): ReactNode {
  const navigation = useAppNavigation();
  const doneCount = controller.session.reviews.length;
  const totalCount = doneCount + countDueCards(controller.queue);

  return (
    <ScreenHeader onClose={() => navigation.goBack()}>
      <ProgressBar
        label="Study progress"
        progress={totalCount === 0 ? 1 : doneCount / totalCount}
      />
      {totalCount > 0 && (
        <AppText variant="label" aria-label={`${doneCount} of ${totalCount} cards done`}>
          {doneCount}/{totalCount}
        </AppText>
      )}
      <View style={styles.undoButton}>
        <IconButton
          icon="arrow-undo"
          label="Undo"
          isDisabled={doneCount === 0}
          onPress={controller.undoGrade}
        />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  undoButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
