import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppearanceProvider } from './AppearanceProvider.js';
import { AppLockProvider } from './AppLockProvider.js';
import { ClockProvider } from './ClockProvider.js';
import { NotificationsProvider } from './NotificationsProvider.js';
import { OverlayProvider } from './OverlayProvider.js';
import { PremiumProvider } from './PremiumProvider.js';
import { RecordsProvider } from './RecordsProvider.js';
import { ServicesContext } from './ServicesContext.js';
import { TranslationsProvider } from './TranslationsProvider.js';

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <TranslationsProvider>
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
      </TranslationsProvider>
    </ServicesContext>
  );
}
