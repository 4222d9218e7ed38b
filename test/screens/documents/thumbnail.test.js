import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildCase } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { buildScan } from '../../support/scans.js';

test('a thumbnail fits the whole page into its frame', async () => {
  const records = { cases: [buildCase()], documents: [buildScan(1)] };

  await renderApp({ url: '/documents', records });

  expect(screen.UNSAFE_getByType(Image).props.contentFit).toBe('contain');
});
