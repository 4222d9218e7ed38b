import { createContext, use, useState } from 'react';
import { createStore } from 'zustand/vanilla';

const OverlayStoreContext = createContext(null);

/**
 * Holds what is drawn above the screens: the open sheets and dialogs by id, and one toast.
 * `footerHeightsById` has the visible screen footers, which the toast must not cover.
 */
export function OverlayProvider({ children }) {
  const [store] = useState(() =>
    createStore(() => ({ modalsById: {}, toast: null, footerHeightsById: {} })),
  );
  return <OverlayStoreContext value={store}>{children}</OverlayStoreContext>;
}

export function useOverlayStore() {
  return use(OverlayStoreContext);
}
