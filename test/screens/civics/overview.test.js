import { screen } from '@testing-library/react-native';
import {
  getCurrentQuestionId,
  markQuestions,
  pressGuardedButton,
} from '../../support/civicsActions.js';
import {
  buildCivicsSettings,
  buildMemoryState,
  buildQuizResult,
  createInstant,
} from '../../support/civicsRecords.js';
import { buildCase, buildMilestone } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl, setSwitch } from '../../support/userActions.js';

const N400_CASE = buildCase({ formType: 'N-400', filedDate: '2025-06-01' });
const KNOWN_MEMORY_STATE = buildMemoryState(2, { '2027-01-06': true });

function openPrep(records) {
  return renderApp({ url: '/prep', records });
}

test('progress on the free tier is out of the whole test', async () => {
  await openPrep({ memoryStates: [KNOWN_MEMORY_STATE] });

  expect(screen.getByText('1 of 128')).toBeOnTheScreen();
});

test('the test follows the filing date of the N-400 case', async () => {
  await openPrep({ cases: [N400_CASE] });

  expect(screen.getByText('2008 test · 100 questions')).toBeOnTheScreen();
});

test('another test version has its own progress and results', async () => {
  await openPrep({ memoryStates: [KNOWN_MEMORY_STATE], quizResults: [buildQuizResult()] });

  await pressButton(/Your test/);
  await pressControl('radio', /2008 test/);
  await pressButton('Back');

  expect(screen.getByText('0 of 100')).toBeOnTheScreen();
  expect(screen.queryByText('Recent scores')).toBeNull();
});

test('the 65/20 switch narrows the test to 20 questions', async () => {
  await openPrep();

  await pressButton(/Your test/);
  await setSwitch('65/20 questions only', true);
  await pressButton('Back');

  expect(screen.getByText('0 of 20')).toBeOnTheScreen();
});

test('the days until the interview are shown', async () => {
  await openPrep({
    cases: [N400_CASE],
    milestones: [buildMilestone({ type: 'interview', date: '2027-01-19' })],
  });

  expect(screen.getByText('In 12 days')).toBeOnTheScreen();
});

test('Daily review starts with the question of the lowest recall', async () => {
  await openPrep({ memoryStates: [buildMemoryState(121, { '2026-12-01': false })] });

  await pressButton('Start daily review');

  expect(getCurrentQuestionId()).toBe(121);
});

test('a finished Daily review is shown as done', async () => {
  await openPrep();
  await pressButton('Start daily review');

  await markQuestions('Right', 10);
  await pressGuardedButton('Done');

  expect(screen.getByText('Today’s review is done')).toBeOnTheScreen();
});

test('the chart has the scores of random quizzes only, oldest first', async () => {
  await openPrep({
    quizResults: [
      buildQuizResult(),
      buildQuizResult({
        id: 'older',
        score: 5,
        takenAt: createInstant('2027-01-01').toISOString(),
      }),
      buildQuizResult({ id: 'review', score: 1, quizMode: 'review' }),
    ],
  });

  expect(screen.getByLabelText(/oldest first: 50%, 80%$/)).toBeOnTheScreen();
});

test('the chart of free-tier scores says how many questions were available', async () => {
  await openPrep({ quizResults: [buildQuizResult()] });

  expect(screen.getByText('From 30 of 128 questions')).toBeOnTheScreen();
});

test('the chart omits free-tier scores after a quiz on the whole bank', async () => {
  const takenAt = createInstant('2027-01-06').toISOString();
  await openPrep({
    quizResults: [
      buildQuizResult({ score: 10 }),
      buildQuizResult({ id: 'premium', score: 4, availableQuestionCount: 128, takenAt }),
    ],
  });

  expect(screen.getByLabelText(/oldest first: 40%$/)).toBeOnTheScreen();
});

test('a chart label has a maximum font scale', async () => {
  await openPrep({ quizResults: [buildQuizResult({ score: 10 })] });

  expect(screen.getByText('100%')).toHaveProp('maxFontSizeMultiplier');
});

test('a reopened free-tier result says how many questions were available', async () => {
  await openPrep({ quizResults: [buildQuizResult()] });

  await pressButton('See all: Past results');
  await pressButton(/8 of 10/);

  expect(screen.getByText('From 30 of 128 questions')).toBeOnTheScreen();
});

test('Practice these asks the missed questions of a result', async () => {
  await openPrep({ quizResults: [buildQuizResult({ missedIds: [2, 7] })] });
  await pressButton(/8 of 10/);

  await pressGuardedButton('Practice these');

  expect(await markQuestions('Right', 2)).toEqual([2, 7]);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a missed question of a result opens its card', async () => {
  await openPrep({ quizResults: [buildQuizResult({ missedIds: [2, 7] })] });
  await pressButton(/8 of 10/);

  await pressButton(/No\. 7/);

  expect(getCurrentQuestionId()).toBe(7);
});

test('a missed question outside the 65/20 test is not a button', async () => {
  await openPrep({
    civicsSettings: [buildCivicsSettings({ isSeniorTest: true })],
    quizResults: [buildQuizResult({ missedIds: [2, 10] })],
  });

  await pressButton(/8 of 10/);

  expect(screen.getByText('No. 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /No\. 10/ })).toBeNull();
});

test.each([{ isSeniorTest: true }, { testVersion: '2008' }])(
  'Practice these is hidden when the settings %j exclude every missed question',
  async (settings) => {
    await renderApp({
      url: '/civics/results/result-1',
      records: {
        civicsSettings: [buildCivicsSettings(settings)],
        quizResults: [buildQuizResult({ missedIds: [10] })],
      },
    });

    expect(screen.getByText('No. 10')).toBeOnTheScreen();
    expect(screen.queryByText('Practice these')).toBeNull();
  },
);

test('the free-tier notice opens the Purchase screen', async () => {
  await openPrep();

  await pressButton('Get all 128 questions');

  expect(screen).toHavePathname('/premium');
});

test('premium has no free-tier notice', async () => {
  await renderApp({ url: '/prep', isPremium: true });

  expect(screen.queryByText(/You have \d+ of 128/)).toBeNull();
});
