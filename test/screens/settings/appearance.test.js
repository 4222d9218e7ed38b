import { screen } from '@testing-library/react-native';
import { COLOR_SCHEMES } from '../../../lib/design/colorSchemes.js';
import { renderApp } from '../../support/renderApp.js';
import { pressControl } from '../../support/userActions.js';

test('choosing the dark theme recolors the text', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLOR_SCHEMES.dark.foreground.default,
  });
});
