import { Fragment, useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useAppLockState, useIsCovered } from '../../providers/AppLockProvider.js';
import { layoutStyles } from '../ui/Layout.js';
import { LockScreen } from './LockScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';

// iOS presents the share sheet and the pickers above the root view.
const WindowOverlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Hides `children` without unmounting them, so that a form in progress survives the lock. */
export function LockCover({ children }) {
  const isCovered = useIsCovered();
  const isLocked = useAppLockState((state) => state.isLocked);
  const hasUnlockedOnce = useAppLockState((state) => state.hasUnlockedOnce);

  // At launch no screen is mounted yet, so the back button may close the app.
  useHardwareBack(isCovered && hasUnlockedOnce);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <View style={layoutStyles.fill}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[layoutStyles.fill, isCovered && styles.covered]}
        // A deep link or a hardware keyboard can focus a field under the cover.
        onFocus={isLocked ? () => Keyboard.dismiss() : undefined}
      >
        {children}
      </View>
      {isCovered && (
        <WindowOverlay>
          <View style={StyleSheet.absoluteFill}>
            {isLocked ? <LockScreen /> : <PrivacyScreen />}
          </View>
        </WindowOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ covered: { pointerEvents: 'none' } });
