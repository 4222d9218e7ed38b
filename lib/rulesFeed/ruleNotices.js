import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import { countSchema } from '../storage/fieldSchemas.js';
import { ruleNoticeSchema } from './rulesFeedSchemas.js';

const searchResponseSchema = v.union([
  v.object({ count: v.optional(countSchema), results: v.array(v.unknown()) }),
  // The API omits `results` when no document matches.
  v.object({ count: v.literal(0), results: v.optional(v.never()) }),
]);

function parseRuleNotice(entry, fetchedAt) {
  return v.safeParse(ruleNoticeSchema, {
    documentNumber: entry?.document_number,
    title: entry?.title,
    type: entry?.type,
    publicationDate: entry?.publication_date,
    htmlUrl: entry?.html_url,
    fetchedAt,
  });
}

/**
 * Returns the notices of a Federal Register search response, and throws for any other
 * `responseBody`. An entry is skipped if it is malformed or its link is not to federalregister.gov.
 */
export function parseRuleNotices(responseBody, fetchedAt) {
  if (!v.is(searchResponseSchema, responseBody)) {
    throw new Error(`responseBody of type=${typeof responseBody} is not a search response`);
  }
  const notices = (responseBody.results ?? [])
    .map((entry) => parseRuleNotice(entry, fetchedAt))
    .filter((result) => result.success)
    .map((result) => result.output);
  return uniqBy(notices, 'documentNumber');
}
