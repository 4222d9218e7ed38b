import { screen } from '@testing-library/react-native';
import { buildCase, buildProfile } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const TITLE = 'Ana 3/4/1952 eac 123-456-7890';
const MASKED_TITLE = 'Ana 1952 EAC******7890';
const records = {
  profiles: [buildProfile({ name: 'Ana A123456789', dob: '1952-03-04' })],
  cases: [buildCase({ title: TITLE, referenceNumber: '27AF5501' })],
};

test('the Cases tab masks a title', async () => {
  await renderApp({ url: '/cases', records });

  expect(screen.getByText(MASKED_TITLE)).toBeOnTheScreen();
});

test('the Cases tab masks a reference number', async () => {
  await renderApp({ url: '/cases', records });

  expect(screen.getByText('****5501')).toBeOnTheScreen();
});

test('the Profiles tab masks a name', async () => {
  await renderApp({ url: '/profiles', records });

  expect(screen.getByText('Ana A******789')).toBeOnTheScreen();
});

test('the case field masks the titles that it offers', async () => {
  await renderApp({ url: '/reminders/new', records });

  await pressButton('Case');

  expect(screen.getByText(MASKED_TITLE)).toBeOnTheScreen();
});

test('the profile field masks the names that it offers', async () => {
  await renderApp({ url: '/cases/new', records });

  await pressButton('Person');

  expect(screen.getByText('Ana A******789')).toBeOnTheScreen();
});

test('Case detail shows its title as it was typed', async () => {
  await renderApp({ url: '/cases/case-1', records });

  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
});
