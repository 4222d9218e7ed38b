import { screen } from '@testing-library/react-native';
import { buildCase } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

function renderCaseDetail() {
  const caseRecord = buildCase({ receiptNumber: 'EAC1234567890', filedDate: '2026-12-08' });
  return renderApp({ url: '/cases/case-1', records: { cases: [caseRecord] } });
}

test('the receipt number is masked until it is revealed', async () => {
  await renderCaseDetail();
  expect(screen.getByText('EAC******7890')).toBeOnTheScreen();

  await pressButton('Show Receipt number');

  expect(screen.getByText('EAC1234567890')).toBeOnTheScreen();
});

test('copying takes the whole receipt number', async () => {
  const { clipboard } = await renderCaseDetail();

  await pressButton('Copy Receipt number');

  expect(clipboard.copiedTexts).toEqual(['EAC1234567890']);
});

test('the summary counts the days since filing', async () => {
  await renderCaseDetail();

  expect(screen.getByText('Dec 8, 2026 · 30 days ago')).toBeOnTheScreen();
});

test("Official sources opens the page of the case's form", async () => {
  const { links } = await renderCaseDetail();

  await pressButton('Official sources');
  await pressControl('link', /Form I-485/);

  expect(links.openedUrls).toEqual(['https://www.uscis.gov/i-485']);
});
