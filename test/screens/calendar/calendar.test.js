import { screen } from '@testing-library/react-native';
import {
  buildCase,
  buildDocument,
  buildMilestone,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pickDateOrTime, pressButton, pressControl } from '../../support/userActions.js';

function renderCalendar(records) {
  return renderApp({ url: '/calendar', records: { cases: [buildCase()], ...records } });
}

test('selecting a day shows its entries', async () => {
  await renderCalendar({ milestones: [buildMilestone({ date: '2027-01-04' })] });

  await pressButton('Monday, January 4 · 1 entry');

  expect(screen.getByText('Biometrics')).toBeOnTheScreen();
});

test('a weekly reminder marks each of its days', async () => {
  await renderCalendar({
    reminders: [buildReminder({ fireAt: '2027-01-11T09:00', repeat: 'weekly' })],
  });

  await pressButton('Next month');

  expect(screen.getAllByLabelText(/^Monday, February \d+ · 1 entry$/)).toHaveLength(4);
});

test('the legend names the types in the month', async () => {
  await renderCalendar({ milestones: [buildMilestone({ type: 'deadline', date: '2027-01-20' })] });

  expect(screen.getByText('Deadline or expiration')).toBeOnTheScreen();
});

test('what comes next includes later months', async () => {
  await renderCalendar({ milestones: [buildMilestone({ date: '2027-03-04' })] });

  expect(screen.getByText('Step · Mar 4, 2027')).toBeOnTheScreen();
});

test('the profile filter hides the entries of other profiles', async () => {
  await renderCalendar({
    profiles: [buildProfile()],
    milestones: [buildMilestone()],
    documents: [
      buildDocument({
        caseId: null,
        profileId: 'profile-1',
        name: 'Passport',
        expiryDate: '2027-06-01',
      }),
    ],
  });

  await pressControl('radio', 'Ana Silva');

  expect(screen.getByText('Passport')).toBeOnTheScreen();
  expect(screen.queryByText('Biometrics')).toBeNull();
});

test('Today returns from another month', async () => {
  await renderCalendar({});
  await pickDateOrTime('Go to a date', '2029-05-01');

  await pressButton('Today');

  expect(screen.getByLabelText(/^Today · Thursday, January 7/)).toBeSelected();
});

test('a new entry gets the selected day', async () => {
  const services = await renderCalendar({});
  await pressButton(/^Wednesday, January 20/);
  await pressButton('Add on Jan 20, 2027');
  await pressButton('Deadline');
  await enterText('Name', 'Send evidence');

  await pressButton('Save');

  expect(readStoredRecords(services, 'milestones')).toMatchObject([
    { type: 'deadline', date: '2027-01-20' },
  ]);
});
