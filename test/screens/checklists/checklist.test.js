import { screen } from '@testing-library/react-native';
import { readStoredItemTexts, renderChecklist } from '../../support/checklists.js';
import { buildDocument } from '../../support/records.js';
import { pressButton, pressControl } from '../../support/userActions.js';

test('toggling an item updates the progress bar', async () => {
  await renderChecklist(['Passport', 'Lease']);

  await pressControl('checkbox', 'Passport');

  expect(screen.getByRole('progressbar', { name: '1 of 2 done' })).toBeOnTheScreen();
});

test('toggling an item plays haptic feedback', async () => {
  const services = await renderChecklist(['Passport']);

  await pressControl('checkbox', 'Passport');

  expect(services.haptics.getFeedbackCount()).toBe(1);
});

test('an item is toggled even when haptic feedback fails', async () => {
  const services = await renderChecklist(['Passport']);
  jest.spyOn(services.haptics, 'playSelectionFeedback').mockRejectedValue(new Error('No vibrator'));

  await pressControl('checkbox', 'Passport');

  expect(screen.getByRole('checkbox', { name: 'Passport' })).toBeChecked();
});

test('a finished list says that more may be needed', async () => {
  await renderChecklist([{ text: 'Passport', done: true }]);

  expect(screen.getByText(/official instructions may ask for more/)).toBeOnTheScreen();
});

test('Hide done hides a done item and still counts it', async () => {
  await renderChecklist([{ text: 'Passport', done: true }, 'Lease']);

  await pressControl('checkbox', 'Hide done');

  expect(screen.queryByText('Passport')).toBeNull();
  expect(screen.getByRole('progressbar', { name: '1 of 2 done' })).toBeOnTheScreen();
});

test('Undo reopens an item that was hidden by its toggle', async () => {
  await renderChecklist(['Passport', 'Lease']);
  await pressControl('checkbox', 'Hide done');
  await pressControl('checkbox', 'Passport');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Passport' })).not.toBeChecked();
});

test('the menu deletes an item', async () => {
  const services = await renderChecklist(['Passport', 'Lease']);

  await pressButton('Options for Passport');
  await pressButton('Delete item');

  expect(readStoredItemTexts(services)).toEqual(['Lease']);
});

test('Undo restores a deleted item at its index', async () => {
  const services = await renderChecklist(['Passport', 'Lease', 'Photos']);
  await pressButton('Options for Lease');
  await pressButton('Delete item');

  await pressButton('Undo');

  expect(readStoredItemTexts(services)).toEqual(['Passport', 'Lease', 'Photos']);
});

test('a failed deletion shows an error instead of Undo', async () => {
  const services = await renderChecklist(['Passport']);
  services.keyValueStorage.setDiskFull(true);

  await pressButton('Options for Passport');
  await pressButton('Delete item');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not save/);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an overdue item says so in words', async () => {
  await renderChecklist([{ text: 'Passport', dueDate: '2027-01-02' }]);

  expect(screen.getByText('Was due Jan 2, 2027')).toBeOnTheScreen();
});

test('the thumbnail on a row opens the viewer', async () => {
  await renderChecklist([{ text: 'Receipt', documentId: 'document-1' }], {
    documents: [buildDocument()],
  });

  await pressButton('Open document: Receipt notice');

  expect(screen).toHavePathname('/documents/document-1');
});
