import { act, fireEvent, screen } from '@testing-library/react-native';
import { findTemplate } from '../../../lib/templates/templates.js';
import { readStoredItemTexts, renderChecklist } from '../../support/checklists.js';
import { buildCase } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const { checklistItems: templateTexts } = findTemplate('moving');

async function openPreview(existingTexts = []) {
  const services = await renderChecklist(existingTexts);
  await pressButton('Add starter list');
  await pressButton('Moving house');
  return services;
}

test('a template is appended to an existing checklist', async () => {
  const services = await openPreview(['Passport']);

  await pressButton('Add to case');

  expect(readStoredItemTexts(services)).toEqual(['Passport', ...templateTexts]);
});

test('an unchecked line is not added', async () => {
  const services = await openPreview();

  await pressControl('checkbox', templateTexts[0]);
  await pressButton('Add to case');

  expect(readStoredItemTexts(services)).toEqual(templateTexts.slice(1));
});

test('a line that the case has is labeled and cannot be selected', async () => {
  await openPreview([templateTexts[0].toUpperCase()]);

  expect(screen.getByText('Already in this case')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: templateTexts[0] })).toBeNull();
});

test('the button is disabled when the case has every line', async () => {
  await openPreview(templateTexts);

  expect(screen.getByText('This case already has every line.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to case' })).toBeDisabled();
});

test('a double tap closes only the preview', async () => {
  await openPreview();
  const button = screen.getByRole('button', { name: 'Add to case' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(screen).toHavePathname('/cases/case-1/checklist');
});

test('a failed write can be retried', async () => {
  const services = await openPreview();
  services.keyValueStorage.setDiskFull(true);
  await pressButton('Add to case');
  services.keyValueStorage.setDiskFull(false);

  await pressButton('Add to case');

  expect(readStoredItemTexts(services)).toEqual(templateTexts);
});

test('the preview links to the official page', async () => {
  const services = await openPreview();

  await pressButton('Open the official page');

  expect(services.links.openedUrls).toEqual(['https://www.uscis.gov/addresschange']);
});

test('Case detail offers templates while the checklist is empty', async () => {
  await renderApp({ url: '/cases/case-1', records: { cases: [buildCase()] } });

  await pressButton('Add starter list');
  await pressButton('I-485: Green card');
  await pressButton('Add to case');

  expect(screen.getByRole('checkbox', { name: 'Birth certificate' })).toBeOnTheScreen();
});

test('a link to an unknown template shows a message', async () => {
  await renderApp({ url: '/cases/case-1/templates/unknown', records: { cases: [buildCase()] } });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
