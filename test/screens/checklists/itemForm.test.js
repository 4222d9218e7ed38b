import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderChecklist } from '../../support/checklists.js';
import { buildCase, buildDocument } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import {
  enterText,
  pickDateOrTime,
  pressButton,
  pressControl,
  setSwitch,
} from '../../support/userActions.js';

async function openItemForm() {
  const services = await renderChecklist(['Passport'], { documents: [buildDocument()] });
  await pressButton('Edit Passport');
  return services;
}

test('the checklist shows the edited text after Save', async () => {
  await openItemForm();

  await enterText('Item', 'Old passport');
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Old passport' })).toBeOnTheScreen();
});

test('a line break that is pasted into an item becomes a space', async () => {
  const services = await openItemForm();

  await enterText('Item', 'Old\r\npassport');
  await pressButton('Save');

  expect(readStoredRecords(services, 'checklistItems')).toMatchObject([{ text: 'Old passport' }]);
});

test('text above the limit names the limit', async () => {
  await openItemForm();

  await enterText('Item', 'x'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent(/limit is 200 characters/);
});

test('an item can be completed in its form', async () => {
  await openItemForm();

  await pressControl('checkbox', 'Done');
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Passport' })).toBeChecked();
});

test('a due date shows on the row', async () => {
  await openItemForm();

  await pickDateOrTime('Due date', '2027-03-04');
  await pressButton('Save');

  expect(screen.getByText('Due Mar 4, 2027')).toBeOnTheScreen();
});

test('a due date adds the item to the agenda', async () => {
  await openItemForm();
  await pickDateOrTime('Due date', '2027-01-20');
  await pressButton('Save');

  await act(async () => router.push('/agenda'));

  expect(screen.getByText('Passport')).toBeOnTheScreen();
});

test('Remind me stores a reminder that is linked to the item', async () => {
  const services = await openItemForm();
  await pickDateOrTime('Due date', '2027-03-04');

  await setSwitch('Remind me', true);
  await pressButton('Save');

  expect(readStoredRecords(services, 'reminders')).toMatchObject([
    { linkedRecord: { type: 'checklistItem', id: 'item-1' }, notificationOffsetDays: [1] },
  ]);
});

test('deleting an edited item returns to the checklist and offers Undo', async () => {
  await openItemForm();
  await enterText('Item', 'Old passport');

  await pressButton('Delete item');

  expect(screen).toHavePathname('/cases/case-1/checklist');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a link to an unknown item shows a message', async () => {
  await renderApp({ url: '/cases/case-1/checklist/unknown', records: { cases: [buildCase()] } });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
