import * as v from 'valibot';
import { dateSchema, timestampSchema } from '../storage/fieldSchemas.js';

export const RULES_FEED_CACHE_ID = 'rules-feed';

const FEDERAL_REGISTER_URL_PATTERN = /^https:\/\/([a-z0-9-]+\.)*federalregister\.gov\/\S*$/i;

const requiredTextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

export const ruleNoticeSchema = v.object({
  documentNumber: requiredTextSchema,
  title: requiredTextSchema,
  type: requiredTextSchema,
  publicationDate: dateSchema,
  htmlUrl: v.pipe(v.string(), v.regex(FEDERAL_REGISTER_URL_PATTERN)),
  fetchedAt: timestampSchema,
});

/** The cache has its own `fetchedAt`, since `notices` can be empty. */
export const rulesFeedCacheSchema = v.object({
  id: v.literal(RULES_FEED_CACHE_ID),
  fetchedAt: timestampSchema,
  notices: v.array(ruleNoticeSchema),
});
