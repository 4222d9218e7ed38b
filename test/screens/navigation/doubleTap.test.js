import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCase } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

async function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

beforeEach(() => renderApp({ url: '/cases/case-1', records: { cases: [buildCase()] } }));

test('a double tap opens one screen', async () => {
  await pressButtonTwice('Edit case');

  await pressButton('Back');

  expect(screen).toHavePathname('/cases/case-1');
});

test('a double tap on Back closes one screen', async () => {
  await pressButton('Edit case');

  await pressButtonTwice('Back');

  expect(screen).toHavePathname('/cases/case-1');
});
