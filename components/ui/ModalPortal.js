import { useIsFocused } from '@react-navigation/native';
import omit from 'lodash/omit.js';
import { useId, useLayoutEffect } from 'react';
import { useOverlayStore } from '../../providers/OverlayProvider.js';

/**
 * Renders `children` in `OverlayHost` while this screen is focused. `onClose` handles Android's
 * back button. The children see the app's providers, but not the contexts of this screen.
 */
export function ModalPortal({ onClose, children }) {
  const id = useId();
  const store = useOverlayStore();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) {
      store.setState(({ modalsById }) => ({
        modalsById: { ...modalsById, [id]: { id, children, onClose } },
      }));
    }
  }, [children, id, isFocused, onClose, store]);

  // Separate from the effect above, so that an update keeps the stacking order.
  useLayoutEffect(
    () => () => store.setState(({ modalsById }) => ({ modalsById: omit(modalsById, id) })),
    [id, isFocused, store],
  );

  return null;
}
