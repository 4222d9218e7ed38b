import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCase } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pickDateOrTime, pressButton, pressControl } from '../../support/userActions.js';

test('acceptance check 2: a pasted receipt number is normalized and validated', async () => {
  await renderApp({ url: '/cases/new' });

  await enterText('Receipt number', 'eac 123-456-7890');

  expect(screen.getByLabelText('Receipt number')).toHaveDisplayValue('EAC1234567890');
  expect(screen.getByText('The format is correct.')).toBeOnTheScreen();
});

test('acceptance check 3: a malformed receipt number shows an error and disables Save', async () => {
  await renderApp({ url: '/cases/new' });

  await enterText('Receipt number', 'AB12345');

  expect(screen.getByRole('alert')).toHaveTextContent(/3 letters and then 10 digits/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an edit in the middle of a receipt number is normalized only on blur', async () => {
  await renderApp({ url: '/cases/new' });
  await enterText('Receipt number', 'eac 13-456-7890');
  const input = screen.getByLabelText('Receipt number');

  await enterText('Receipt number', 'eac 123-456-7890');
  expect(input).toHaveDisplayValue('eac 123-456-7890');

  await act(async () => fireEvent(input, 'blur'));
  expect(input).toHaveDisplayValue('EAC1234567890');
});

test('an unknown receipt prefix warns and leaves Save enabled', async () => {
  await renderApp({ url: '/cases/new' });

  await enterText('Receipt number', 'ABC1234567890');

  expect(screen.getByText(/does not know these first 3 letters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a profile created inside the form becomes the beneficiary', async () => {
  const services = await renderApp({ url: '/cases/new' });
  await enterText('Title', 'Green card');

  await pressButton('Person');
  await pressButton('Add person');
  await enterText('Name', 'Ana Silva');
  await pressButton('Save');
  await pressButton('Save');

  const [profile] = readStoredRecords(services, 'profiles');
  expect(readStoredRecords(services, 'cases')).toMatchObject([{ profileId: profile.id }]);
});

test('a failed write shows an error and keeps the form filled in', async () => {
  const services = await renderApp({ url: '/cases/new' });
  await enterText('Title', 'Green card');
  services.keyValueStorage.setDiskFull(true);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not save/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Green card');
});

test('a title above the limit names the limit', async () => {
  await renderApp({ url: '/cases/new' });

  await enterText('Title', 'x'.repeat(81));

  expect(screen.getByRole('alert')).toHaveTextContent(/limit is 80 characters/);
});

test('leaving with unsaved edits asks first', async () => {
  await renderApp({ url: '/cases/new' });
  await enterText('Title', 'Green card');

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('saving an edit returns to Case detail', async () => {
  await renderApp({ url: '/cases/case-1', records: { cases: [buildCase()] } });
  await pressButton('Edit case');
  await enterText('Title', 'Work permit');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Work permit' })).toBeOnTheScreen();
});

test('a past filing date changes the status from Draft to Filed', async () => {
  await renderApp({ url: '/cases/new' });

  await pickDateOrTime('Filing date', '2026-11-02');

  expect(screen.getByRole('radio', { name: 'Filed' })).toBeChecked();
});

test('a receipt number changes the status from Draft to Filed', async () => {
  await renderApp({ url: '/cases/new' });

  await enterText('Receipt number', 'IOE1234567890');

  expect(screen.getByRole('radio', { name: 'Filed' })).toBeChecked();
});

test('a future filing date keeps the status Draft', async () => {
  await renderApp({ url: '/cases/new' });

  await pickDateOrTime('Filing date', '2027-03-01');

  expect(screen.getByRole('radio', { name: 'Draft' })).toBeChecked();
});

test('a filing date keeps a status that the user chose', async () => {
  await renderApp({ url: '/cases/new' });
  await pressControl('radio', 'Approved');

  await pickDateOrTime('Filing date', '2026-11-02');

  expect(screen.getByRole('radio', { name: 'Approved' })).toBeChecked();
});

test('an unknown formType parameter is ignored', async () => {
  await renderApp({ url: '/cases/new?formType=unknown' });

  expect(screen.getByLabelText('Form')).toHaveDisplayValue('');
});
