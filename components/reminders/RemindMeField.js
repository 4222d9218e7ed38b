import xor from 'lodash/xor.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../ui/Chip.js';
import { Row } from '../ui/Layout.js';
import { SwitchRow } from '../ui/SwitchRow.js';

const OFFSET_DAY_OPTIONS = [180, 90, 30, 7, 1];

/**
 * Edits the `notificationOffsetDays` of a form: null for no reminder, or the offsets in days before
 * the date in the field `dateName`. Turning the reminder on selects `defaultOffsetDays`.
 */
export function RemindMeField({ control, dateName, defaultOffsetDays }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'notificationOffsetDays' });
  const date = useWatch({ control, name: dateName });
  const isEnabled = field.value !== null;

  if (!date) {
    return null;
  }
  return (
    <View>
      <SwitchRow
        icon="bell"
        title={t('reminders.remindMe.title')}
        subtitle={t('reminders.remindMe.subtitle')}
        value={isEnabled}
        onChange={(isOn) => field.onChange(isOn ? defaultOffsetDays : null)}
      />
      {isEnabled && (
        <Row wraps gap="xs">
          {OFFSET_DAY_OPTIONS.map((count) => (
            <Chip
              key={count}
              role="checkbox"
              label={t('reminders.remindMe.daysBefore', { count })}
              isSelected={field.value.includes(count)}
              onPress={() => field.onChange(xor(field.value, [count]))}
            />
          ))}
        </Row>
      )}
    </View>
  );
}
