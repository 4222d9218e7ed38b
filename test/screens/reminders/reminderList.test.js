import { screen } from '@testing-library/react-native';
import { leaveAndReturn } from '../../support/foreground.js';
import {
  buildLinkedReminder,
  createServicesWithPermission,
  listScheduledTimes,
} from '../../support/notifications.js';
import { buildCase, buildMilestone, buildReminder } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

function renderReminders(reminders, permission = 'granted') {
  return renderApp({
    url: '/reminders',
    records: { cases: [buildCase()], reminders },
    services: createServicesWithPermission(permission),
  });
}

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

test('reminders are grouped as overdue, upcoming and done', async () => {
  await renderReminders([
    buildReminder({ id: 'reminder-1', done: true }),
    buildReminder({ id: 'reminder-2' }),
    buildReminder({ id: 'reminder-3', fireAt: '2027-01-01T09:00' }),
  ]);

  expect(listHeadings()).toEqual(['Reminders', 'Overdue', 'Upcoming', 'Done']);
});

test('Done on a repeating reminder shows its next occurrence', async () => {
  await renderReminders([buildReminder({ fireAt: '2027-01-05T09:00', repeat: 'weekly' })]);

  await pressButton('Done: Check the mail');

  expect(screen.getByText('Weekly · Jan 12, 2027, 9:00 AM')).toBeOnTheScreen();
});

test('Done on an upcoming interview says that its notifications end', async () => {
  const milestone = buildMilestone({ name: 'Field office', type: 'interview' });
  await renderApp({
    url: '/reminders',
    records: {
      cases: [buildCase()],
      milestones: [milestone],
      reminders: [buildLinkedReminder(milestone)],
    },
  });

  await pressButton('Done: Field office');

  expect(screen.getByText(/will send no more alerts/)).toBeOnTheScreen();
});

test('reopening a done reminder schedules it again', async () => {
  const services = await renderReminders([buildReminder({ done: true })]);

  await pressButton('Reopen: Check the mail');

  expect(listScheduledTimes(services)).toEqual(['2027-02-01T09:00']);
});

test('the "Alerts off" banner opens the system settings', async () => {
  const { links } = await renderReminders([buildReminder()], 'denied');

  await pressButton('Open phone settings');

  expect(links.openedUrls).toEqual(['app-settings:']);
});

test('the "Alerts off" banner clears once permission is granted', async () => {
  const services = await renderReminders([buildReminder()], 'denied');

  await leaveAndReturn(services, () => services.notifications.setPermission('granted'));

  expect(screen.queryByText('Alerts off')).toBeNull();
});

test('reminders stored before any prompt offer to enable notifications', async () => {
  const services = await renderReminders([buildReminder()], 'undetermined');

  await pressButton('Turn on alerts');

  expect(listScheduledTimes(services)).toEqual(['2027-02-01T09:00']);
});
