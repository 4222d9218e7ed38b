import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSettings } from '../../hooks/useRecords.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { useAppLockState } from '../../providers/AppLockProvider.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { useLoadStatus } from '../../providers/RecordsProvider.js';
import { layoutStyles } from '../ui/Layout.js';
import { Screen } from '../ui/Screen.js';
import { FirstLaunchScreen } from './FirstLaunchScreen.js';
import { LoadFailureScreen } from './LoadFailureScreen.js';

/**
 * Renders `children`, and so any route, only once the records are loaded, the app is unlocked and
 * the disclaimer is accepted.
 */
export function LaunchGate({ children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const loadStatus = useLoadStatus();
  const premium = usePremium();
  const hasUnlockedOnce = useAppLockState((state) => state.hasUnlockedOnce);
  const { disclaimerAccepted } = useSettings();

  if (loadStatus === 'loading' || premium.isLoading || !hasUnlockedOnce) {
    return (
      <Screen>
        <ActivityIndicator
          accessibilityLabel={t('launch.loading')}
          color={colors.foreground.accent}
          style={layoutStyles.fill}
        />
      </Screen>
    );
  }
  if (loadStatus !== 'ready') {
    return <LoadFailureScreen loadStatus={loadStatus} />;
  }
  return disclaimerAccepted ? children : <FirstLaunchScreen />;
}
