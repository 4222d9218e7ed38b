import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { UNKNOWN_PAGE_COUNT } from '../../../lib/documents/pageCount.js';
import { buildCase, buildDocument, buildProfile } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { buildScan } from '../../support/scans.js';
import { enterText, pressButton, pressControl } from '../../support/userActions.js';

const FAMILY_DOCUMENTS = [
  buildDocument({ name: 'Document A' }),
  buildDocument({
    id: 'b',
    name: 'Document B',
    filePath: 'documents/b.pdf',
    caseId: 'case-2',
    type: 'other',
  }),
  buildDocument({
    id: 'c',
    name: 'Document C',
    filePath: 'documents/c.pdf',
    caseId: null,
    profileId: 'profile-1',
    type: 'id',
  }),
];

function renderList(documents) {
  const cases = [buildCase(), buildCase({ id: 'case-2', title: 'Citizenship' })];
  return renderApp({
    url: '/documents',
    records: { cases, profiles: [buildProfile()], documents },
  });
}

function listVisibleNames() {
  return screen.queryAllByText(/^Document [A-C]$/).map((element) => element.props.children);
}

test.each([
  ['person', 'Ana Silva', 'Document C'],
  ['case', 'Citizenship', 'Document B'],
  ['type', 'Notice', 'Document A'],
])('all documents can be filtered by %s', async (_filterName, chipLabel, expectedName) => {
  await renderList(FAMILY_DOCUMENTS);

  await pressControl('radio', chipLabel);

  expect(listVisibleNames()).toEqual([expectedName]);
});

test('a search without matches offers to show every document again', async () => {
  await renderList(FAMILY_DOCUMENTS);
  await enterText('Search documents', 'lease');

  await pressButton('Show all documents');

  expect(listVisibleNames()).toHaveLength(3);
});

test('a PDF tile shows its label and page count', async () => {
  await renderList([buildDocument({ pages: 12 })]);

  expect(screen.getByRole('button', { name: /Receipt notice/ })).toHaveTextContent(/PDF.*12 pages/);
});

test('the grid loads only the thumbnail of a scan', async () => {
  const { files } = await renderList([buildScan(3)]);

  const imageUris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);

  expect(imageUris).toEqual([files.getUri(buildScan(3).thumbnailPath)]);
});

test('a receipt number in a name is masked', async () => {
  await renderList([buildDocument({ name: 'Notice EAC1234567890' })]);

  expect(screen.getByText('Notice EAC******7890')).toBeOnTheScreen();
});

test.each([
  ['2027-01-06', 'Expired'],
  ['2027-01-07', 'Expires today'],
  ['2027-01-08', 'Expires tomorrow'],
  ['2027-02-21', 'Expires in 45 days'],
  ['2031-03-04', 'Expires Mar 4, 2031'],
])('on 2027-01-07, the expiry date %s reads "%s"', async (expiryDate, expectedText) => {
  await renderList([buildDocument({ expiryDate })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the tile of a PDF with an unknown page count shows no count', async () => {
  await renderList([buildDocument({ pages: UNKNOWN_PAGE_COUNT })]);

  expect(screen.getByRole('button', { name: /Receipt notice/ })).not.toHaveTextContent(
    /page|Locked/,
  );
});
