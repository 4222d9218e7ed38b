const DESCRIPTION = "Documents matching 'immigration'";

// Fictional notices, as `[publicationDate, type, title]`.
const NOTICES = [
  ['2027-01-06', 'Notice', 'Example Extension of a Temporary Protected Status Designation'],
  ['2027-01-04', 'Proposed Rule', 'Example Changes to Photograph Requirements'],
  [
    '2026-12-29',
    'Notice',
    'Agency Information Collection Activities; Example Revision of a Currently Approved Collection: Application for Travel Documents',
  ],
  ['2026-12-22', 'Rule', 'Example Adjustment of Filing Fees for Inflation'],
  ['2026-12-15', 'Presidential Document', 'Example Determination on Refugee Admissions'],
];

function createEntry([publicationDate, type, title], index) {
  const documentNumber = `${publicationDate.slice(0, 4)}-9000${index}`;
  return {
    document_number: documentNumber,
    title,
    type,
    publication_date: publicationDate,
    html_url: `https://www.federalregister.gov/d/${documentNumber}`,
  };
}

export const RESPONSE_BODY_BY_OUTCOME = {
  list: {
    description: DESCRIPTION,
    count: NOTICES.length,
    total_pages: 1,
    results: NOTICES.map(createEntry),
  },
  empty: { description: DESCRIPTION, count: 0 },
  html: '<!DOCTYPE html><html><body><h1>Request Access</h1></body></html>',
};

/** `outcome` is `list`, `empty`, `html`, `error` or `timeout`, which rejects after 10 seconds. */
export function createFakeRulesFeed({ outcome = 'list' } = {}) {
  return {
    async fetchResponseBody() {
      if (outcome === 'timeout') {
        await new Promise((resolve) => setTimeout(resolve, 10_000));
      }
      if (!Object.hasOwn(RESPONSE_BODY_BY_OUTCOME, outcome)) {
        throw new Error(`The request failed with outcome=${outcome}`);
      }
      return RESPONSE_BODY_BY_OUTCOME[outcome];
    },
  };
}
