import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import times from 'lodash/times.js';
import { buildCase, buildChecklistItem, buildDocument } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { createPhotos } from '../../support/scans.js';
import { enterText, pressButton, pressControl } from '../../support/userActions.js';

const ITEM_URL = '/cases/case-1/checklist/item-1';

async function openItemForm(documentCount) {
  const documents = times(documentCount, (index) =>
    buildDocument({
      id: `document-${index}`,
      name: `Letter ${index}`,
      filePath: `documents/${index}.pdf`,
    }),
  );
  const services = await renderApp({
    records: { cases: [buildCase()], checklistItems: [buildChecklistItem()], documents },
  });
  await act(async () => router.push(ITEM_URL));
  await pressButton('Document');
  return services;
}

test('the picker shows many documents in batches of 20', async () => {
  await openItemForm(50);

  await pressButton('Show more');

  expect(screen.getAllByText(/^Letter \d+$/)).toHaveLength(40);
});

test('a search links a document beyond the first batch', async () => {
  await openItemForm(50);

  await enterText('Search documents', 'letter 49');
  await pressButton(/Letter 49/);

  expect(screen.getByRole('button', { name: 'Open Letter 49' })).toBeOnTheScreen();
});

test('a linked document opens from the form', async () => {
  await openItemForm(1);
  await pressButton(/Letter 0/);

  await pressButton('Open Letter 0');

  expect(screen).toHavePathname('/documents/document-0');
});

test('a link can be removed', async () => {
  await openItemForm(1);
  await pressButton(/Letter 0/);

  await pressButton('Remove link');

  expect(screen.getByText('Choose a document')).toBeOnTheScreen();
});

test('a notice scanned for a checklist item returns to that item, linked', async () => {
  const { pickers } = await openItemForm(0);
  pickers.queueSelection(createPhotos(1));
  await pressButton(/Scan or import/);
  await pressButton('Scan');
  await pressButton('Continue');
  await pressControl('radio', 'Receipt notice');

  await pressButton('Save');

  expect(screen).toHavePathname(ITEM_URL);
  expect(screen.getByRole('button', { name: 'Open Receipt notice' })).toBeOnTheScreen();
});
