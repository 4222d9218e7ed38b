import { putRecord } from '../storage/changeSet.js';
import { selectRecord } from '../storage/selectors.js';
import { parseRuleNotices } from './ruleNotices.js';
import { RULES_FEED_CACHE_ID } from './rulesFeedSchemas.js';

/** Returns `{ fetchedAt, notices }`, or undefined before the first successful request. */
export function selectRulesFeedCache(state) {
  return selectRecord(state, 'rulesFeedCache', { id: RULES_FEED_CACHE_ID });
}

function replaceCache(state, responseBody, { timestamp: fetchedAt }) {
  const notices = parseRuleNotices(responseBody, fetchedAt);
  // A change in the API's format must not read as "no notices".
  if (notices.length === 0 && responseBody.count > 0) {
    throw new Error(`No valid entry in a response with count=${responseBody.count}`);
  }
  return [putRecord('rulesFeedCache', { id: RULES_FEED_CACHE_ID, fetchedAt, notices })];
}

/** Resolves to `updated`, or to `unavailable` with the cache unchanged. */
export async function refreshRulesFeedCache({ logger, network, rulesFeed }, repository) {
  try {
    if (await network.isOffline()) {
      return 'unavailable';
    }
    await repository.commit(replaceCache, await rulesFeed.fetchResponseBody());
    return 'updated';
  } catch (error) {
    logger.logError(error);
    return 'unavailable';
  }
}
