import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { getCalendarDate, type CalendarDate } from '@/domain/calendar/calendar-date';
import { useTimeStore } from '@/hooks/app-context';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { CalendarDay } from './CalendarDay';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Row';

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: colors.card,
  weekVerticalMargin: 0,
};

interface InterviewCalendarProps {
  /** Today or later. */
  selectedDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
}

export function InterviewCalendar({ selectedDate, onSelect }: InterviewCalendarProps): ReactNode {
  const today = useTimeStore((state) => state.today);
  const [month, setMonth] = useState(() => parseISO(selectedDate ?? today));

  return (
    <Card padding="none">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={isSameMonth(month, parseISO(today))}
          onPress={() => setMonth(addMonths(month, -1))}
          isRepeatable
        />
        <AppText role="heading" variant="subheading" isCentered>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
          isRepeatable
        />
      </Row>
      <View style={styles.days}>
        <Calendar
          initialDate={getCalendarDate(month)}
          minDate={today}
          markedDates={selectedDate === null ? {} : { [selectedDate]: { selected: true } }}
          onDayPress={(day) => onSelect(day.dateString)}
          dayComponent={CalendarDay}
          customHeader={WeekdayNames}
          hideExtraDays
          theme={CALENDAR_THEME}
        />
      </View>
    </Card>
  );
}

/** Replaces the library's header, whose arrows are too small and have no labels. */
function WeekdayNames(): ReactNode {
  return (
    <View style={styles.weekdays} aria-hidden>
      {['S', 'M', 'T', 'W', 'T', 'F', 'S'].map((initial, index) => (
        <AppText key={index} variant="label" isCentered style={styles.weekday}>
          {initial}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { paddingBottom: spacing.xs },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
