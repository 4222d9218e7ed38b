import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import {
  joinDateTime,
  MAX_PICKER_DATE,
  MIN_PICKER_DATE,
  splitDateTime,
} from '../lib/dates/calendarDates.js';

// After travel, Hermes keeps the previous time zone while the native picker uses the new one.
// Exchanging values in UTC makes the result independent of both.
const PICKER_TIME_ZONE = 'UTC';

// A mode shows either `date` or `time`, and the default fills in the other.
function toUtcInstant({ date = '2000-01-01', time = '12:00' }) {
  return new Date(`${joinDateTime(date, time)}:00Z`);
}

function getUtcFields(instant) {
  return splitDateTime(instant.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length));
}

function toValueProps({ mode, value, maxDate }) {
  if (mode === 'time') {
    return { value: toUtcInstant({ time: value }) };
  }
  return {
    value: toUtcInstant({ date: value }),
    // Given a maximum without a minimum, Android turns every date before 1970 into the epoch.
    minimumDate: toUtcInstant({ date: MIN_PICKER_DATE }),
    maximumDate: toUtcInstant({ date: maxDate ?? MAX_PICKER_DATE }),
  };
}

function toNativeProps({ mode, value, maxDate, onChange, onCancel }) {
  return {
    mode,
    timeZoneName: PICKER_TIME_ZONE,
    ...toValueProps({ mode, value, maxDate }),
    // Android also calls `onChange` on dismissal, with the initial value.
    onChange(event, instant) {
      if (event.type === 'set') {
        onChange(getUtcFields(instant)[mode]);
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
