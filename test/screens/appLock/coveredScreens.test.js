import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { renderAppWithLock, returnAfterMinutes, unlockApp } from '../../support/appLock.js';
import { pressHardwareBack } from '../../support/hardwareBack.js';
import { buildCase, buildReminder } from '../../support/records.js';
import { enterText, pressButton } from '../../support/userActions.js';

const RECORDS = { cases: [buildCase()], reminders: [buildReminder()] };

function expectOnlyLockScreen() {
  expect(screen.getByRole('heading')).toHaveTextContent('Casefold is locked');
  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
}

test('the app switcher shows no content', async () => {
  const { appState } = await renderAppWithLock({ url: '/cases', records: RECORDS });

  await act(async () => appState.setStatus('inactive'));

  expect(screen.queryByText(/./)).toBeNull();
});

test('an open sheet is covered', async () => {
  const services = await renderAppWithLock({ url: '/settings' });
  await pressButton(/Disclaimer/);

  await returnAfterMinutes(services, 3);

  expectOnlyLockScreen();
});

test('a deep link that arrives while locked is covered', async () => {
  await returnAfterMinutes(await renderAppWithLock({ records: RECORDS }), 3);

  await act(async () => router.navigate('/cases/case-1'));

  expectOnlyLockScreen();
});

test('a notification tap opens its reminder only after unlocking', async () => {
  const services = await renderAppWithLock({ records: RECORDS });
  await returnAfterMinutes(services, 3);
  await act(async () => services.notifications.tapNotification({ reminderId: 'reminder-1' }));
  expect(screen).toHavePathname('/');

  await unlockApp(services);

  expect(screen).toHavePathname('/reminders/reminder-1');
});

test('a toast is not announced while locked', async () => {
  const services = await renderAppWithLock({ url: '/settings' });
  let finishRestore;
  services.billing.restore = () =>
    new Promise((resolve) => {
      finishRestore = resolve;
    });
  await pressButton(/Restore purchase/);
  await returnAfterMinutes(services, 3);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(async () => finishRestore(null));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  await unlockApp(services);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('a form in progress survives the lock', async () => {
  const services = await renderAppWithLock({ url: '/cases/new' });
  await enterText('Title', 'Work permit');

  await returnAfterMinutes(services, 3);
  await unlockApp(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Work permit');
});

test('locking closes the keyboard', async () => {
  const services = await renderAppWithLock({ url: '/cases/new' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await returnAfterMinutes(services, 3);

  expect(dismissKeyboard).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the back button does not leave a covered screen', async () => {
    await returnAfterMinutes(await renderAppWithLock({ url: '/settings' }), 3);

    await pressHardwareBack();

    expect(screen).toHavePathname('/settings');
  });

  test('the back button closes a sheet only after unlocking', async () => {
    const services = await renderAppWithLock({ url: '/settings' });
    await pressButton(/Disclaimer/);
    await returnAfterMinutes(services, 3);
    await pressHardwareBack();
    await unlockApp(services);
    expect(screen.getByText('Not legal advice')).toBeOnTheScreen();

    await pressHardwareBack();

    expect(screen.queryByText('Not legal advice')).toBeNull();
  });

  test('locking closes the native date dialog', async () => {
    const services = await renderAppWithLock({ url: '/reminders/new' });
    await pressButton('Date');
    expect(screen.getByLabelText('Picker value')).toBeOnTheScreen();

    await returnAfterMinutes(services, 3);

    expect(screen.queryByLabelText('Picker value', { includeHiddenElements: true })).toBeNull();
  });
}
