import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createAppLock, selectIsCovered } from '../lib/appLock/appLock.js';
import { isStateEmpty } from '../lib/storage/selectors.js';
import { useOverlayStore } from './OverlayProvider.js';
import { useLoadStatus, useRecordsSelector } from './RecordsProvider.js';
import { useServices } from './ServicesContext.js';

const AppLockContext = createContext(null);

function useScreenPrivacy(isEnabled) {
  const { logger, screenPrivacy } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    screenPrivacy.setEnabled(true).catch(logger.logError);
    return () => {
      screenPrivacy.setEnabled(false).catch(logger.logError);
    };
  }, [isEnabled, logger, screenPrivacy]);
}

function useLockAtLaunch(appLock) {
  const loadStatus = useLoadStatus();
  const hasNoRecords = useRecordsSelector(isStateEmpty);
  const hasUnlockedOnce = useStore(appLock.store, (state) => state.hasUnlockedOnce);
  const isLaunching = loadStatus !== 'loading' && !hasUnlockedOnce;
  const isNewInstallation = loadStatus === 'ready' && hasNoRecords;

  useEffect(() => {
    if (!isLaunching) {
      return;
    }
    // The iOS keychain keeps the flag after the app is uninstalled.
    if (isNewInstallation) {
      appLock.resetLock();
    } else {
      appLock.loadLock();
    }
  }, [appLock, isLaunching, isNewInstallation]);
}

export function AppLockProvider({ children }) {
  const { t } = useTranslation();
  const services = useServices();
  const overlayStore = useOverlayStore();
  const onPasscodeRemoved = () =>
    overlayStore.setState({ toast: { message: t('appLock.passcodeRemoved'), tone: 'warning' } });
  const [appLock] = useState(() => createAppLock({ services, t, onPasscodeRemoved }));
  const isEnabled = useStore(appLock.store, (state) => state.isEnabled);

  useEffect(() => appLock.subscribeToAppStatus(), [appLock]);
  useLockAtLaunch(appLock);
  useScreenPrivacy(isEnabled);

  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}

export function useAppLock() {
  return use(AppLockContext);
}

/** `selector` reads the store of `createAppLock`. */
export function useAppLockState(selector) {
  return useStore(useAppLock().store, selector);
}

/** Returns whether the lock hides the screens, which must then not speak or navigate. */
export function useIsCovered() {
  return useAppLockState(selectIsCovered);
}
