import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildReminder,
} from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { pressButton, setSwitch } from '../../support/userActions.js';

const records = {
  cases: [buildCase()],
  documents: [
    buildDocument(),
    buildDocument({ id: 'document-2', filePath: 'documents/file-2.pdf' }),
  ],
  reminders: [buildReminder()],
};

test('acceptance check 9: deleting a case removes its files and cancels its notification', async () => {
  const services = createFakeServices();
  services.notifications.setPermission('granted');
  await renderApp({ url: '/cases/case-1', records, services });
  expect(services.notifications.listScheduled()).toHaveLength(1);

  await pressButton('Delete case');
  await pressButton('Delete');

  expect(await services.files.listPaths()).toEqual([]);
  expect(services.notifications.listScheduled()).toEqual([]);
});

test('the confirmation counts what will be deleted', async () => {
  await renderApp({ url: '/cases/case-1', records });

  await pressButton('Delete case');

  expect(screen.getByText(/2 documents, 1 reminder/)).toBeOnTheScreen();
});

test('Case detail closes when its case is deleted', async () => {
  await renderApp({ url: '/cases/case-1', records });

  await pressButton('Delete case');
  await pressButton('Delete');

  expect(screen).toHavePathname('/');
});

test('a screen reader can delete a case from the list without a swipe', async () => {
  await renderApp({ url: '/cases', records });
  const card = screen.getByRole('button', { name: /Green card/ });

  await act(async () =>
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
  await pressButton('Delete');

  expect(screen.getByText('No cases yet')).toBeOnTheScreen();
});

test('the confirmation offers nothing to keep when no other case links to a document', async () => {
  await renderApp({ url: '/cases/case-1', records });

  await pressButton('Delete case');

  expect(screen.queryByText(/^Keep th/)).toBeNull();
});

describe('when another case links to a document', () => {
  async function openConfirmation() {
    const services = await renderApp({
      url: '/cases/case-1',
      records: {
        ...records,
        cases: [buildCase(), buildCase({ id: 'case-2', title: 'Work permit' })],
        checklistItems: [buildChecklistItem({ caseId: 'case-2', documentId: 'document-1' })],
      },
    });
    await pressButton('Delete case');
    return services;
  }

  test('the confirmation names the document and that case', async () => {
    await openConfirmation();

    expect(screen.getByText('Receipt notice')).toBeOnTheScreen();
    expect(screen.getByText('Also used by Work permit')).toBeOnTheScreen();
  });

  test('the document is kept by default', async () => {
    const services = await openConfirmation();

    await pressButton('Delete');

    expect(readStoredRecords(services, 'documents')).toMatchObject([{ id: 'document-1' }]);
  });

  test('declining to keep the document deletes it', async () => {
    const services = await openConfirmation();

    await setSwitch('Keep this document', false);
    await pressButton('Delete');

    expect(readStoredRecords(services, 'documents')).toEqual([]);
  });
});
