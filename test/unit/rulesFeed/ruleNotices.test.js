import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRuleNotices } from '../../../lib/rulesFeed/ruleNotices.js';

const FETCHED_AT = '2027-01-07T15:00:00.000Z';
const ENTRY = {
  document_number: 'C1-2026-90001',
  title: 'Example Fee Rule; Correction',
  type: 'Rule',
  publication_date: '2026-12-22',
  html_url: 'https://www.federalregister.gov/d/C1-2026-90001',
};

function parseEntries(results) {
  return parseRuleNotices({ count: results.length, results }, FETCHED_AT);
}

test('an entry becomes a notice with the time of the request', () => {
  assert.deepEqual(parseEntries([{ ...ENTRY, abstract: null }]), [
    {
      documentNumber: 'C1-2026-90001',
      title: 'Example Fee Rule; Correction',
      type: 'Rule',
      publicationDate: '2026-12-22',
      htmlUrl: 'https://www.federalregister.gov/d/C1-2026-90001',
      fetchedAt: FETCHED_AT,
    },
  ]);
});

test('a count of zero without a results key is an empty list', () => {
  assert.deepEqual(parseRuleNotices({ description: 'Documents', count: 0 }, FETCHED_AT), []);
});

test('a malformed entry does not hide the others', () => {
  const malformedEntries = [
    null,
    'text',
    { ...ENTRY, document_number: null, html_url: null },
    { ...ENTRY, document_number: '2026-90002', publication_date: '2026-02-31' },
    { ...ENTRY, document_number: '2026-90003', title: { text: 'Title' } },
  ];

  assert.deepEqual(parseEntries([...malformedEntries, ENTRY]), parseEntries([ENTRY]));
});

test('a repeated document number is listed once', () => {
  assert.equal(parseEntries([ENTRY, ENTRY]).length, 1);
});

for (const url of [
  'http://www.federalregister.gov/d/1',
  'https://www.federalregister.gov.example.com/d/1',
  'https://www.federalregister.gov@example.com/d/1',
  'https://example.com/www.federalregister.gov/',
  'https://example-federalregister.gov/d/1',
  'tel:5550100',
]) {
  test(`an entry that links to ${url} is skipped`, () => {
    assert.deepEqual(parseEntries([{ ...ENTRY, html_url: url }]), []);
  });
}

for (const responseBody of [
  '<html></html>',
  null,
  [],
  { status: 500, message: 'error' },
  { count: 3 },
  { count: 0, results: 'none' },
]) {
  test(`the body ${JSON.stringify(responseBody)} is rejected`, () => {
    assert.throws(() => parseRuleNotices(responseBody, FETCHED_AT), /not a search response/);
  });
}
