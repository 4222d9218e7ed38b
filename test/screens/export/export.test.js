import { screen, waitFor } from '@testing-library/react-native';
import { buildCase, buildDocument, buildNote, buildProfile } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl, setSwitch } from '../../support/userActions.js';

const RECORDS = {
  cases: [buildCase({ receiptNumber: 'ABC1234567890' })],
  profiles: [buildProfile({ aNumber: 'A208765432' })],
  notes: [buildNote()],
};
const SAMPLE_CASE = buildCase({ id: 'case-2', title: 'Work permit', isSample: true });

function renderExport(options) {
  return renderApp({ url: '/export', records: RECORDS, isPremium: true, ...options });
}

async function waitForSharedFile({ sharing }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

test('Case detail opens a masked preview of that case', async () => {
  await renderExport({ url: '/cases/case-1' });

  await pressButton('Export summary');

  expect(screen.getByText('Case summary')).toBeOnTheScreen();
  expect(screen.getByText('ABC******7890')).toBeOnTheScreen();
});

test('Profile detail opens a masked preview of that profile', async () => {
  await renderExport({ url: '/profiles/profile-1' });

  await pressButton('Export summary');

  expect(screen.getByText('Profile summary')).toBeOnTheScreen();
  expect(screen.getByText('A******432')).toBeOnTheScreen();
});

test('choosing another subject changes the preview', async () => {
  await renderExport();

  await pressButton('Case or person');
  await pressControl('radio', /Ana Silva/);

  expect(screen.getByRole('heading', { name: 'Ana Silva' })).toBeOnTheScreen();
});

test('turning masking off shows the full receipt number', async () => {
  await renderExport();

  await setSwitch('Mask private details', false);

  expect(screen.getByText('ABC1234567890')).toBeOnTheScreen();
});

test('notes are in the preview only after their section is turned on', async () => {
  await renderExport();
  expect(screen.queryByText('Called the contact center')).toBeNull();

  await setSwitch('Notes', true);

  expect(screen.getByText('Called the contact center')).toBeOnTheScreen();
});

test('attaching documents is offered only without masking', async () => {
  await renderExport({ records: { ...RECORDS, documents: [buildDocument()] } });
  expect(screen.queryByRole('switch', { name: 'Attach documents' })).toBeNull();

  await setSwitch('Mask private details', false);

  expect(screen.getByRole('switch', { name: 'Attach documents' })).toBeOnTheScreen();
});

test('Share PDF sends a named PDF to the share sheet', async () => {
  const services = await renderExport();

  await pressButton('Share PDF');

  expect(await waitForSharedFile(services)).toMatchObject({
    fileName: 'Case summary - Green card.pdf',
    mimeType: 'application/pdf',
  });
});

test('a dialog covers the options while the PDF is printed', async () => {
  const { printing } = await renderExport();
  printing.printHtml = () => new Promise(() => undefined);

  await pressButton('Share PDF');

  expect(screen.getByText('Preparing the document')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Mask private details' })).toBeNull();
});

test('a failure to print is shown', async () => {
  const { printing } = await renderExport();
  printing.printHtml = () => Promise.reject(new Error('The web view failed'));

  await pressButton('Share PDF');

  expect(screen.getByText(/could not make the PDF/)).toBeOnTheScreen();
});

test('the button is usable again when the share sheet never settles', async () => {
  const { sharing } = await renderExport();
  sharing.shareFile = () => new Promise(() => undefined);

  await pressButton('Share PDF');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled(), {
    timeout: 3000,
  });
});

test('on the free tier, sharing opens the Purchase screen and prints nothing', async () => {
  const { printing } = await renderExport({ isPremium: false });

  await pressButton('Share PDF with premium');

  expect(screen.getByRole('heading', { name: 'Casefold Premium' })).toBeOnTheScreen();
  expect(printing.printedDocuments).toEqual([]);
});

test('the chosen sections survive a purchase', async () => {
  const services = await renderExport({ isPremium: false });
  await setSwitch('Notes', true);
  await pressButton('Share PDF with premium');
  await pressButton('Buy premium');
  await pressButton('Back');

  await pressButton('Share PDF');

  await waitForSharedFile(services);
  expect(services.printing.printedDocuments[0]).toContain('Called the contact center');
});

test('a link to a sample case selects nothing and says why', async () => {
  await renderExport({
    url: '/export?caseId=case-2',
    records: { cases: [buildCase(), SAMPLE_CASE] },
  });

  expect(screen.getByText('Sample data is never exported.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('with only sample data there is nothing to export', async () => {
  await renderExport({ records: { cases: [SAMPLE_CASE] } });

  expect(screen.getByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
});
