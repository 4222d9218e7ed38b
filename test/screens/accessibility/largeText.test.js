import { screen } from 'expo-router/testing-library';
import { renderApp } from '../../support/renderApp.js';

test('the label of a field scales to 200%', async () => {
  await renderApp({ url: '/cases/new' });

  expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('an input scales to 200%', async () => {
  await renderApp({ url: '/cases/new' });

  expect(screen.getByLabelText('Title')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a footer button scales only to 140%', async () => {
  await renderApp({ url: '/cases/new' });

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
