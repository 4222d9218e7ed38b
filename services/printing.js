import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { addPageRule, PAGE_MARGINS } from '../lib/export/pageMargins.js';

function getPrintOptions(html) {
  if (Platform.OS === 'ios') {
    // WebKit ignores an `@page` margin before iOS 18.2, and can add it to `margins` from then on.
    return { html, margins: PAGE_MARGINS };
  }
  // Android ignores `margins`, and without `textZoom` scales the text by the system's font size.
  return { html: addPageRule(html), textZoom: 100 };
}

export const printing = {
  /** Prints on US Letter pages with `PAGE_MARGINS`, and returns the URI of a temporary PDF. */
  printHtml: async (html) => (await printToFileAsync(getPrintOptions(html))).uri,
};
