import { screen } from '@testing-library/react-native';
import { buildCase, buildMilestone } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { enterText, pickDateOrTime, pressButton } from '../../support/userActions.js';

async function calculateI751Window(cases = [buildCase({ formType: 'I-751' })], milestones = []) {
  const services = await renderApp({ url: '/calculator', records: { cases, milestones } });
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

test('a case added from the result starts with the form of the rule', async () => {
  await calculateI751Window([]);

  await pressButton('Add case');

  expect(screen.getByLabelText('Form')).toHaveDisplayValue('I-751');
});

test('the estimate is saved to a case that was added from the result', async () => {
  await calculateI751Window([buildCase()]);
  await pressButton('Add case');
  await enterText('Title', 'Removing conditions');
  await pressButton('Save');

  await pressButton('Save to case');

  expect(screen.getByText('Removing conditions')).toBeOnTheScreen();
  expect(screen.getByText('Step · Apr 1, 2027')).toBeOnTheScreen();
});

test('the result names the estimate that saving replaces', async () => {
  const estimate = buildMilestone({ name: 'Last day for I-751 (estimate)', date: '2027-05-29' });

  await calculateI751Window([buildCase({ formType: 'I-751' })], [estimate]);

  expect(screen.getByText('This replaces your earlier estimate, May 29, 2027.')).toBeOnTheScreen();
});

test('an unknown rule shows the missing-route screen', async () => {
  await renderApp({ url: '/calculator/rfe' });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
