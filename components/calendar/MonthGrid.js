import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { summarizeDays } from '../../lib/calendar/calendarEntries.js';
import { getStartOfMonth } from '../../lib/dates/calendarDates.js';
import { REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { Card } from '../ui/Card.js';
import { layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { CalendarDay } from './CalendarDay.js';
import { CalendarLegend } from './CalendarLegend.js';
import { MonthHeader } from './MonthHeader.js';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 3 };

function WeekdayHeader() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="badge"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          style={[layoutStyles.fill, layoutStyles.centeredText]}
        >
          {t(`calendar.weekdays.${weekday}`)}
        </Text>
      ))}
    </View>
  );
}

/** The month of `selectedDate`, with dots for `monthEntries`. */
export function MonthGrid({ monthEntries, selectedDate, onSelect }) {
  const summaryByDate = summarizeDays(monthEntries);
  const markedDates = {
    ...summaryByDate,
    [selectedDate]: { ...summaryByDate[selectedDate], isSelected: true },
  };

  return (
    <Card style={styles.card}>
      <MonthHeader selectedDate={selectedDate} onSelect={onSelect} />
      <Calendar
        initialDate={getStartOfMonth(selectedDate)}
        markedDates={markedDates}
        theme={CALENDAR_THEME}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        hideExtraDays
        disableMonthChange
        onDayPress={({ dateString }) => onSelect(dateString)}
      />
      <CalendarLegend entries={monthEntries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingHorizontal: 0, paddingVertical: SPACE.xs },
  weekdays: { flexDirection: 'row', marginBottom: SPACE.sm },
});
