import { act, screen } from '@testing-library/react-native';
import { markQuestions, pressGuardedButton } from '../../support/civicsActions.js';
import { buildCivicsSettings } from '../../support/civicsRecords.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const SPOKEN_QUESTION_7 = 'How many amendments to the U S Constitution are there?';

async function listenToQuestion(questionId) {
  const services = await renderApp({ url: `/civics/study/${questionId}` });
  await pressButton('Listen to the question');
  expect(services.speech.listQueuedUtterances()).toHaveLength(1);
  return services;
}

test('Slowly restarts the question at a lower rate', async () => {
  const { speech } = await listenToQuestion(7);

  await pressButton('Listen to the question slowly');

  expect(speech.listQueuedUtterances()).toEqual([{ text: SPOKEN_QUESTION_7, rate: 0.7 }]);
});

test('an answer is read without its repeated numeral', async () => {
  const { speech } = await renderApp({ url: '/civics/study/7' });
  await pressGuardedButton('Show answer');

  await pressButton('Listen to the answer');

  expect(speech.listQueuedUtterances()).toEqual([{ text: 'Twenty-seven.', rate: 1 }]);
});

test('automatic speech reads the next question', async () => {
  const { speech } = await renderApp({
    url: '/civics/practice?questionIds=2,7',
    records: { civicsSettings: [buildCivicsSettings({ isAutoSpeechEnabled: true })] },
  });

  await markQuestions('Right');

  expect(speech.listQueuedUtterances()).toEqual([{ text: SPOKEN_QUESTION_7, rate: 1 }]);
});

test.each(['Stop', 'Next question', 'Back'])('%s stops the speech', async (buttonName) => {
  const { speech } = await listenToQuestion(7);

  await pressButton(buttonName);

  expect(speech.listQueuedUtterances()).toEqual([]);
});

test('speech stops when another screen covers the question', async () => {
  const { speech } = await listenToQuestion(38);
  await pressGuardedButton('Show answer');

  await pressButton('Add the answer');

  expect(speech.listQueuedUtterances()).toEqual([]);
});

test('speech stops when the app moves to the background', async () => {
  const { appState, speech } = await listenToQuestion(7);

  await act(async () => appState.setStatus('background'));

  expect(speech.listQueuedUtterances()).toEqual([]);
});

test('a speech failure names its likely cause', async () => {
  const { speech } = await listenToQuestion(7);

  await act(async () => speech.failUtterances());

  expect(screen.getByText(/English voice/)).toBeOnTheScreen();
});
