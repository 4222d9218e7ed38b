import { pickers } from '../../services/pickers.js';

/** The device adapter runs in a browser, where each picker opens the file dialog. */
export function createBrowserPickers() {
  return pickers;
}
