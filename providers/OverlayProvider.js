import { createContext, use, useState } from 'react';
import { createStore } from 'zustand/vanilla';

const OverlayStoreContext = createContext(null);

/** Holds what is drawn above the screens: the open sheets and dialogs by id, and one toast. */
export function OverlayProvider({ children }) {
  const [store] = useState(() => createStore(() => ({ modalsById: {}, toast: null })));
  return <OverlayStoreContext value={store}>{children}</OverlayStoreContext>;
}

export function useOverlayStore() {
  return use(OverlayStoreContext);
}
