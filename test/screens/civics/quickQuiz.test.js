import { screen } from '@testing-library/react-native';
import { findQuestions, listTestQuestions } from '../../../lib/civics/questionBanks.js';
import {
  getCurrentQuestionId,
  markQuestions,
  pressGuardedButton,
} from '../../support/civicsActions.js';
import { buildMemoryState, TEST_2025 } from '../../support/civicsRecords.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { pressButton } from '../../support/userActions.js';

test('acceptance check 11: a quiz shows its score, and lists and saves the missed questions', async () => {
  const services = await renderApp({ url: '/prep' });
  await pressButton(/Quick quiz/);

  const missedIds = await markQuestions('Wrong', 3);
  await markQuestions('Right', 7);

  expect(screen.getByText('7 of 10')).toBeOnTheScreen();
  for (const { question } of findQuestions(listTestQuestions(TEST_2025), missedIds)) {
    expect(screen.getByText(question)).toBeOnTheScreen();
  }
  expect(readStoredRecords(services, 'quizResults')).toMatchObject([
    { score: 7, total: 10, missedIds, testVersion: '2025', quizMode: 'quiz' },
  ]);
});

test('the answers are hidden until they are revealed', async () => {
  await renderApp({ url: '/civics/practice?questionIds=10' });
  expect(screen.queryByText('Equality')).toBeNull();

  await pressGuardedButton('Show answer');

  expect(screen.getByText('Give two')).toBeOnTheScreen();
  expect(screen.getByText('Equality')).toBeOnTheScreen();
});

test('Undo returns to the last question', async () => {
  await renderApp({ url: '/civics/quiz' });
  const [markedId] = await markQuestions('Wrong');

  await pressButton('Undo last answer');

  expect(getCurrentQuestionId()).toBe(markedId);
  expect(screen.getByText('0 wrong')).toBeOnTheScreen();
});

test('Undo restores the previous memory state', async () => {
  const memoryStates = [buildMemoryState(2, { '2027-01-01': true })];
  const services = await renderApp({
    url: '/civics/practice?questionIds=2,7',
    records: { memoryStates },
  });
  await markQuestions('Wrong');

  await pressButton('Undo last answer');

  expect(readStoredRecords(services, 'memoryStates')).toEqual(memoryStates);
});

test('correcting the final mark replaces the saved result', async () => {
  const services = await renderApp({ url: '/civics/quiz' });
  await markQuestions('Right', 10);

  await pressButton('Undo last answer');
  await pressGuardedButton('Wrong');

  expect(readStoredRecords(services, 'quizResults')).toMatchObject([{ score: 9, total: 10 }]);
});

test('leaving a quiz midway keeps its marks', async () => {
  const services = await renderApp({ url: '/civics/quiz' });
  await markQuestions('Right', 2);

  await pressButton('Back');

  expect(readStoredRecords(services, 'memoryStates')).toHaveLength(2);
});

test('a double tap on Show answer marks nothing', async () => {
  const services = await renderApp({ url: '/civics/quiz' });

  await pressGuardedButton('Show answer');
  await pressButton('Right');

  expect(readStoredRecords(services, 'memoryStates')).toEqual([]);
});

test('a mark that cannot be saved shows an error and keeps the question', async () => {
  const services = await renderApp({ url: '/civics/quiz' });
  services.keyValueStorage.setDiskFull(true);

  const [questionId] = await markQuestions('Right');

  expect(screen.getByText(/could not save/)).toBeOnTheScreen();
  expect(getCurrentQuestionId()).toBe(questionId);
});

test.each(['/civics/practice?questionIds=1,x', '/civics/practice', '/civics/study/1'])(
  'the link %s opens no question on the free tier',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByText('These questions are not available')).toBeOnTheScreen();
  },
);
