import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import noop from 'lodash/noop.js';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { buildCase, buildDocument } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

function ThrowingPdfView() {
  throw new Error('The native view is not registered');
}

async function openThrowingScreen() {
  const services = { ...createFakeServices(), PdfView: ThrowingPdfView };
  await renderApp({ services, records: { cases: [buildCase()], documents: [buildDocument()] } });
  await act(async () => router.navigate('/documents/document-1'));
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
});

test('a render error shows the error screen', async () => {
  await openThrowingScreen();

  expect(screen.getByRole('heading')).toHaveTextContent('This screen did not open');
});

test('Try again leaves the failing screen for Home', async () => {
  await openThrowingScreen();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
