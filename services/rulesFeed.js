import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;
const SEARCH_PARAMETERS = {
  conditions: { term: 'immigration' },
  fields: ['document_number', 'title', 'type', 'publication_date', 'html_url'],
  // The default order is by relevance.
  order: 'newest',
  per_page: 20,
};

export function createRulesFeed(baseUrl = 'https://www.federalregister.gov/api/v1') {
  return {
    /** Resolves to the parsed JSON, or to the text of a body that is not JSON. */
    async fetchResponseBody() {
      // On iOS, axios's `timeout` limits only the idle time between packets.
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await axios.get(`${baseUrl}/documents.json`, {
          params: SEARCH_PARAMETERS,
          signal: controller.signal,
          // React Native stores and sends cookies by default.
          withCredentials: false,
        });
        return response.data;
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
