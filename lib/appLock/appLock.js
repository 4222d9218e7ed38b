import { createStore } from 'zustand/vanilla';
import { UserFacingError } from '../errors/UserFacingError.js';
import { readLockFlag, writeLockFlag } from './lockFlag.js';
import { hasLockTimedOut, readClocks } from './lockTimeout.js';

const UNLOCKED_STATE = { isLocked: false, hasUnlockedOnce: true, hasPromptFailed: false };
const DISABLED_STATE = { ...UNLOCKED_STATE, isEnabled: false };

/** Content is also covered outside the foreground, where the app switcher can show it. */
export function selectIsCovered({ isEnabled, isLocked, isActive }) {
  return isLocked || (isEnabled && !isActive);
}

/** `onPasscodeRemoved` is called when the lock turns itself off on a device without a passcode. */
export function createAppLock({ services, t, onPasscodeRemoved }) {
  const { appState, clock, deviceAuthentication, logger } = services;
  const store = createStore(() => ({
    isEnabled: false,
    isLocked: false,
    isActive: false,
    isUnlocking: false,
    hasUnlockedOnce: false,
    hasPromptFailed: false,
  }));
  let backgroundStart = null;
  let shouldPrompt = true;

  async function resetLock() {
    await writeLockFlag(services, false).catch(logger.logError);
    store.setState(DISABLED_STATE);
  }

  async function authenticateAndUnlock() {
    if (!(await deviceAuthentication.isEnrolled())) {
      await resetLock();
      onPasscodeRemoved();
    } else if (await deviceAuthentication.authenticateUser(t('appLock.prompts.unlock'))) {
      // Time spent on Android's passcode screen does not count toward the timeout.
      backgroundStart &&= readClocks(clock);
      store.setState(UNLOCKED_STATE);
    }
  }

  async function unlockApp() {
    if (store.getState().isUnlocking) {
      return;
    }
    shouldPrompt = false;
    store.setState({ isUnlocking: true, hasPromptFailed: false });
    try {
      await authenticateAndUnlock();
    } catch (error) {
      logger.logError(error);
      store.setState({ hasPromptFailed: true });
    }
    store.setState({ isUnlocking: false });
  }

  function promptIfLocked() {
    const { isLocked, isActive } = store.getState();
    if (isLocked && isActive && shouldPrompt) {
      unlockApp();
    }
  }

  function handleBackground() {
    backgroundStart ??= readClocks(clock);
    // Android's passcode screen is another activity. Prompting on the return from it would loop.
    shouldPrompt = !store.getState().isUnlocking;
    store.setState({ isActive: false });
  }

  function handleForeground() {
    const { isEnabled, isLocked } = store.getState();
    const hasTimedOut =
      backgroundStart !== null && hasLockTimedOut(backgroundStart, readClocks(clock));
    backgroundStart = null;
    store.setState({ isActive: true, isLocked: isLocked || (isEnabled && hasTimedOut) });
    promptIfLocked();
  }

  function handleAppStatus(status) {
    if (status === 'active') {
      handleForeground();
    } else if (status === 'background') {
      handleBackground();
    } else {
      store.setState({ isActive: false });
    }
  }

  return {
    store,
    unlockApp,

    /** Turns the lock off without authentication, for when there is no record to protect. */
    resetLock,

    /** Returns a function that unsubscribes. */
    subscribeToAppStatus() {
      handleAppStatus(appState.getStatus());
      return appState.subscribeToStatus(handleAppStatus);
    },

    /** Reads the stored flag at launch, and locks the app if it is set. */
    async loadLock() {
      const isEnabled = await readLockFlag(services);
      store.setState(isEnabled ? { isEnabled, isLocked: true } : DISABLED_STATE);
      promptIfLocked();
    },

    /** Turns the lock on or off, if the user authenticates. */
    async setEnabled(isEnabled) {
      const isEnrolled = await deviceAuthentication.isEnrolled();
      if (isEnabled && !isEnrolled) {
        throw new UserFacingError('Cannot enable the app lock while isEnrolled=false', {
          messageKey: 'appLock.passcodeRequired',
        });
      }
      const promptMessage = t(isEnabled ? 'appLock.prompts.enable' : 'appLock.prompts.disable');
      if (isEnrolled && !(await deviceAuthentication.authenticateUser(promptMessage))) {
        return;
      }
      await writeLockFlag(services, isEnabled);
      store.setState({ ...UNLOCKED_STATE, isEnabled });
    },
  };
}
