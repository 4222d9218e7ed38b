import { screen } from '@testing-library/react-native';
import { buildCase } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pickDateOrTime, pressButton } from '../../support/userActions.js';

async function calculateI751Window(cases = [buildCase({ formType: 'I-751' })]) {
  const services = await renderApp({ url: '/calculator', records: { cases } });
  await pressButton(/Remove conditions/);
  await pickDateOrTime('“Card Expires” date', '2027-06-30');
  return services;
}

test('the result shows its arithmetic', async () => {
  await calculateI751Window();

  expect(screen.getByText('Jun 30, 2027 − 90 days = Apr 1, 2027')).toBeOnTheScreen();
});

test('the result is called an estimate and no statement of eligibility', async () => {
  await calculateI751Window();

  expect(screen.getByText(/an estimate, not a statement of eligibility/)).toBeOnTheScreen();
});

test('the official page opens in the browser', async () => {
  const { links } = await calculateI751Window();

  await pressButton('Open the official page');

  expect(links.openedUrls).toEqual([
    'https://www.uscis.gov/forms/when-to-file-your-petition-to-remove-conditions',
  ]);
});

test('saving puts both dates on the timeline of the case for that form', async () => {
  await calculateI751Window();

  await pressButton('Save to case');

  expect(screen.getByText('Step · Apr 1, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Deadline · Jun 29, 2027')).toBeOnTheScreen();
});

test('saving asks for a case when none has that form', async () => {
  await calculateI751Window([buildCase()]);

  await pressButton('Save to case');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a case.');
});

test('an unknown rule shows the missing-route screen', async () => {
  await renderApp({ url: '/calculator/rfe' });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
