import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../../support/civicsActions.js';
import { buildCivicsSettings } from '../../support/civicsRecords.js';
import { renderApp } from '../../support/renderApp.js';
import { enterText, pressButton, pressControl } from '../../support/userActions.js';

const REPRESENTATIVE_QUESTION_ID = 29;
const PRESIDENT_QUESTION_ID = 38;
const CAPITAL_QUESTION_ID = 62;

async function revealAnswer(questionId) {
  const services = await renderApp({ url: `/civics/study/${questionId}` });
  await pressGuardedButton('Show answer');
  return services;
}

test('a question about an office holder links to the official updates page', async () => {
  const { links } = await revealAnswer(PRESIDENT_QUESTION_ID);

  await pressButton('Look it up on uscis.gov');

  expect(links.openedUrls).toEqual([expect.stringContaining('check-for-test-updates')]);
});

test('a typed official becomes the answer on the card', async () => {
  await revealAnswer(PRESIDENT_QUESTION_ID);

  await pressButton('Add the answer');
  await enterText('President', ' Ana Silva ');
  await pressButton('Save');

  expect(screen.getByText('Ana Silva')).toBeOnTheScreen();
});

test('choosing a state puts its capital on the card', async () => {
  await revealAnswer(CAPITAL_QUESTION_ID);

  await pressButton('Choose your state');
  await pressButton('State or territory');
  await pressControl('radio', 'Oregon');
  await pressButton('Save');

  expect(screen.getByText('Salem')).toBeOnTheScreen();
});

test('a name over the limit shows the limit', async () => {
  await renderApp({ url: '/civics/officials' });

  await enterText('President', 'x'.repeat(81));

  expect(screen.getByText(/limit is 80 characters/)).toBeOnTheScreen();
});

test('the parentheses in the answer for a territory are explained', async () => {
  await renderApp({
    url: `/civics/study/${REPRESENTATIVE_QUESTION_ID}`,
    records: { civicsSettings: [buildCivicsSettings({ jurisdictionCode: 'GU' })] },
    isPremium: true,
  });

  await pressGuardedButton('Show answer');

  expect(screen.getByText(/words in \(parentheses\)/)).toBeOnTheScreen();
});
