import { act, fireEvent, screen } from '@testing-library/react-native';
import { readStoredItemTexts, renderChecklist } from '../../support/checklists.js';
import { enterText, pressButton } from '../../support/userActions.js';

const OVERLONG_TEXT = 'x'.repeat(201);

function getInput() {
  return screen.getByLabelText('New item');
}

test('Return adds one item after another', async () => {
  const services = await renderChecklist();

  for (const text of ['Passport', 'Lease']) {
    await enterText('New item', text);
    await act(async () => fireEvent(getInput(), 'submitEditing'));
  }

  expect(readStoredItemTexts(services)).toEqual(['Passport', 'Lease']);
  expect(getInput()).toHaveDisplayValue('');
});

test('the input keeps pasted line breaks, and keeps the focus on Return', async () => {
  await renderChecklist();

  expect(getInput().props).toMatchObject({ multiline: true, submitBehavior: 'submit' });
});

test('a double tap adds the item once', async () => {
  const services = await renderChecklist();
  await enterText('New item', 'Passport');
  const button = screen.getByRole('button', { name: 'Add item' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(readStoredItemTexts(services)).toEqual(['Passport']);
});

test('blank text adds nothing', async () => {
  const services = await renderChecklist();

  await enterText('New item', '   ');
  await pressButton('Add item');

  expect(readStoredItemTexts(services)).toEqual([]);
});

test('a pasted list becomes one item per line', async () => {
  const services = await renderChecklist();

  await enterText('New item', '1. I-94\r\n\r\n• 2 passport photos\r\n☐ 1099 forms');

  expect(readStoredItemTexts(services)).toEqual(['I-94', '2 passport photos', '1099 forms']);
});

test('Undo removes only the pasted items', async () => {
  const services = await renderChecklist(['Passport']);
  await enterText('New item', 'Passport\nLease');

  await pressButton('Undo');

  expect(readStoredItemTexts(services)).toEqual(['Passport']);
});

test('a pasted line above the limit stays in the input, with the limit named', async () => {
  await renderChecklist();

  await enterText('New item', `Passport\n${OVERLONG_TEXT}\nLease`);

  expect(getInput()).toHaveDisplayValue(OVERLONG_TEXT);
  expect(screen.getByText(/limit is 200 characters/)).toBeOnTheScreen();
});

test('a line above the limit does not block the other pasted lines', async () => {
  const services = await renderChecklist();

  await enterText('New item', `Passport\n${OVERLONG_TEXT}\nLease`);

  expect(readStoredItemTexts(services)).toEqual(['Passport', 'Lease']);
});

test('a line is not added while it is being shortened', async () => {
  const services = await renderChecklist();
  await enterText('New item', `${OVERLONG_TEXT}\n${OVERLONG_TEXT}`);

  await enterText('New item', `${OVERLONG_TEXT.slice(1)}\n${OVERLONG_TEXT}`);

  expect(readStoredItemTexts(services)).toEqual([]);
});

test('a failed write shows an error and returns the lines to the input', async () => {
  const services = await renderChecklist();
  services.keyValueStorage.setDiskFull(true);

  await enterText('New item', 'Passport\nLease');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not save/);
  expect(getInput().props.value).toBe('Passport\nLease');
});

test('leaving with text that was not added asks first', async () => {
  await renderChecklist();
  await enterText('New item', 'Passport');

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
