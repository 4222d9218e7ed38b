import { printToFileAsync } from 'expo-print';
import { PAGE_MARGINS } from '../../lib/export/pageMargins.js';
import { printing } from '../../services/printing.js';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

test('printing returns the URI of the PDF', async () => {
  expect(await printing.printHtml('<p>Summary</p>')).toBe('file:///cache/Print/1.pdf');
});

test('printing sets the margins for iOS and the text zoom for Android', async () => {
  await printing.printHtml('<p>Summary</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Summary</p>',
    margins: PAGE_MARGINS,
    textZoom: 100,
  });
});
