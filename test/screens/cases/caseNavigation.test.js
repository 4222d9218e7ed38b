import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCase, buildNote } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const records = { cases: [buildCase()], notes: [buildNote()] };

test.each([
  ['a case card', '/cases', /^Green card/],
  ['See all', '/cases/case-1', /^See all.*Notes/],
])('a double tap on %s opens one screen', async (controlName, url, name) => {
  await renderApp({ url, records });
  const button = screen.getByRole('button', { name });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressButton('Back');

  expect(screen).toHavePathname(url);
});
