import { printToFileAsync } from 'expo-print';

export const printing = {
  /** Returns the URI of a temporary PDF. */
  printHtml: async (html) => (await printToFileAsync({ html })).uri,
};
