import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import times from 'lodash/times.js';
import { leaveAndReturn } from '../../support/foreground.js';
import {
  buildLinkedReminder,
  createServicesWithPermission,
  listScheduledTimes,
} from '../../support/notifications.js';
import {
  buildCase,
  buildDocument,
  buildMilestone,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const INTERVIEW = buildMilestone({ name: 'Field office', type: 'interview', date: '2027-01-19' });
const MISSED_DEADLINE = buildMilestone({
  name: 'Send evidence',
  type: 'deadline',
  date: '2027-01-04',
});

function renderHome(records) {
  return renderApp({
    records: { cases: [buildCase()], ...records },
    services: createServicesWithPermission('granted'),
  });
}

test('the next important date counts the days to it', async () => {
  await renderHome({ milestones: [INTERVIEW] });

  expect(screen.getByRole('button', { name: /Field office/ })).toHaveTextContent(/^12days/);
});

test('a date with a reminder appears once', async () => {
  await renderHome({ milestones: [INTERVIEW], reminders: [buildLinkedReminder(INTERVIEW)] });

  expect(screen.getAllByText('Field office')).toHaveLength(1);
});

test('Home shows the next five reminders', async () => {
  const reminders = times(7, (index) =>
    buildReminder({
      id: `reminder-${index}`,
      title: `Call ${index}`,
      fireAt: `2027-02-1${index}T09:00`,
    }),
  );

  await renderHome({ reminders });

  const titles = screen.getAllByText(/^Call \d$/).map(({ props }) => props.children);
  expect(titles).toEqual(['Call 0', 'Call 1', 'Call 2', 'Call 3', 'Call 4']);
});

test('a reminder that was due while the device was off is overdue', async () => {
  await renderHome({ reminders: [buildReminder({ fireAt: '2027-01-06T09:00' })] });

  expect(screen.getByText('Overdue · Yesterday')).toBeOnTheScreen();
});

test('five older overdue entries do not hide a deadline that was just missed', async () => {
  const reminders = times(5, (index) =>
    buildReminder({ id: `reminder-${index}`, fireAt: '2026-06-01T09:00' }),
  );

  await renderHome({ reminders, milestones: [MISSED_DEADLINE] });

  expect(screen.getByText('Send evidence')).toBeOnTheScreen();
});

test('Done removes an overdue entry', async () => {
  await renderHome({ milestones: [MISSED_DEADLINE] });

  await pressButton('Done: Send evidence');

  expect(screen.queryByRole('heading', { name: 'Overdue' })).toBeNull();
});

test('Undo brings a completed entry back', async () => {
  await renderHome({ milestones: [MISSED_DEADLINE] });
  await pressButton('Done: Send evidence');

  await pressButton('Undo');

  expect(screen.getByText('Overdue · 3 days ago')).toBeOnTheScreen();
});

test('a double tap on Done does not complete the entry that moves up', async () => {
  const nextDeadline = { ...MISSED_DEADLINE, id: 'milestone-2', name: 'Pay the fee' };
  await renderHome({ milestones: [MISSED_DEADLINE, nextDeadline] });

  await pressButton('Done: Send evidence');
  await pressButton('Done: Pay the fee');

  expect(screen.getByText('Pay the fee')).toBeOnTheScreen();
});

test('Snooze schedules an overdue reminder again', async () => {
  const services = await renderHome({ reminders: [buildReminder({ fireAt: '2027-01-06T09:00' })] });

  await pressButton('Snooze: Check the mail');
  await pressButton(/For 1 hour/);

  expect(listScheduledTimes(services)).toEqual(['2027-01-07T11:00']);
});

test('the date changes at midnight', async () => {
  const { clock } = await renderHome({});

  clock.setDateTime('2027-01-08T00:00');
  await act(async () => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('Friday, January 8')).toBeOnTheScreen();
});

test('the countdown is right after a return from the background', async () => {
  const services = await renderHome({ milestones: [INTERVIEW] });

  await leaveAndReturn(services, () => services.clock.setDateTime('2027-01-19T07:00'));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('one tap opens the notice on the day, even after the start time', async () => {
  const milestone = {
    ...INTERVIEW,
    date: '2027-01-07',
    startTime: '09:30',
    documentId: 'document-1',
  };
  await renderHome({ milestones: [milestone], documents: [buildDocument()] });

  await pressButton('Open notice: Field office');

  expect(screen).toHavePathname('/documents/document-1');
});

test('a family without a case sees whose passport expires', async () => {
  const passport = buildDocument({
    caseId: null,
    profileId: 'profile-1',
    name: 'Passport',
    expiryDate: '2027-06-01',
  });

  await renderHome({ cases: [], profiles: [buildProfile()], documents: [passport] });

  expect(screen.getByRole('button', { name: /Passport/ })).toHaveTextContent(/Ana Silva/);
});

test('Add note opens the only case without asking', async () => {
  await renderHome({});

  await pressButton('Add note');

  expect(screen).toHavePathname('/cases/case-1/notes/new');
});

test('Add note asks which of several cases', async () => {
  await renderHome({ cases: [buildCase(), buildCase({ id: 'case-2', title: 'Work permit' })] });

  await pressButton('Add note');
  await pressButton(/Work permit/);

  expect(screen).toHavePathname('/cases/case-2/notes/new');
});

test('overdue dates precede the backup notice', async () => {
  await renderHome({ milestones: [MISSED_DEADLINE] });

  const [firstText] = screen.getAllByText(/^(Send evidence|Your records are only on this phone)$/);
  expect(firstText).toHaveTextContent('Send evidence');
});

test('upcoming milestones precede open checklist items', async () => {
  await renderHome({ milestones: [INTERVIEW] });

  const [firstHeading] = screen.getAllByRole('heading', { name: /milestones|checklist items/ });
  expect(firstHeading).toHaveTextContent('Upcoming milestones');
});

test('the date calculator opens from a quick action of the same name', async () => {
  await renderHome();

  await pressButton('Date calculator');

  expect(screen.getByRole('heading', { name: 'Date calculator' })).toBeOnTheScreen();
});
