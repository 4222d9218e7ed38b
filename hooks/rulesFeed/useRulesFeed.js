import { useEffect, useState } from 'react';
import { refreshRulesFeedCache, selectRulesFeedCache } from '../../lib/rulesFeed/rulesFeedCache.js';
import { useRecordsSelector, useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';

/** Refreshes the cache on mount. `status` is `loading`, `updated` or `unavailable`. */
export function useRulesFeed() {
  const services = useServices();
  const repository = useRepository();
  const cache = useRecordsSelector(selectRulesFeedCache);
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status === 'loading') {
      refreshRulesFeedCache(services, repository).then(setStatus);
    }
  }, [repository, services, status]);

  return { cache, status, refreshFeed: () => setStatus('loading') };
}
