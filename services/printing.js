import { printToFileAsync } from 'expo-print';
import { PAGE_MARGINS } from '../lib/export/pageMargins.js';

const PRINT_OPTIONS = {
  // Only iOS reads `margins`. Android takes them from the `@page` rule of the HTML.
  margins: PAGE_MARGINS,
  // Android would otherwise scale the text by the system's font size.
  textZoom: 100,
};

export const printing = {
  /** Prints on US Letter pages, and returns the URI of a temporary PDF. */
  printHtml: async (html) => (await printToFileAsync({ html, ...PRINT_OPTIONS })).uri,
};
