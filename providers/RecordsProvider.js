import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { launchRepository } from '../lib/storage/launchRepository.js';
import { createRepository } from '../lib/storage/repository.js';
import { useServices } from './ServicesContext.js';

const RepositoryContext = createContext(null);

export function RecordsProvider({ children }) {
  const services = useServices();
  const [repository] = useState(() => createRepository(services));

  useEffect(() => {
    launchRepository(repository, services);
  }, [repository, services]);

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
