import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeNetwork } from '../../../dev/fakes/network.js';
import { createFakeRulesFeed } from '../../../dev/fakes/rulesFeed.js';
import { refreshRulesFeedCache } from '../../../lib/rulesFeed/rulesFeedCache.js';
import { readStoredRecords, seedRepository } from '../../support/repository.js';

/** Fills the cache, then refreshes it two days later with `serviceOverrides`. */
async function refreshFilledCache(serviceOverrides) {
  const { services, repository } = await seedRepository();
  await refreshRulesFeedCache(services, repository);
  const [previousCache] = readStoredRecords(services, 'rulesFeedCache');
  services.clock.setDateTime('2027-01-09T10:00');

  const status = await refreshRulesFeedCache({ ...services, ...serviceOverrides }, repository);

  const [cache] = readStoredRecords(services, 'rulesFeedCache');
  return { status, previousCache, cache };
}

test('an empty result replaces the notices and the date of the cache', async () => {
  const { cache } = await refreshFilledCache({
    rulesFeed: createFakeRulesFeed({ outcome: 'empty' }),
  });

  assert.deepEqual(cache.notices, []);
  assert.equal(cache.fetchedAt, new Date('2027-01-09T10:00').toISOString());
});

const FAILING_FEED_BY_NAME = {
  'an error': createFakeRulesFeed({ outcome: 'error' }),
  'an HTML body': createFakeRulesFeed({ outcome: 'html' }),
  'a list of only malformed entries': {
    fetchResponseBody: async () => ({ count: 1, results: [{}] }),
  },
};

for (const [name, rulesFeed] of Object.entries(FAILING_FEED_BY_NAME)) {
  test(`${name} keeps the cache`, async () => {
    const { status, previousCache, cache } = await refreshFilledCache({ rulesFeed });

    assert.equal(status, 'unavailable');
    assert.deepEqual(cache, previousCache);
  });
}

test('an offline device makes no request', async (context) => {
  const fetchResponseBody = context.mock.fn();

  await refreshFilledCache({
    network: createFakeNetwork({ isOffline: true }),
    rulesFeed: { fetchResponseBody },
  });

  assert.equal(fetchResponseBody.mock.callCount(), 0);
});
