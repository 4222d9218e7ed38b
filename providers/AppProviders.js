import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { i18n } from '../lib/text/i18n.js';
import { AppearanceProvider } from './AppearanceProvider.js';
import { AppLockProvider } from './AppLockProvider.js';
import { ClockProvider } from './ClockProvider.js';
import { NotificationsProvider } from './NotificationsProvider.js';
import { OverlayProvider } from './OverlayProvider.js';
import { PremiumProvider } from './PremiumProvider.js';
import { RecordsProvider } from './RecordsProvider.js';
import { ServicesContext } from './ServicesContext.js';

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <RecordsProvider>
          <PremiumProvider>
            <ClockProvider>
              <NotificationsProvider>
                <AppearanceProvider>
                  <GestureHandlerRootView>
                    <KeyboardProvider>
                      <OverlayProvider>
                        <AppLockProvider>{children}</AppLockProvider>
                      </OverlayProvider>
                    </KeyboardProvider>
                  </GestureHandlerRootView>
                </AppearanceProvider>
              </NotificationsProvider>
            </ClockProvider>
          </PremiumProvider>
        </RecordsProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
