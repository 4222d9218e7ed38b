import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import {
  joinDateTime,
  MAX_PICKER_DATE,
  MIN_PICKER_DATE,
  splitDateTime,
  toLocalDateTime,
  toReferenceInstant,
} from '../lib/dates/calendarDates.js';

// Noon exists on every date; midnight can fall in a daylight-saving gap.
function toNoonInstant(date) {
  return parseISO(joinDateTime(date, '12:00'));
}

function toValueProps({ mode, value, maxDate }) {
  if (mode === 'time') {
    return { value: toReferenceInstant(value) };
  }
  return {
    value: toNoonInstant(value),
    // Given a maximum without a minimum, Android turns every date before 1970 into the epoch.
    minimumDate: toNoonInstant(MIN_PICKER_DATE),
    maximumDate: toNoonInstant(maxDate ?? MAX_PICKER_DATE),
  };
}

function toNativeProps({ mode, value, maxDate, onChange, onCancel }) {
  return {
    mode,
    ...toValueProps({ mode, value, maxDate }),
    // Android also calls `onChange` on dismissal, with the initial value.
    onChange(event, instant) {
      if (event.type === 'set') {
        onChange(splitDateTime(toLocalDateTime(instant))[mode]);
      } else {
        onCancel();
      }
    },
  };
}

function InlinePicker({ colorScheme, ...props }) {
  return <NativePicker {...toNativeProps(props)} display="spinner" themeVariant={colorScheme} />;
}

function DialogPicker({ onError, ...props }) {
  const { mode } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({ ...toNativeProps(props), onError });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * `Picker` edits `value`, a date or a time string according to `mode`. A dialog picker opens when
 * it mounts and calls `onChange` once; an inline picker calls it on every movement.
 */
export const dateTimePicker =
  Platform.OS === 'android'
    ? { isDialog: true, Picker: DialogPicker }
    : { isDialog: false, Picker: InlinePicker };
