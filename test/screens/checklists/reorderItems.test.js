import { act, fireEvent, screen } from '@testing-library/react-native';
import { readStoredItemTexts, renderChecklist } from '../../support/checklists.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const TEXTS = ['Passport', 'Lease', 'Photos'];

function listVisibleTexts() {
  return screen.getAllByText(/^(Passport|Lease|Photos)$/).map(({ props }) => props.children);
}

async function performAccessibilityAction(text, actionName) {
  const button = screen.getByRole('button', { name: `Edit ${text}` });
  await act(async () => fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } }));
}

// The gesture runs on the UI thread, so this sends the event with which the list reports a drop.
async function dropRow({ from, to }) {
  await act(async () => {
    fireEvent(screen.getByText(listVisibleTexts()[from]), 'reorder', { from, to });
  });
}

test('dropping a row stores the new order', async () => {
  const services = await renderChecklist(TEXTS);

  await dropRow({ from: 0, to: 2 });

  expect(readStoredItemTexts(services)).toEqual(['Lease', 'Photos', 'Passport']);
});

test('a dropped row has its new index before the write ends', async () => {
  const services = await renderChecklist(TEXTS);
  jest.spyOn(services.keyValueStorage, 'multiSet').mockReturnValue(new Promise(() => undefined));

  await dropRow({ from: 2, to: 0 });

  expect(listVisibleTexts()).toEqual(['Photos', 'Passport', 'Lease']);
});

test('a dropped row returns to its index when the write fails', async () => {
  const services = await renderChecklist(TEXTS);
  services.keyValueStorage.setDiskFull(true);

  await dropRow({ from: 2, to: 0 });

  expect(screen.getByRole('alert')).toHaveTextContent(/could not save/);
  expect(listVisibleTexts()).toEqual(TEXTS);
});

test('a screen reader can move an item up', async () => {
  await renderChecklist(TEXTS);

  await performAccessibilityAction('Lease', 'Move up');

  expect(listVisibleTexts()).toEqual(['Lease', 'Passport', 'Photos']);
});

test('each accessibility action is named by its title, which iOS speaks', async () => {
  await renderChecklist(TEXTS);

  const { accessibilityActions } = screen.getByRole('button', { name: 'Edit Lease' }).props;

  expect(accessibilityActions.map(({ name }) => name)).toEqual([
    'Edit item',
    'Move up',
    'Move down',
    'Delete item',
  ]);
});

test('the menu moves an item down', async () => {
  await renderChecklist(TEXTS);

  await pressButton('Options for Lease');
  await pressButton('Move down');

  expect(listVisibleTexts()).toEqual(['Passport', 'Photos', 'Lease']);
});

test('the first item has no Move up action', async () => {
  await renderChecklist(TEXTS);

  await pressButton('Options for Passport');

  expect(screen.queryByRole('button', { name: 'Move up' })).toBeNull();
});

test('a move passes over hidden items', async () => {
  await renderChecklist(['Passport', { text: 'Lease', done: true }, 'Photos']);
  await pressControl('checkbox', 'Hide done');

  await performAccessibilityAction('Passport', 'Move down');

  expect(listVisibleTexts()).toEqual(['Photos', 'Passport']);
});
