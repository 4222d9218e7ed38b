import { pickers } from '../../services/pickers.js';

/** In a browser each picker opens the file dialog. `?camera=denied` refuses the permission. */
export function createBrowserPickers(query) {
  const isCameraAllowed = query.get('camera') !== 'denied';
  return { ...pickers, requestCameraPermission: async () => isCameraAllowed };
}
