import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_MARGINS } from '../../lib/export/pageMargins.js';
import { printing } from '../../services/printing.js';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const HTML = '<html><head></head><body>Summary</body></html>';

test('printing returns the URI of the PDF', async () => {
  expect(await printing.printHtml(HTML)).toBe('file:///cache/Print/1.pdf');
});

if (Platform.OS === 'ios') {
  test('the margins are set only by the native option', async () => {
    await printing.printHtml(HTML);

    expect(printToFileAsync).toHaveBeenLastCalledWith({ html: HTML, margins: PAGE_MARGINS });
  });
}

if (Platform.OS === 'android') {
  test('the margins are set by an @page rule', async () => {
    await printing.printHtml(HTML);

    expect(printToFileAsync.mock.lastCall[0].html).toMatch(/@page {.*margin: 48pt 54pt 60pt 54pt/);
  });

  test('the system font size does not scale the text', async () => {
    await printing.printHtml(HTML);

    expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
  });
}
