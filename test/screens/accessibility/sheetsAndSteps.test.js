import { act, fireEvent, screen } from 'expo-router/testing-library';
import { listAccessibilityViolations } from '../../support/accessibility.js';
import { createBackupBytes, RECOVERY_CODE } from '../../support/backups.js';
import { pressGuardedButton } from '../../support/civicsActions.js';
import { COMPLETE_RECORDS } from '../../support/completeRecords.js';
import { FAMILY_RECORDS } from '../../support/familyRecords.js';
import { renderApp } from '../../support/renderApp.js';
import { enterText, pressButton, pressControl } from '../../support/userActions.js';

function renderRoute(url) {
  return renderApp({ url, records: COMPLETE_RECORDS, isPremium: true });
}

async function chooseBackupFile() {
  const bytes = await createBackupBytes(FAMILY_RECORDS);
  const { pickers } = await renderRoute('/backup/restore');
  pickers.queueSelection([{ name: 'Family.casefold', bytes }]);
  await pressButton('Choose backup file');
}

test.each([
  ['the case choice sheet', '/', ['Add note']],
  ['the snooze sheet', '/reminders', ['Snooze: Check the mail']],
  ['the calendar entry sheet', '/calendar', [/^Add on/]],
  ['the official sources sheet', '/cases/case-1', ['Official sources']],
  ['the delete case dialog', '/cases/case-1', ['Delete case']],
  ['the options of a select field', '/cases/new', ['Person']],
  ['the new profile sheet', '/cases/new', ['Person', 'Add person']],
  ['a form with errors', '/cases/new', ['Save']],
  ['the date picker', '/reminders/new', ['Date']],
  ['the checklist item sheet', '/cases/case-1/checklist', [/^Options for/]],
  ['the template sheet', '/cases/case-1/checklist', ['Add starter list']],
  ['the document picker sheet', '/cases/case-1/checklist/item-1', ['Document']],
  ['the note sheet', '/cases/case-1/notes', [/^Options for/]],
  ['a toast with an action', '/cases/case-1/notes', [/^Options for/, 'Delete note']],
  ['the document source sheet', '/documents', ['Add document']],
  ['the document menu', '/documents/document-1', ['More actions']],
  ['the notice date sheet', '/documents/document-1', ['More actions', 'Add a date']],
  ['the review of several pages', '/documents/document-1', ['More actions', 'Edit pages']],
  ['the crop step', '/scans/draft-1', ['Crop']],
  ['the scan details step', '/scans/draft-1', ['Continue']],
  ['the leave draft dialog', '/scans/draft-1', ['Back']],
  ['a revealed quiz answer', '/civics/quiz', ['Show answer']],
  ['a mock interview question', '/civics/interview', ['Start']],
  ['the study section sheet', '/civics/study', ['Section']],
  ['the disclaimer sheet', '/settings', [/Disclaimer/]],
  ['the delete all data dialog', '/settings', [/Delete all data/]],
])('%s has accessible controls', async (description, url, buttonNames) => {
  await renderRoute(url);

  for (const name of buttonNames) {
    await pressGuardedButton(name);
  }

  expect(listAccessibilityViolations()).toEqual([]);
});

test('search results have accessible controls', async () => {
  await renderRoute('/search');

  await enterText('Search', 'e');
  await screen.findAllByText(/Birth certificate/);

  expect(listAccessibilityViolations()).toEqual([]);
});

test('the PDF password prompt has accessible controls', async () => {
  await renderRoute('/documents/passport');

  await act(async () => fireEvent(screen.getByLabelText('PDF'), 'passwordError'));

  expect(listAccessibilityViolations()).toEqual([]);
});

test('the backup file step has accessible controls', async () => {
  await renderRoute('/backup');

  await pressControl('checkbox', /I saved this code/);
  await pressButton('Continue');

  expect(listAccessibilityViolations()).toEqual([]);
});

test('the recovery code step has accessible controls', async () => {
  await chooseBackupFile();

  expect(listAccessibilityViolations()).toEqual([]);
});

test('the restore confirmation step has accessible controls', async () => {
  await chooseBackupFile();

  await enterText('Recovery code', RECOVERY_CODE);
  await pressButton('Check backup');

  expect(listAccessibilityViolations()).toEqual([]);
});
