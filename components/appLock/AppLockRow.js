import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { LOCK_TIMEOUT_MINUTES } from '../../lib/appLock/lockTimeout.js';
import { useAppLock, useAppLockState } from '../../providers/AppLockProvider.js';
import { SwitchRow } from '../ui/SwitchRow.js';

const HINT_KEY = Platform.OS === 'android' ? 'appLock.hints.android' : 'appLock.hints.ios';

export function AppLockRow() {
  const { t } = useTranslation();
  const isEnabled = useAppLockState((state) => state.isEnabled);
  const [setEnabled, isChanging] = useAsyncAction(useAppLock().setEnabled);

  return (
    <SwitchRow
      icon="lock"
      title={t('appLock.title')}
      subtitle={t(HINT_KEY, { minuteCount: LOCK_TIMEOUT_MINUTES })}
      value={isEnabled}
      isDisabled={isChanging}
      onChange={setEnabled}
    />
  );
}
