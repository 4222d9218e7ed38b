import { screen } from '@testing-library/react-native';
import {
  buildLinkedReminder,
  createServicesWithPermission,
  listScheduledTimes,
} from '../../support/notifications.js';
import {
  buildCase,
  buildChecklistItem,
  buildMilestone,
  buildReminder,
} from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const RECORDS = {
  cases: [buildCase()],
  checklistItems: [buildChecklistItem()],
  reminders: [buildReminder()],
};

function renderCaseDetail(records = RECORDS) {
  return renderApp({
    url: '/cases/case-1',
    records,
    services: createServicesWithPermission('granted'),
  });
}

async function changeStatus(label) {
  await pressButton('Edit case');
  await pressControl('radio', label);
  await pressButton('Save');
}

test('the next date of a case can be a checklist due date', async () => {
  await renderCaseDetail({
    ...RECORDS,
    checklistItems: [buildChecklistItem({ dueDate: '2027-01-20' })],
  });

  expect(screen.getByText('Birth certificate · Jan 20, 2027')).toBeOnTheScreen();
});

test('Case detail counts its overdue dates', async () => {
  await renderCaseDetail({
    ...RECORDS,
    milestones: [buildMilestone({ type: 'deadline', date: '2027-01-02' })],
  });

  expect(screen.getByText('1 date is overdue')).toBeOnTheScreen();
});

test('Case detail counts the reminder of a milestone instead of repeating its card', async () => {
  const milestone = buildMilestone({ type: 'appointment' });

  await renderCaseDetail({
    ...RECORDS,
    milestones: [milestone],
    reminders: [buildLinkedReminder(milestone)],
  });

  expect(screen.getAllByText('Biometrics')).toHaveLength(1);
  expect(screen.getByText('1 milestone has a reminder.')).toBeOnTheScreen();
});

test('closing a case offers to complete its open items and reminders', async () => {
  const services = await renderCaseDetail();
  await changeStatus('Closed');

  await pressButton('Mark all done');

  expect(readStoredRecords(services, 'checklistItems')).toMatchObject([{ done: true }]);
  expect(listScheduledTimes(services)).toEqual([]);
});

test('declining the offer keeps the notifications', async () => {
  const services = await renderCaseDetail();
  await changeStatus('Closed');

  await pressButton('Keep them open');

  expect(listScheduledTimes(services)).toEqual(['2027-02-01T09:00']);
});

test.each(['Approved', 'Denied'])('the status %s makes no offer', async (label) => {
  await renderCaseDetail();

  await changeStatus(label);

  expect(screen.queryByRole('button', { name: 'Mark all done' })).toBeNull();
});
