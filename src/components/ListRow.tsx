import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { sizes, spacing, WRAPPING_FILL } from '@/theme/layout';

import { AppText } from './AppText';
import { Control } from './Control';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  titleColor?: string;
  caption?: string;
  isLarge?: boolean;
  leading?: ReactNode;
  /** Follows the text, and moves below it when the row is too narrow. */
  badge?: ReactNode;
  trailing?: ReactNode;
  /** True by default for a row with `onPress` and without `trailing`. */
  hasChevron?: boolean;
  /** Replaces the title and caption for a screen reader. */
  label?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  caption,
  isLarge,
  leading,
  badge,
  trailing,
  label,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={WRAPPING_FILL}>
          <AppText variant={isLarge ? 'question' : 'rowTitle'} color={titleColor}>
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant={isLarge ? 'body' : 'caption'}>{caption}</AppText>
          )}
        </View>
        {badge}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={20} color={colors.icon} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Control
      label={label ?? compact([title, caption]).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Control>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainButton,
    paddingVertical: spacing.sm + 2,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
