import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppearanceProvider } from './AppearanceProvider.js';
import { ClockProvider } from './ClockProvider.js';
import { NotificationsProvider } from './NotificationsProvider.js';
import { OverlayProvider } from './OverlayProvider.js';
import { RecordsProvider } from './RecordsProvider.js';
import { ServicesContext } from './ServicesContext.js';
import { TranslationsProvider } from './TranslationsProvider.js';

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <TranslationsProvider>
        <RecordsProvider>
          <ClockProvider>
            <NotificationsProvider>
              <AppearanceProvider>
                <GestureHandlerRootView>
                  <KeyboardProvider>
                    <OverlayProvider>{children}</OverlayProvider>
                  </KeyboardProvider>
                </GestureHandlerRootView>
              </AppearanceProvider>
            </NotificationsProvider>
          </ClockProvider>
        </RecordsProvider>
      </TranslationsProvider>
    </ServicesContext>
  );
}
