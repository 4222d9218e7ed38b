import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { listAccessibilityViolations } from '../../support/accessibility.js';
import { renderAppWithLock } from '../../support/appLock.js';
import { FAMILY_RECORDS } from '../../support/familyRecords.js';
import { launchApp } from '../../support/renderApp.js';
import { seedRepository } from '../../support/repository.js';
import { pressButton } from '../../support/userActions.js';

async function launchDamagedApp() {
  const { services } = await seedRepository(FAMILY_RECORDS);
  services.keyValueStorage.valueByKey.set('cases:case-1', '[{');
  await launchApp(services);
}

test('the first-launch screen has accessible controls', async () => {
  await launchApp(createFakeServices());

  expect(listAccessibilityViolations()).toEqual([]);
});

test('the lock screen has accessible controls', async () => {
  await renderAppWithLock({ outcome: 'failure' });

  expect(listAccessibilityViolations()).toEqual([]);
});

test('the recovery screen has accessible controls', async () => {
  await launchDamagedApp();

  expect(listAccessibilityViolations()).toEqual([]);
});

test('the recovery report has accessible controls', async () => {
  await launchDamagedApp();

  await pressButton('Recover my records');
  await screen.findByRole('button', { name: 'Continue' });

  expect(listAccessibilityViolations()).toEqual([]);
});
