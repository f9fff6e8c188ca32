import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { formatLongDate } from '@/lib/format';
import { colors } from '@/theme/colors';
import { radius, sizes } from '@/theme/layout';
import { MAX_COLUMN_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { Control } from './Control';

/** The props that react-native-calendars passes to its `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactNode {
  if (!date) {
    return null;
  }
  const isSelected = marking?.selected === true;
  const isDisabled = state === 'disabled';

  return (
    <Control
      role="radio"
      label={formatLongDate(date.dateString)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        state === 'today' && styles.today,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant="listItem"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        color={isSelected ? colors.onPrimary : colors.text}
      >
        {date.day}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '100%',
    maxWidth: sizes.mainButton,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
});
