import { useOverlayStore } from '../providers/OverlayProvider.js';

/** Returns `showToast({ message, tone, action })`. The optional `action` is `{ title, onPress }`. */
export function useToast() {
  const store = useOverlayStore();
  return (toast) => store.setState({ toast });
}
