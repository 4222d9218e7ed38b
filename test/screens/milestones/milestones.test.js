import { screen } from '@testing-library/react-native';
import {
  buildLinkedReminder,
  createServicesWithPermission,
  listScheduledTimes,
} from '../../support/notifications.js';
import { buildCase, buildDocument, buildMilestone, buildReminder } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import {
  enterText,
  pickDateOrTime,
  pressButton,
  pressControl,
  setSwitch,
} from '../../support/userActions.js';

function renderCase(path = '', records = {}, permission = 'undetermined') {
  return renderApp({
    url: `/cases/case-1${path}`,
    records: { cases: [buildCase()], ...records },
    services: createServicesWithPermission(permission),
  });
}

test('a deadline with three advance notifications takes three taps besides its name and date', async () => {
  const services = await renderCase();

  await pressButton('Add milestone');
  await pressControl('radio', 'Deadline');
  await enterText('Name', 'Send evidence');
  await pickDateOrTime('Date', '2027-03-31');
  await pressButton('Save');

  expect(listScheduledTimes(services)).toEqual([
    '2027-03-01T09:00',
    '2027-03-24T09:00',
    '2027-03-30T09:00',
    '2027-03-31T09:00',
  ]);
});

test('offsets that have passed are not offered', async () => {
  await renderCase('/milestones/new?type=deadline&date=2027-01-12');

  const labels = screen.getAllByText(/days? before$/).map(({ props }) => props.children);
  expect(labels).toEqual(['3 days before', '1 day before']);
});

test('a change of type keeps the offsets that the user chose', async () => {
  await renderCase('/milestones/new?type=deadline&date=2027-03-31');
  await pressControl('checkbox', '14 days before');

  await pressControl('radio', 'Interview');

  expect(screen.getByRole('checkbox', { name: '14 days before' })).toBeChecked();
});

test('a step with "Remind me" on gets the default offsets when it becomes a deadline', async () => {
  await renderCase('/milestones/new?date=2027-03-31');
  await setSwitch('Remind me', true);

  await pressControl('radio', 'Deadline');

  expect(screen.getByRole('checkbox', { name: '30 days before' })).toBeChecked();
});

test('selecting the current type again keeps the reminder', async () => {
  await renderCase('/milestones/new?date=2027-03-31');
  await setSwitch('Remind me', true);

  await pressControl('radio', 'Step');

  expect(screen.getByText('Next alert: Mar 31, 2027, 9:00 AM')).toBeOnTheScreen();
});

test('the form names no next notification after the last one was sent', async () => {
  const milestone = buildMilestone({ type: 'deadline', date: '2027-01-07' });

  await renderCase('/milestones/milestone-1', {
    milestones: [milestone],
    reminders: [buildLinkedReminder(milestone)],
  });

  expect(screen.getByText(/alert times for this date have passed/)).toBeOnTheScreen();
});

test('the form says that notifications are denied', async () => {
  const records = { reminders: [buildReminder()] };

  await renderCase('/milestones/new?type=deadline&date=2027-03-31', records, 'denied');

  expect(screen.getByText(/Alerts are off/)).toBeOnTheScreen();
});

test('the form ignores the denied status that Android reports before the first reminder', async () => {
  await renderCase('/milestones/new?type=deadline&date=2027-03-31', {}, 'denied');

  expect(screen.getByText('Next alert: Mar 1, 2027, 9:00 AM')).toBeOnTheScreen();
});

test('an appointment stores its time and location', async () => {
  const services = await renderCase('/milestones/new?type=appointment&date=2027-03-04');
  await enterText('Name', 'Biometrics');
  await pickDateOrTime('Time', '10:30');
  await enterText('Location', '12 Main Street');

  await pressButton('Save');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([
    { startTime: '10:30', location: '12 Main Street' },
  ]);
});

test('an undated interview gets its default reminder with its first date', async () => {
  const milestones = [buildMilestone({ type: 'interview', date: null })];
  const services = await renderCase('/milestones/milestone-1', { milestones });
  await pickDateOrTime('Date', '2027-03-10');

  await pressButton('Save');

  expect(readStoredRecords(services, 'reminders')).toMatchObject([
    { notificationOffsetDays: [7, 1] },
  ]);
});

test('a save that stores no reminder does not ask for permission', async () => {
  const { notifications } = await renderCase('/milestones/new', { reminders: [buildReminder()] });
  await enterText('Name', 'Filed');

  await pressButton('Save');

  expect(await notifications.getPermission()).toBe('undetermined');
});

test('the documentId parameter links the notice', async () => {
  const services = await renderCase('/milestones/new?documentId=document-1', {
    documents: [buildDocument()],
  });
  await enterText('Name', 'Biometrics');

  await pressButton('Save');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([{ documentId: 'document-1' }]);
});

test('invalid route parameters are ignored', async () => {
  const services = await renderCase(
    '/milestones/new?type=party&date=2027-02-31&documentId=missing',
  );
  await enterText('Name', 'Filed');

  await pressButton('Save');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([
    { type: 'step', date: null, documentId: null },
  ]);
});

test('one tap marks an undated step done today', async () => {
  const services = await renderCase('', { milestones: [buildMilestone({ date: null })] });

  await pressControl('checkbox', 'Done: Biometrics');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([
    { state: 'done', date: '2027-01-07' },
  ]);
});

test('an undated interview stays undated when it is marked done', async () => {
  const milestones = [buildMilestone({ type: 'interview', date: null })];
  const services = await renderCase('', { milestones });

  await pressControl('checkbox', 'Done: Biometrics');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([{ state: 'done', date: null }]);
});

test('the timeline shows the days between done steps', async () => {
  const milestones = [
    buildMilestone({ date: '2026-11-01', state: 'done' }),
    buildMilestone({ id: 'milestone-2', date: '2026-12-13', state: 'done' }),
  ];

  await renderCase('/milestones', { milestones });

  expect(screen.getByText('42 days later')).toBeOnTheScreen();
});

test('an undated done step does not ask for a date', async () => {
  await renderCase('', { milestones: [buildMilestone({ date: null, state: 'done' })] });

  expect(screen.getByText('Step · Done')).toBeOnTheScreen();
});

test('an undated deadline says that notifications need a date', async () => {
  await renderCase('/milestones/new?type=deadline');

  expect(screen.getByText('Alerts need a date.')).toBeOnTheScreen();
});
