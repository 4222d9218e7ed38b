import { MAX_PICKER_DATE, MIN_PICKER_DATE } from '../../lib/dates/calendarDates.js';

function BrowserPicker({ mode, value, maxDate = MAX_PICKER_DATE, colorScheme, onChange }) {
  const rangeProps = mode === 'date' ? { min: MIN_PICKER_DATE, max: maxDate } : {};

  function handleChange({ target }) {
    if (target.value !== '' && target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      aria-label="Picker value"
      type={mode}
      defaultValue={value}
      {...rangeProps}
      style={{
        colorScheme,
        margin: 16,
        padding: 12,
        font: '20px system-ui',
        border: '1px solid gray',
        borderRadius: 12,
      }}
      onChange={handleChange}
    />
  );
}

export const browserDateTimePicker = { isDialog: false, Picker: BrowserPicker };
