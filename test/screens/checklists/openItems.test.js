import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import times from 'lodash/times.js';
import { buildChecklist } from '../../support/checklists.js';
import { buildCase } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

function renderItems(url, entries, caseFields) {
  return renderApp({
    url,
    records: { cases: [buildCase(caseFields)], checklistItems: buildChecklist(entries) },
  });
}

describe.each(['/', '/checklists', '/cases/case-1'])('on %s', (url) => {
  test('only open items are listed', async () => {
    await renderItems(url, [{ text: 'Passport', done: true }, 'Lease']);

    expect(screen.queryByText('Passport')).toBeNull();
    expect(screen.getByText('Lease')).toBeOnTheScreen();
  });

  test('a toggled item stays listed, so that a second tap can reopen it', async () => {
    await renderItems(url, ['Passport']);

    await pressControl('checkbox', 'Passport');

    expect(screen.getByRole('checkbox', { name: 'Passport' })).toBeChecked();
  });
});

test.each(['/', '/checklists'])('%s masks item texts and case titles', async (url) => {
  await renderItems(url, ['Copy of EAC1234567890'], { title: 'Case IOE0987654321' });

  expect(screen.getByRole('checkbox', { name: 'Copy of EAC******7890' })).toBeOnTheScreen();
  expect(screen.queryByText(/EAC1234567890|IOE0987654321/)).toBeNull();
});

test('a toggled item is gone from Home after another screen was opened', async () => {
  await renderItems('/', ['Passport']);
  await pressControl('checkbox', 'Passport');

  await act(async () => router.push('/cases/case-1'));
  await pressButton('Back');

  expect(screen.getByText('No checklist items are open.')).toBeOnTheScreen();
});

test('See all reaches the items that Home leaves out', async () => {
  await renderItems(
    '/',
    times(7, (index) => `Item ${index + 1}`),
  );
  expect(screen.queryByText('Item 7')).toBeNull();

  await pressButton('See all: Open checklist items');

  expect(screen.getByRole('checkbox', { name: 'Item 7' })).toBeOnTheScreen();
});

test('the text of a row opens its item', async () => {
  await renderItems('/', ['Passport']);

  await pressButton(/^Edit Passport/);

  expect(screen).toHavePathname('/cases/case-1/checklist/item-1');
});

test('a sample item has a badge', async () => {
  await renderItems('/checklists', [{ text: 'Passport', isSample: true }], { isSample: true });

  expect(screen.getByText('Sample')).toBeOnTheScreen();
});

test('the empty list leads to the cases', async () => {
  await renderItems('/checklists', []);

  await pressButton('Go to Cases');

  expect(screen).toHavePathname('/cases');
});
