import { screen } from '@testing-library/react-native';
import { getCurrentQuestionId, markQuestions } from '../../support/civicsActions.js';
import { buildMemoryState } from '../../support/civicsRecords.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pressButton, pressControl } from '../../support/userActions.js';

const memoryStates = [
  buildMemoryState(125, { '2027-01-06': true }),
  buildMemoryState(126, { '2027-01-06': false }),
];

function openHolidays() {
  return renderApp({
    url: '/civics/study?category=holidays',
    records: { memoryStates },
    isPremium: true,
  });
}

function listRowNumbers() {
  return screen.queryAllByText(/^No\. \d+$/).map((element) => element.props.children);
}

test('a section lists only its free questions on the free tier', async () => {
  await renderApp({ url: '/civics/study' });

  await pressButton('Section');
  await pressControl('radio', 'Holidays');

  expect(listRowNumbers()).toEqual(['No. 126', 'No. 127']);
});

test('an unknown section in a link is ignored', async () => {
  await renderApp({ url: '/civics/study?category=unknown' });

  expect(screen.getByText('All sections')).toBeOnTheScreen();
});

test('the Missed filter lists the questions last answered incorrectly', async () => {
  await openHolidays();

  await pressControl('radio', 'Missed');

  expect(listRowNumbers()).toEqual(['No. 126']);
});

test('the Not seen filter lists the questions never answered', async () => {
  await openHolidays();

  await pressControl('radio', 'Not seen');

  expect(listRowNumbers()).toEqual(['No. 127', 'No. 128']);
});

test('search narrows the list', async () => {
  await openHolidays();

  await enterText('Search questions', 'soldiers');

  expect(listRowNumbers()).toEqual(['No. 127']);
});

test('Next moves to the following question of the list', async () => {
  await openHolidays();
  await pressButton(/No\. 127/);

  await pressButton('Next question');

  expect(getCurrentQuestionId()).toBe(128);
});

test('a mark in Study updates the memory state', async () => {
  const services = await renderApp({ url: '/civics/study/7' });

  await markQuestions('Wrong');

  expect(readStoredRecords(services, 'memoryStates')).toMatchObject([
    { id: '2025-7', wasCorrect: false },
  ]);
});

test('Undo returns to the marked question after paging past others', async () => {
  await renderApp({ url: '/civics/study/2?questionIds=2,7,10' });
  await markQuestions('Right');
  await pressButton('Next question');

  await pressButton('Undo last answer');

  expect(getCurrentQuestionId()).toBe(2);
});
