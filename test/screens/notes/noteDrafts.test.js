import { act, screen } from '@testing-library/react-native';
import { AUTOSAVE_DELAY_MS } from '../../../hooks/notes/useAutosave.js';
import { buildCase, buildNote } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pressButton } from '../../support/userActions.js';

const url = '/cases/case-1/notes';
const records = { cases: [buildCase()], notes: [buildNote({ text: 'Saved text' })] };

async function startTyping({ buttonName = 'Add note', text = 'The officer said' } = {}) {
  const services = await renderApp({ url, records });
  await pressButton(buttonName);
  await enterText('Note', text);
  return services;
}

function waitForAutosave() {
  return act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS));
}

test('a half-written note survives leaving the screen at once', async () => {
  await startTyping();

  await pressButton('Back');
  await pressButton(/Unfinished note/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('The officer said');
});

test('a half-written note survives the end of the process', async () => {
  const services = await startTyping();
  await waitForAutosave();

  screen.unmount();
  await launchApp(services, `${url}/new`);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('The officer said');
});

test('the draft is written as soon as the app leaves the foreground', async () => {
  const services = await startTyping();

  await act(async () => services.appState.setStatus('background'));

  expect(readStoredRecords(services, 'drafts')).toMatchObject([{ text: 'The officer said' }]);
});

test('text above the length limit survives leaving the screen', async () => {
  const text = 'x'.repeat(10_001);
  await startTyping({ text });

  await pressButton('Back');
  await pressButton('Add note');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(text);
});

test('no draft remains after Save', async () => {
  const services = await startTyping();
  await waitForAutosave();
  await enterText('Note', 'The officer said to wait');

  await pressButton('Save');
  await waitForAutosave();

  expect(readStoredRecords(services, 'drafts')).toEqual([]);
});

test('a note with an unsaved edit keeps its saved text and is marked', async () => {
  await startTyping({ buttonName: /Saved text/ });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Saved text/ })).toHaveTextContent(/Unsaved changes/);
});

test('discarding the draft of an edit restores the saved text', async () => {
  const services = await startTyping({ buttonName: /Saved text/ });
  await pressButton('Back');
  await pressButton(/Saved text/);

  await pressButton('Discard draft');
  await pressButton('Discard');
  await waitForAutosave();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Saved text');
  expect(readStoredRecords(services, 'drafts')).toEqual([]);
});

test('leaving asks first when the draft cannot be stored', async () => {
  const services = await startTyping();
  services.keyValueStorage.setDiskFull(true);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('The officer said');
});

test('the user can leave although the draft cannot be stored', async () => {
  const services = await startTyping();
  services.keyValueStorage.setDiskFull(true);

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen).toHavePathname(url);
});
