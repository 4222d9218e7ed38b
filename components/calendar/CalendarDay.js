import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWeekdayDate } from '../../lib/dates/dateText.js';
import { BORDER_WIDTH, CORNER_RADIUS, REDUCED_MAX_FONT_SCALE } from '../../lib/design/metrics.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { Dot } from './Dot.js';

const MAX_DOT_COUNT = 4;
const NUMBER_SIZE = 30;

/** The `dayComponent` of the month grid. `marking` is `{ isSelected, entryCount, tones }`. */
export function CalendarDay({ date, marking = {}, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isToday = useToday() === date.dateString;
  const { isSelected = false, entryCount = 0, tones = [] } = marking;
  const label = joinDetails([
    isToday && t('dates.today'),
    formatWeekdayDate(date.dateString),
    t('calendar.entryCount', { count: entryCount }),
  ]);

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.day}
      onPress={() => onPress(date)}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isToday || isSelected ? 'strong' : 'body'}
          tone={isSelected ? 'inverse' : 'default'}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {tones.slice(0, MAX_DOT_COUNT).map((tone) => (
          <Dot key={tone} tone={tone} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  day: { alignItems: 'center', gap: 1 },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.pill,
  },
  today: { borderColor: colors.foreground.accent },
  selected: { backgroundColor: colors.foreground.accent },
  dots: { flexDirection: 'row', gap: 2 },
}));
