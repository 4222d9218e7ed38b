import { createContext, use, useCallback, useEffect, useState } from 'react';
import { hasValidEntitlement } from '../lib/premium/entitlement.js';
import { useServices } from './ServicesContext.js';

const PremiumContext = createContext(null);

async function readTier(services) {
  try {
    return (await hasValidEntitlement(services)) ? 'premium' : 'free';
  } catch (error) {
    services.logger.logError(error);
    return 'free';
  }
}

export function PremiumProvider({ children }) {
  const services = useServices();
  const [tier, setTier] = useState('loading');
  const reloadEntitlement = useCallback(() => readTier(services).then(setTier), [services]);

  useEffect(() => {
    reloadEntitlement();
  }, [reloadEntitlement]);

  const premium = {
    isLoading: tier === 'loading',
    isPremium: tier === 'premium',
    reloadEntitlement,
  };
  return <PremiumContext value={premium}>{children}</PremiumContext>;
}

/** Returns `{ isLoading, isPremium, reloadEntitlement }`. No route renders while it is loading. */
export function usePremium() {
  return use(PremiumContext);
}
