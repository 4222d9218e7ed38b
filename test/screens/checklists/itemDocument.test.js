import { screen } from '@testing-library/react-native';
import { renderChecklist } from '../../support/checklists.js';
import { createPdfBytes } from '../../support/fileContents.js';
import { buildDocument } from '../../support/records.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pressButton } from '../../support/userActions.js';

async function openItemForm(itemFields) {
  const services = await renderChecklist([{ text: 'Lease', ...itemFields }], {
    documents: [buildDocument()],
  });
  await pressButton('Edit Lease');
  return services;
}

async function importDocument(services) {
  services.pickers.queueSelection([{ name: 'scan.pdf', bytes: await createPdfBytes() }]);
  await pressButton('Document');
  await pressButton(/^Scan or import/);
  await pressButton('File');
  await enterText('Name', 'Signed lease');
  await pressButton('Save');
}

test('linking an existing document leaves the item open', async () => {
  const services = await openItemForm();

  await pressButton('Document');
  await pressButton(/Receipt notice/);
  await pressButton('Save');

  expect(readStoredRecords(services, 'checklistItems')).toMatchObject([
    { documentId: 'document-1', done: false },
  ]);
});

test('removing the link keeps the document', async () => {
  const services = await openItemForm({ documentId: 'document-1' });

  await pressButton('Remove link');
  await pressButton('Save');

  expect(readStoredRecords(services, 'checklistItems')).toMatchObject([{ documentId: null }]);
  expect(readStoredRecords(services, 'documents')).toHaveLength(1);
});

test('an imported document completes the item without another Save', async () => {
  await importDocument(await openItemForm());

  await pressButton('Back');

  expect(screen.getByRole('checkbox', { name: 'Lease' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Open document: Signed lease' })).toBeOnTheScreen();
});

test('saving earlier edits after an import keeps the link and the completion', async () => {
  const services = await openItemForm();
  await enterText('Item', 'Current lease');
  await importDocument(services);

  await pressButton('Save');

  const importedDocument = readStoredRecords(services, 'documents').at(-1);
  expect(readStoredRecords(services, 'checklistItems')).toMatchObject([
    { text: 'Current lease', documentId: importedDocument.id, done: true },
  ]);
});
