import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Control } from '@/components/Control';
import { GradePill } from '@/components/GradePill';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { getCardStatus, type DeckEntry } from '@/domain/scheduling/deck';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useNow } from '@/hooks/use-now';
import { colors, GRADE_TONES } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { formatDueStatus } from './format-due-status';

export function QuestionRow({ entry }: { entry: DeckEntry }): ReactNode {
  const navigation = useAppNavigation();
  const dueStatus = formatDueStatus(entry, useNow());
  const { id: questionId, testVersion, number, text } = entry.question;

  return (
    <Control
      label={`${number}. ${text} ${GRADE_TONES[getCardStatus(entry)].label}. ${dueStatus}`}
      onPress={() => navigation.navigate('QuestionDetail', { questionId, testVersion })}
      style={styles.row}
    >
      <AppText variant="strong" color={colors.caption} style={styles.number}>
        {number}
      </AppText>
      <View style={styles.content}>
        <AppText variant="listItem">{text}</AppText>
        <Row wraps>
          <GradePill entry={entry} />
          <AppText variant="caption">{dueStatus}</AppText>
        </Row>
      </View>
      <Icon name="chevron-forward" size={20} color={colors.icon} />
    </Control>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  number: { flexShrink: 0, minWidth: spacing.xl },
  content: { flex: 1, gap: spacing.xs },
});
