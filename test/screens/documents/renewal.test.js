import { screen } from '@testing-library/react-native';
import { buildDocument, buildProfile } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { createPhotos } from '../../support/scans.js';
import { pickDateOrTime, pressButton, pressControl } from '../../support/userActions.js';

const PROFILE_URL = '/profiles/profile-1';
const PREVIOUS_PERMIT = buildDocument({
  name: 'Work permit',
  type: 'id',
  caseId: null,
  profileId: 'profile-1',
  expiryDate: '2027-02-10',
});

async function saveRenewedPermit() {
  const records = { profiles: [buildProfile()], documents: [PREVIOUS_PERMIT] };
  const services = await renderApp({ url: PROFILE_URL, records });
  services.pickers.queueSelection(createPhotos(1));
  await pressButton('Add document');
  await pressButton('Scan');
  await pressButton('Continue');
  await pressControl('radio', 'Work permit');
  await pickDateOrTime('Expiration date', '2029-02-10');
  await pressButton('Save');
  return services;
}

function listArchivedIds(services) {
  return readStoredRecords(services, 'documents')
    .filter(({ isArchived }) => isArchived)
    .map(({ id }) => id);
}

test('saving a renewed permit offers to archive the previous one', async () => {
  const services = await saveRenewedPermit();

  await pressButton('Archive the old one');

  expect(listArchivedIds(services)).toEqual([PREVIOUS_PERMIT.id]);
  expect(screen).toHavePathname(PROFILE_URL);
});

test('declining the offer archives nothing', async () => {
  const services = await saveRenewedPermit();

  await pressButton('No, both are in use');

  expect(listArchivedIds(services)).toEqual([]);
  expect(screen).toHavePathname(PROFILE_URL);
});
