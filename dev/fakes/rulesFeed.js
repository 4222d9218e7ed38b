export function createFakeRulesFeed({ outcome = 'list' } = {}) {
  return { fetchResponseBody: async () => ({ description: outcome, count: 0 }) };
}
