import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCase, buildNote } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pickDateOrTime, pressButton, pressControl } from '../../support/userActions.js';

const url = '/cases/case-1/notes';
const records = {
  cases: [buildCase({ notes: 'Summary text' })],
  notes: [
    buildNote({ text: 'Older text', date: '2026-12-01', type: 'call' }),
    buildNote({ id: 'note-2', text: 'Newer text', date: '2027-01-05' }),
  ],
};

function listShownTexts() {
  return screen.getAllByText(/ text$/).map((element) => element.props.children);
}

test('a new note is saved with its type, an earlier date and its pin', async () => {
  const services = await renderApp({ url, records: { cases: [buildCase()] } });
  await pressButton('Add note');

  await enterText('Note', ' Spoke to an officer ');
  await pressControl('radio', 'Phone call');
  await pickDateOrTime('Date', '2026-12-24');
  await act(async () => fireEvent(screen.getByLabelText('Pin to top'), 'valueChange', true));
  await pressButton('Save');

  expect(readStoredRecords(services, 'notes')).toMatchObject([
    { text: 'Spoke to an officer', type: 'call', date: '2026-12-24', isPinned: true },
  ]);
});

test('the case notes show first, then the latest note', async () => {
  await renderApp({ url, records });

  expect(listShownTexts()).toEqual(['Summary text', 'Newer text', 'Older text']);
});

test('a note pinned from the list moves above the other notes', async () => {
  await renderApp({ url, records });

  await pressButton('Options for the note of Dec 1, 2026');
  await pressButton('Pin to top');

  expect(listShownTexts()).toEqual(['Summary text', 'Older text', 'Newer text']);
});

test('the list shows an edit after Save', async () => {
  await renderApp({ url, records });
  await pressButton(/Older text/);

  await enterText('Note', 'Edited text');
  await pressButton('Save');

  expect(listShownTexts()).toEqual(['Summary text', 'Newer text', 'Edited text']);
});

test('the list filters by type', async () => {
  await renderApp({ url, records });

  await pressControl('radio', 'Phone call');

  expect(listShownTexts()).toEqual(['Summary text', 'Older text']);
});

test('deleting a note during an edit returns to the list without it', async () => {
  await renderApp({ url, records });
  await pressButton(/Older text/);
  await enterText('Note', 'Edited text');

  await pressButton('Delete note');

  expect(listShownTexts()).toEqual(['Summary text', 'Newer text']);
});

test('Undo restores a deleted note', async () => {
  await renderApp({ url, records });
  await pressButton('Options for the note of Dec 1, 2026');
  await pressButton('Delete note');

  await pressButton('Undo');

  expect(screen.getByText('Older text')).toBeOnTheScreen();
});

test('the notes of a case show an identifier as it was typed', async () => {
  await renderApp({ url, records: { ...records, notes: [buildNote({ text: 'A123456789' })] } });

  expect(screen.getByText('A123456789')).toBeOnTheScreen();
});

test('a note above the length limit is refused with that limit', async () => {
  await renderApp({ url: `${url}/new`, records });

  await enterText('Note', 'x'.repeat(10_001));

  expect(screen.getByRole('alert')).toHaveTextContent(/10,000 characters/);
});
