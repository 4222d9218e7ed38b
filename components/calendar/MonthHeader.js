import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { moveSelectionByMonths } from '../../lib/calendar/monthSelection.js';
import { formatMonth } from '../../lib/dates/dateText.js';
import { REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { useToday } from '../../providers/ClockProvider.js';
import { DateTimePicker } from '../ui/DateTimePicker.js';
import { Icon } from '../ui/Icon.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** Moves the selection by a month, or to any date through the picker behind the month's name. */
export function MonthHeader({ selectedDate, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const month = formatMonth(selectedDate);

  function moveByMonths(monthCount) {
    onSelect(moveSelectionByMonths(selectedDate, monthCount, today));
  }

  return (
    <Row gap="xs" style={styles.header}>
      <RoundButton
        variant="plain"
        icon="chevron-left"
        label={t('calendar.previousMonth')}
        onPress={() => moveByMonths(-1)}
      />
      <Touchable
        aria-label={t('calendar.goToDate')}
        aria-valuetext={month}
        style={styles.month}
        onPress={() => setIsPicking(true)}
      >
        <Text
          variant="section"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          style={[layoutStyles.shrink, layoutStyles.centeredText]}
        >
          {month}
        </Text>
        <Icon name="chevron-down" size="small" tone="muted" />
      </Touchable>
      <RoundButton
        variant="plain"
        icon="chevron-right"
        label={t('calendar.nextMonth')}
        onPress={() => moveByMonths(1)}
      />
      {isPicking && (
        <DateTimePicker
          title={t('calendar.goToDate')}
          mode="date"
          initialValue={selectedDate}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
