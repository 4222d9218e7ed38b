import { screen } from '@testing-library/react-native';
import { findTemplate } from '../../../lib/templates/templates.js';
import { readStoredItemTexts } from '../../support/checklists.js';
import { buildCase } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pressButton, pressControl, setSwitch } from '../../support/userActions.js';

const template = findTemplate('i-485');

async function fillNewCase(formType) {
  const services = await renderApp({ url: '/cases/new' });
  await enterText('Title', 'Green card');
  await enterText('Form', formType);
  return services;
}

test('three buttons from Home create an I-485 case with its steps and evidence', async () => {
  const services = await renderApp();

  await pressButton('Add case');
  await enterText('Title', 'Green card');
  await pressButton(/^I-485/);
  await pressButton('Save');

  expect(readStoredRecords(services, 'milestones')).toMatchObject(template.milestones);
  expect(readStoredItemTexts(services)).toEqual(template.checklistItems);
});

test('"i485" offers the I-485 template as a starting point', async () => {
  await fillNewCase('i485');

  expect(screen.getByText('Add the I-485 starter list')).toBeOnTheScreen();
  expect(screen.getByText('A starting point')).toBeOnTheScreen();
});

test('a line that is unchecked in the preview is not saved', async () => {
  const services = await fillNewCase('i485');
  await pressButton('Preview and choose');

  await pressControl('checkbox', 'Birth certificate');
  await pressButton('Save');

  const expectedTexts = template.checklistItems.filter((text) => text !== 'Birth certificate');
  expect(readStoredItemTexts(services)).toEqual(expectedTexts);
});

test('declining the offer saves an empty case', async () => {
  const services = await fillNewCase('i485');

  await setSwitch('Add the I-485 starter list', false);
  await pressButton('Save');

  expect(readStoredRecords(services, 'cases')).toHaveLength(1);
  expect(readStoredRecords(services, 'milestones')).toEqual([]);
  expect(readStoredItemTexts(services)).toEqual([]);
});

test('changing the form saves the whole template of the last form', async () => {
  const services = await fillNewCase('i485');
  await pressButton('Preview and choose');
  await pressControl('checkbox', 'Passport-style photos');

  await enterText('Form', 'i765');
  await pressButton('Save');

  expect(readStoredItemTexts(services)).toEqual(findTemplate('i-765').checklistItems);
});

test('a form without a template has no offer', async () => {
  await fillNewCase('I-589');

  expect(screen.queryByText(/starter list/)).toBeNull();
});

test('editing a case adds no template lines', async () => {
  const services = await renderApp({
    url: '/cases/case-1/edit',
    records: { cases: [buildCase()] },
  });

  await pressButton('Save');

  expect(readStoredItemTexts(services)).toEqual([]);
});
