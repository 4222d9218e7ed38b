import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { buildCase, buildDocument, buildReminder } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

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
