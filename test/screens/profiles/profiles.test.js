import { screen } from '@testing-library/react-native';
import { buildCase, buildProfile } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { enterText, pickDateOrTime, pressButton } from '../../support/userActions.js';

test('the list masks the A-number and date of birth of a new profile', async () => {
  await renderApp({ url: '/profiles' });
  await pressButton('Add person');
  await enterText('Name', 'Ana Silva');
  await enterText('A-number', 'A# 12345678');
  await pickDateOrTime('Date of birth', '1952-03-04');

  await pressButton('Save');

  expect(screen.getByText('Me · Born 1952 · A******678')).toBeOnTheScreen();
});

test('a seven-digit A-number says to add zeros', async () => {
  await renderApp({ url: '/profiles/new' });

  await enterText('A-number', 'A1234567');

  expect(screen.getByRole('alert')).toHaveTextContent(/add two zeros in front/);
});

test("Profile detail lists only that profile's cases", async () => {
  const cases = [
    buildCase({ profileId: 'profile-1' }),
    buildCase({ id: 'case-2', title: 'Work permit' }),
  ];

  await renderApp({ url: '/profiles/profile-1', records: { profiles: [buildProfile()], cases } });

  expect(screen.getByText('Green card')).toBeOnTheScreen();
  expect(screen.queryByText('Work permit')).toBeNull();
});
