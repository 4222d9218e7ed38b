import { keyValueStorage } from '../../services/keyValueStorage.js';

async function rejectWrite() {
  throw new Error('multiSet failed: disk=full');
}

/** AsyncStorage on localStorage. `?disk=full` makes every write fail. */
export function createBrowserKeyValueStorage(query) {
  return query.get('disk') === 'full'
    ? { ...keyValueStorage, multiSet: rejectWrite }
    : keyValueStorage;
}
