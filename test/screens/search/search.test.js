import { screen } from '@testing-library/react-native';
import times from 'lodash/times.js';
import { buildSearchIndex } from '../../../lib/search/searchIndex.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildMilestone,
  buildNote,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { enterText, pressButton, pressControl } from '../../support/userActions.js';

jest.mock('../../../lib/search/searchIndex.js', () => {
  const actualModule = jest.requireActual('../../../lib/search/searchIndex.js');
  return { ...actualModule, buildSearchIndex: jest.fn(actualModule.buildSearchIndex) };
});

async function searchRecords(query, records) {
  await renderApp({ url: '/search', records: { cases: [buildCase()], ...records } });
  await enterText('Search', query);
}

test('results are grouped by type', async () => {
  await searchRecords('jose', {
    profiles: [buildProfile({ name: 'Nguyễn, José' })],
    milestones: [buildMilestone({ name: 'Interview of José' })],
    checklistItems: [buildChecklistItem({ text: 'Photos of JOSE' })],
    notes: [buildNote()],
  });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['People', 'Milestones', 'Checklist items']);
});

test('a result names its case', async () => {
  await searchRecords('contact', { notes: [buildNote()] });

  expect(screen.getByRole('button', { name: /contact center/ })).toHaveTextContent(/Green card/);
});

test.each([
  ['Green card', '/cases/case-1', {}],
  ['Ana Silva', '/profiles/profile-1', { profiles: [buildProfile()] }],
  ['Biometrics', '/cases/case-1/milestones/milestone-1', { milestones: [buildMilestone()] }],
  [
    'Birth certificate',
    '/cases/case-1/checklist/item-1',
    { checklistItems: [buildChecklistItem()] },
  ],
  ['contact center', '/cases/case-1/notes/note-1', { notes: [buildNote()] }],
  ['Receipt notice', '/documents/document-1', { documents: [buildDocument()] }],
  ['Check the mail', '/reminders/reminder-1', { reminders: [buildReminder()] }],
])('the result for "%s" opens %s', async (query, pathname, records) => {
  await searchRecords(query, records);

  await pressButton(new RegExp(query));

  expect(screen).toHavePathname(pathname);
});

test('no result shows the hidden digits that the query matched', async () => {
  await searchRecords('23456', {
    cases: [buildCase({ title: 'Ana A123456789', receiptNumber: 'EAC1234567890' })],
    notes: [buildNote({ text: 'Gave them eac 1234567890' })],
  });

  expect(screen.getByText('Gave them EAC******7890')).toBeOnTheScreen();
  expect(screen.queryByText(/23456/)).toBeNull();
});

test('a long group shows its other results on request', async () => {
  await searchRecords('contact', {
    notes: times(6, (index) => buildNote({ id: `note-${index}` })),
  });

  await pressButton('Show 2 more: Notes');

  expect(screen.getAllByRole('button', { name: /contact center/ })).toHaveLength(6);
});

test('the results show an edit made to an opened record', async () => {
  await searchRecords('contact', { notes: [buildNote()] });
  await pressButton(/contact center/);

  await enterText('Note', 'New contact at the office');
  await pressButton('Save');

  expect(screen.getByText('New contact at the office')).toBeOnTheScreen();
});

test('a commit in an opened record does not rebuild the index', async () => {
  await searchRecords('green', { checklistItems: [buildChecklistItem()] });
  await pressButton(/Green card/);
  buildSearchIndex.mockClear();

  await pressControl('checkbox', 'Birth certificate');

  expect(buildSearchIndex).not.toHaveBeenCalled();
});

test('a query without results says so', async () => {
  await searchRecords('(.*', { notes: [buildNote()] });

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('clearing the query returns to the introduction', async () => {
  await searchRecords('green');

  await pressButton('Clear search');

  expect(screen.getByText('Search all your records')).toBeOnTheScreen();
});
