import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pressButton } from '../../support/userActions.js';

test('a double tap on Save stores one record', async () => {
  const services = await renderApp({ url: '/profiles/new' });
  await enterText('Name', 'Ana Silva');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(readStoredRecords(services, 'profiles')).toHaveLength(1);
});

test('a successful retry clears the error of the failed save', async () => {
  const { keyValueStorage } = await renderApp({ url: '/profiles/new' });
  await enterText('Name', 'Ana Silva');
  keyValueStorage.setDiskFull(true);
  await pressButton('Save');
  keyValueStorage.setDiskFull(false);

  await pressButton('Save');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('closing a sheet with unsaved edits asks first', async () => {
  await renderApp({ url: '/cases/new' });
  await pressButton('Person');
  await pressButton('Add person');
  await enterText('Name', 'Ana Silva');

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
