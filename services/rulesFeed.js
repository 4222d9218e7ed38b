import axios from 'axios';

export function createRulesFeed(baseUrl = 'https://www.federalregister.gov/api/v1') {
  return {
    fetchResponseBody: async () => (await axios.get(`${baseUrl}/documents.json`)).data,
  };
}
