import { screen } from '@testing-library/react-native';
import { markQuestions } from '../../support/civicsActions.js';
import { buildCivicsSettings } from '../../support/civicsRecords.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, setSwitch } from '../../support/userActions.js';

async function startInterview(settings) {
  await renderApp({
    url: '/civics/interview',
    records: { civicsSettings: [buildCivicsSettings(settings)] },
  });
  await pressButton('Start');
}

test('a 2008 mock interview shows its result after 6 correct answers', async () => {
  await startInterview({ testVersion: '2008' });

  await markQuestions('Right', 6);

  expect(screen.getByText('You reached 6 right')).toBeOnTheScreen();
});

test('a 65/20 mock interview shows its result after 5 incorrect answers', async () => {
  await startInterview({ isSeniorTest: true });

  await markQuestions('Wrong', 5);

  expect(screen.getByText('Stopped at 5 wrong')).toBeOnTheScreen();
});

test('Listen only speaks the question instead of showing it', async () => {
  const { speech } = await renderApp({ url: '/civics/interview' });

  await setSwitch('Listen only', true);
  await pressButton('Start');

  expect(screen.queryByText(/^No\. \d+/)).toBeNull();
  expect(speech.listQueuedUtterances()).toHaveLength(1);
});

test('a hidden question can be shown', async () => {
  await startInterview({ isInterviewTextHidden: true });

  await pressButton('Show the question');

  expect(screen.getByText(/^No\. \d+/)).toBeOnTheScreen();
});

test('the question position has no line limit', async () => {
  await startInterview();

  expect(screen.getByText('Question 1 of up to 20')).not.toHaveProp('numberOfLines');
});
