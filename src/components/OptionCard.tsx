import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Card } from './Card';
import { Control } from './Control';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionCardProps {
  title: string;
  caption: string;
  leading?: ReactNode;
  isLarge?: boolean;
  isSelected: boolean;
  onSelect: () => void;
  /** Shown below the caption. */
  children?: ReactNode;
}

export function OptionCard({
  title,
  caption,
  leading,
  isLarge,
  isSelected,
  onSelect,
  children,
}: OptionCardProps): ReactNode {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={28} color={colors.primary} />
  ) : (
    <Icon name="ellipse-outline" size={28} color={colors.icon} />
  );

  return (
    <Control
      role="radio"
      label={`${title}, ${caption}`}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      {({ pressed }) => (
        <Card variant={isSelected ? 'selected' : 'plain'} padding="rows" isPressed={pressed}>
          <ListRow
            title={title}
            caption={caption}
            leading={leading}
            isLarge={isLarge}
            trailing={indicator}
          />
          {children && <View style={styles.details}>{children}</View>}
        </Card>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: spacing.md },
});
