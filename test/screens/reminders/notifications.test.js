import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { buildLinkedReminder, createServicesWithPermission } from '../../support/notifications.js';
import { buildCase, buildMilestone, buildReminder } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const MILESTONE = buildMilestone();
const LINKED_REMINDER = buildLinkedReminder(MILESTONE);
const RECORDS = {
  cases: [buildCase()],
  milestones: [MILESTONE],
  reminders: [buildReminder(), LINKED_REMINDER],
};

function launchFromNotification(reminderId, records = RECORDS) {
  const services = createServicesWithPermission('granted');
  services.notifications.tapNotification({ reminderId });
  return renderApp({ records, services });
}

test('a tap on a notification opens its reminder', async () => {
  const { notifications } = await renderApp({ records: RECORDS });

  await act(async () => notifications.tapNotification({ reminderId: 'reminder-1' }));

  expect(screen).toHavePathname('/reminders/reminder-1');
});

test('a tap shows its own reminder while the form of another is open', async () => {
  const reminders = [
    buildReminder(),
    buildReminder({ id: 'reminder-2', title: 'Call the lawyer' }),
  ];
  const { notifications } = await launchFromNotification('reminder-1', { ...RECORDS, reminders });

  await act(async () => notifications.tapNotification({ reminderId: 'reminder-2' }));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the lawyer');
});

test('a tap opens no second form for the reminder that is open', async () => {
  const { notifications } = await launchFromNotification('reminder-1');
  await act(async () => notifications.tapNotification({ reminderId: 'reminder-1' }));

  await act(async () => router.back());

  expect(screen).toHavePathname('/');
});

test('changing the case of a reminder that is open twice returns to the previous form', async () => {
  const reminders = [
    buildReminder({ caseId: 'case-1' }),
    buildReminder({ id: 'reminder-2', title: 'Call the lawyer' }),
  ];
  const cases = [buildCase(), buildCase({ id: 'case-2', title: 'Work permit' })];
  const { notifications } = await launchFromNotification('reminder-1', { cases, reminders });
  await act(async () => notifications.tapNotification({ reminderId: 'reminder-2' }));
  await act(async () => notifications.tapNotification({ reminderId: 'reminder-1' }));
  await pressButton('Case');
  await pressControl('radio', /Work permit/);

  await pressButton('Save');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the lawyer');
});

test('a tap that launches the app opens the linked record', async () => {
  await launchFromNotification(LINKED_REMINDER.id);

  expect(screen).toHavePathname('/cases/case-1/milestones/milestone-1');
});

test('a tap waits for the launch gate to open', async () => {
  await launchFromNotification('reminder-1', { ...RECORDS, settings: [] });
  expect(screen).toHavePathname('/');

  await pressButton('I understand');

  expect(screen).toHavePathname('/reminders/reminder-1');
});

test('a tap for a deleted reminder says so', async () => {
  await launchFromNotification('reminder-9');

  expect(screen.getByRole('alert')).toHaveTextContent(/was deleted/);
});

test('Settings sends a test notification', async () => {
  const { notifications } = await renderApp({ url: '/settings' });

  await pressButton(/Send a test alert/);

  expect(notifications.listScheduled()).toMatchObject([{ title: 'Test alert' }]);
});

test('a test notification without permission says why it was not sent', async () => {
  await renderApp({ url: '/settings', services: createServicesWithPermission('denied') });

  await pressButton(/Send a test alert/);

  expect(screen.getByRole('alert')).toHaveTextContent(/Alerts are off/);
});
