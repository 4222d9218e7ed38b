import { fireEvent, screen } from 'expo-router/testing-library';
import { SPACE, TAB_BAR_HEIGHT } from '../../../lib/design/metrics.js';
import { buildCase, buildNote } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const FOOTER_HEIGHT = 150;

async function showToastAboveFooter() {
  const records = { cases: [buildCase()], notes: [buildNote()] };
  await renderApp({ url: '/cases/case-1/notes', records });
  // The event reaches the nearest `onLayout` handler, which is the footer's.
  fireEvent(screen.getByRole('button', { name: 'Add note' }), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  await pressButton(/^Options for/);
  await pressButton('Delete note');
}

test('a toast is positioned above a tall footer', async () => {
  await showToastAboveFooter();

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: FOOTER_HEIGHT + SPACE.md });
});

test('a toast moves down to the tab bar when the screen with the footer closes', async () => {
  await showToastAboveFooter();

  await pressButton('Back');

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: TAB_BAR_HEIGHT + SPACE.md });
});
