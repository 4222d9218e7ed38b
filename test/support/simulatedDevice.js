import mapValues from 'lodash/mapValues.js';
import { createFakeAppState } from '../../dev/fakes/appState.js';
import { createIosKeyValueStorage } from '../../dev/fakes/iosKeyValueStorage.js';
import { createServicesWithPermission } from './notifications.js';

export const PLATFORMS = ['ios', 'android'];

/**
 * A fault is `{ mode, accessIndex }`, where `accessIndex` counts disk accesses from zero. After a
 * crash every access fails, so nothing that the process still does reaches the disk.
 */
const FAILURE_PREDICATE_BY_MODE = {
  'single error': ({ offset }) => offset === 0,
  'full disk': ({ offset, accessType }) => offset >= 0 && accessType === 'write',
  crash: ({ offset }) => offset >= 0,
};

export const FAULT_MODES = Object.keys(FAILURE_PREDICATE_BY_MODE);

export const CRASH_AFTER_JOURNAL_WRITE = { mode: 'crash', accessIndex: 1 };

const ACCESS_TYPE_BY_PATTERN = new Map([
  [/^(delete|multiRemove)/, 'delete'],
  [/^(get|list|read|multiGet)/, 'read'],
  [/^(append|copy|create|move|prepare|write|multiSet|setItem)/, 'write'],
]);

// These methods of the fakes are synchronous, and the app either cannot call them or does no I/O.
const UNINSTRUMENTED_METHOD_NAMES = ['getUri', 'listTemporaryUris', 'writeLibraryCacheFile'];

function instrumentService(service, accessDisk) {
  return mapValues(service, (method, methodName) => {
    const [, accessType] =
      [...ACCESS_TYPE_BY_PATTERN].find(([pattern]) => pattern.test(methodName)) ?? [];
    if (!accessType || UNINSTRUMENTED_METHOD_NAMES.includes(methodName)) {
      return method;
    }
    return async (...args) => {
      accessDisk(accessType);
      return method(...args);
    };
  });
}

function createFaultInjector() {
  let fault = null;
  let accessCount = 0;

  return {
    getAccessCount: () => accessCount,

    /** Replaces the fault, which may be null, and restarts the count of accesses. */
    setFault(nextFault) {
      fault = nextFault;
      accessCount = 0;
    },

    accessDisk(accessType) {
      const accessIndex = accessCount;
      accessCount += 1;
      const shouldFail =
        fault !== null &&
        FAILURE_PREDICATE_BY_MODE[fault.mode]({
          offset: accessIndex - fault.accessIndex,
          accessType,
        });
      if (shouldFail) {
        throw new Error(`Injected ${fault.mode} at accessIndex=${accessIndex} (${accessType})`);
      }
    },
  };
}

/**
 * Returns a device whose storage, files and notifications outlive its processes. On `ios` a fault
 * can fall between the files of one AsyncStorage call; on `android` each call is a transaction.
 */
export function createSimulatedDevice(platform) {
  const deviceServices = createServicesWithPermission('granted');
  // On both platforms this Map holds each padded value under its key.
  const storedTextByName = deviceServices.keyValueStorage.valueByKey;

  /** Returns `{ services, setFault, getAccessCount }`. */
  function startProcess(fault = null) {
    const { accessDisk, setFault, getAccessCount } = createFaultInjector();
    setFault(fault);
    const services = {
      ...deviceServices,
      appState: createFakeAppState(),
      files: instrumentService(deviceServices.files, accessDisk),
      secureStorage: instrumentService(deviceServices.secureStorage, accessDisk),
      keyValueStorage:
        platform === 'ios'
          ? createIosKeyValueStorage(storedTextByName, accessDisk)
          : instrumentService(deviceServices.keyValueStorage, accessDisk),
    };
    return { services, setFault, getAccessCount };
  }

  return { startProcess, storedTextByName };
}
