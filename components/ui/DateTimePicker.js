import { useTheme } from '@rneui/themed';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorReporter } from '../../hooks/useErrorReporter.js';
import { useAppLockState } from '../../providers/AppLockProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';

/**
 * The platform's picker for a date or a time string, according to `mode`. It is open for as long as
 * it is mounted, and calls `onClose` after `onSelect` too.
 */
export function DateTimePicker({ title, mode, initialValue, maxDate, onSelect, onClose }) {
  const { t } = useTranslation();
  const { theme } = useTheme();
  const reportError = useErrorReporter();
  const { isDialog, Picker } = useServices().dateTimePicker;
  const isLocked = useAppLockState((state) => state.isLocked);
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, value, maxDate, onCancel: onClose };

  // A native dialog has its own window, above the lock screen.
  useEffect(() => {
    if (isDialog && isLocked) {
      onClose();
    }
  }, [isDialog, isLocked, onClose]);

  function selectValue(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  function handleError(error) {
    onClose();
    reportError(error);
  }

  if (isDialog) {
    return <Picker {...pickerProps} onChange={selectValue} onError={handleError} />;
  }
  return (
    <Sheet
      title={title}
      footer={<Button title={t('common.done')} onPress={() => selectValue(value)} />}
      onClose={onClose}
    >
      <View style={styles.picker}>
        <Picker {...pickerProps} colorScheme={theme.mode} onChange={setValue} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
