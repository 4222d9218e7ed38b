import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { launchRepository } from '../lib/storage/launchRepository.js';
import { createRepository } from '../lib/storage/repository.js';
import { useServices } from './ServicesContext.js';

const RepositoryContext = createContext(null);

// Android can unmount and remount the app within one process, while a picker's callback still holds
// the repository. A second repository on the same storage would write a conflicting `keyCount`.
const repositoryByServices = new WeakMap();

function getLaunchedRepository(services) {
  if (!repositoryByServices.has(services)) {
    const repository = createRepository(services);
    repositoryByServices.set(services, repository);
    launchRepository(repository, services);
  }
  return repositoryByServices.get(services);
}

export function RecordsProvider({ children }) {
  const repository = getLaunchedRepository(useServices());
  return <RepositoryContext value={repository}>{children}</RepositoryContext>;
}

export function useRepository() {
  return use(RepositoryContext);
}

/** `selector` must return a primitive or a value held in the state, never a new array or object. */
export function useRecordsSelector(selector) {
  return useStore(useRepository().store, selector);
}

export function useLoadStatus() {
  return useStore(useRepository().statusStore);
}
