function BrowserPicker({ mode, value, maxDate, colorScheme, onChange }) {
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
      max={maxDate}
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
