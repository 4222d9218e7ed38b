import { useTheme } from '@rneui/themed';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { LockCover } from '../components/appLock/LockCover.js';
import { LaunchGate } from '../components/launch/LaunchGate.js';
import { NotificationTapHandler } from '../components/reminders/NotificationTapHandler.js';
import { OverlayHost } from '../components/ui/OverlayHost.js';
import { useIsCovered } from '../providers/AppLockProvider.js';
import { NavigationThemeProvider } from '../providers/NavigationThemeProvider.js';

export { RenderErrorScreen as ErrorBoundary } from '../components/launch/RenderErrorScreen.js';

// Puts the tabs under a deep-linked screen, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { theme } = useTheme();
  const isCovered = useIsCovered();

  return (
    <NavigationThemeProvider>
      <LockCover>
        <OverlayHost>
          <StatusBar style={theme.mode === 'dark' ? 'light' : 'dark'} />
          <LaunchGate>
            <Stack screenOptions={{ headerShown: false }} />
            {!isCovered && <NotificationTapHandler />}
          </LaunchGate>
        </OverlayHost>
      </LockCover>
    </NavigationThemeProvider>
  );
}
