import { screen } from '@testing-library/react-native';
import {
  buildLinkedReminder,
  createServicesWithPermission,
  listScheduledTimes,
} from '../../support/notifications.js';
import { buildCase, buildDocument, buildMilestone } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pickDateOrTime, pressButton, pressControl } from '../../support/userActions.js';

const BIOMETRICS = buildMilestone({ type: 'appointment', date: null });
const INTERVIEW = buildMilestone({ name: 'Field office', type: 'interview', date: '2027-05-10' });

function renderNewMilestone(query, records) {
  return renderApp({
    url: `/cases/case-1/milestones/new${query}`,
    records: { cases: [buildCase()], documents: [buildDocument()], ...records },
    services: createServicesWithPermission('granted'),
  });
}

test('the date of a notice goes to the undated appointment that the user chooses', async () => {
  const services = await renderNewMilestone('?type=appointment&documentId=document-1', {
    milestones: [BIOMETRICS],
  });
  await pressButton(/^Biometrics/);
  await pickDateOrTime('Date', '2027-01-20');

  await pressButton('Save');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([
    { id: BIOMETRICS.id, date: '2027-01-20', documentId: 'document-1' },
  ]);
});

test('a notice that moves an interview leaves no notification for the old date', async () => {
  const services = await renderNewMilestone('?type=interview&documentId=document-1', {
    milestones: [INTERVIEW],
    reminders: [{ ...buildLinkedReminder(INTERVIEW), notificationOffsetDays: [1] }],
  });
  await pressButton(/^Field office/);
  await pickDateOrTime('Date', '2027-05-20');

  await pressButton('Save');

  expect(listScheduledTimes(services)).toEqual(['2027-05-19T09:00', '2027-05-20T09:00']);
});

test('a day chosen in the calendar shows the date that it replaces', async () => {
  await renderNewMilestone('?type=interview&date=2027-05-20', { milestones: [INTERVIEW] });

  await pressButton(/^Field office/);

  expect(screen.getByText(/^Moved from May 10, 2027/)).toBeOnTheScreen();
});

test('"A different one" adds a second milestone', async () => {
  const services = await renderNewMilestone('?type=appointment', { milestones: [BIOMETRICS] });
  await pressButton('A different one');
  await enterText('Name', 'Medical exam');

  await pressButton('Save');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([
    BIOMETRICS,
    { name: 'Medical exam' },
  ]);
});

test('a done milestone is not offered', async () => {
  await renderNewMilestone('?type=interview', { milestones: [{ ...INTERVIEW, state: 'done' }] });

  expect(screen.getByRole('heading', { name: 'New milestone' })).toBeOnTheScreen();
});

test('choosing a planned milestone inside the form keeps the entered values', async () => {
  const services = await renderNewMilestone('', { milestones: [BIOMETRICS] });
  await pressControl('radio', 'Appointment');
  await enterText('Location', '12 Main Street');
  await pressButton(/^Biometrics/);

  await pressButton('Save');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([
    { id: BIOMETRICS.id, location: '12 Main Street' },
  ]);
});
