import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeNotifications } from '../../../dev/fakes/notifications.js';
import { listScheduledTimes } from '../../support/notifications.js';
import { buildCase, buildReminder } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pickDateOrTime, pressButton, pressControl } from '../../support/userActions.js';

async function openNewReminder(services) {
  const fakes = await renderApp({ url: '/reminders', services });
  await pressButton('Add reminder');
  await enterText('Title', 'Check the mail');
  return fakes;
}

test('acceptance check 7: with notifications denied, a reminder is saved under "Alerts off"', async () => {
  const notifications = createFakeNotifications({ promptResult: 'denied' });
  const services = await openNewReminder({ ...createFakeServices(), notifications });

  await pressButton('Save');

  expect(readStoredRecords(services, 'reminders')).toMatchObject([{ title: 'Check the mail' }]);
  expect(screen.getByText('Alerts off')).toBeOnTheScreen();
});

test('permission is asked at the first save and not before', async () => {
  const { notifications } = await openNewReminder();
  expect(await notifications.getPermission()).toBe('undetermined');

  await pressButton('Save');

  expect(await notifications.getPermission()).toBe('granted');
});

test('a weekly reminder schedules its occurrences ahead', async () => {
  const services = await openNewReminder();
  await pressControl('radio', 'Weekly');

  await pressButton('Save');

  expect(listScheduledTimes(services).slice(0, 2)).toEqual([
    '2027-01-08T09:00',
    '2027-01-15T09:00',
  ]);
});

test('a past time is rejected', async () => {
  await openNewReminder();

  await pickDateOrTime('Date', '2027-01-07');

  expect(screen.getByRole('alert')).toHaveTextContent(/This time has passed/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('when scheduling throws, the reminder is saved and its notification is shown as not set', async () => {
  const services = await openNewReminder();
  jest
    .spyOn(services.notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('Refused'));

  await pressButton('Save');

  expect(readStoredRecords(services, 'reminders')).toHaveLength(1);
  expect(screen.getByText('Alert not set')).toBeOnTheScreen();
});

test('renaming an overdue repeating reminder keeps its first occurrence', async () => {
  const reminder = buildReminder({ caseId: null, fireAt: '2026-10-31T09:00', repeat: 'monthly' });
  const services = await renderApp({
    url: '/reminders/reminder-1',
    records: { reminders: [reminder] },
  });
  await enterText('Title', 'Check the bulletin');

  await pressButton('Save');

  expect(readStoredRecords(services, 'reminders')).toEqual([
    { ...reminder, title: 'Check the bulletin' },
  ]);
});

test('a reminder can move to another case', async () => {
  const cases = [buildCase(), buildCase({ id: 'case-2', title: 'Work permit' })];
  const services = await renderApp({
    url: '/reminders/reminder-1',
    records: { cases, reminders: [buildReminder()] },
  });
  await pressButton('Case');
  await pressControl('radio', /Work permit/);

  await pressButton('Save');

  expect(readStoredRecords(services, 'reminders')).toMatchObject([{ caseId: 'case-2' }]);
});

test('deleting a reminder cancels its notification', async () => {
  const services = await openNewReminder();
  await pressButton('Save');
  await pressButton(/^Check the mail/);

  await pressButton('Delete reminder');
  await pressButton('Delete');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(listScheduledTimes(services)).toEqual([]);
});
