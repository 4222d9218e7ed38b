import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useIsCovered } from '../../providers/AppLockProvider.js';
import { useOverlayStore } from '../../providers/OverlayProvider.js';
import { layoutStyles } from './Layout.js';
import { Toast } from './Toast.js';

/**
 * Draws sheets, dialogs and the toast above `children`. They are ordinary views rather than native
 * modals, so that a view above this one covers them and iOS can present a picker as one closes.
 */
export function OverlayHost({ children }) {
  const modalsById = useStore(useOverlayStore(), (state) => state.modalsById);
  const isCovered = useIsCovered();
  const modals = Object.values(modalsById);
  const topModal = modals.at(-1);
  const hasModal = topModal !== undefined;

  useEffect(() => {
    if (hasModal) {
      Keyboard.dismiss();
    }
  }, [hasModal]);

  useHardwareBack(hasModal && !isCovered, topModal?.onClose);

  return (
    <View style={layoutStyles.fill}>
      <View aria-hidden={hasModal} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {modals.map((modal) => (
        <View
          key={modal.id}
          aria-hidden={modal !== topModal}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={modal.onClose}
        >
          {modal.children}
        </View>
      ))}
      <Toast />
    </View>
  );
}
