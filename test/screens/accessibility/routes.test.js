import { readdirSync } from 'node:fs';
import path from 'node:path';
import { screen } from 'expo-router/testing-library';
import mapValues from 'lodash/mapValues.js';
import { writeEntitlement } from '../../../lib/premium/entitlement.js';
import english from '../../../locales/en.json' with { type: 'json' };
import { listAccessibilityViolations } from '../../support/accessibility.js';
import { COMPLETE_RECORDS } from '../../support/completeRecords.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { URL_BY_ROUTE_FILE } from '../../support/routeUrls.js';
import { seedSample } from '../../support/sample.js';

/** Returns the settings, the records whose ids are in `url`, and the cases that own them. */
function selectRequiredRecords(url) {
  const urlRecords = Object.values(COMPLETE_RECORDS)
    .flat()
    .filter(({ id }) => url.split('/').includes(id));
  const requiredIds = ['settings', ...urlRecords.flatMap(({ id, caseId }) => [id, caseId])];
  return mapValues(COMPLETE_RECORDS, (records) =>
    records.filter(({ id }) => requiredIds.includes(id)),
  );
}

/** Fails when `url` redirected or named a missing record, so that another screen is showing. */
function expectRouteScreen(url) {
  const isMissing = screen.queryByText(english.navigation.missing.title) !== null;
  expect(isMissing).toBe(url === URL_BY_ROUTE_FILE['+not-found.js']);
  expect(screen).toHavePathname(url.split('?')[0]);
}

test('every route file has an entry in URL_BY_ROUTE_FILE', () => {
  const routeFiles = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('_layout.js'))
    .map((file) => file.replaceAll(path.sep, '/'));

  expect(Object.keys(URL_BY_ROUTE_FILE).sort()).toEqual(routeFiles.sort());
});

describe.each(Object.values(URL_BY_ROUTE_FILE))('%s', (url) => {
  test('has accessible controls when empty, without premium', async () => {
    await renderApp({ url, records: selectRequiredRecords(url) });

    expectRouteScreen(url);
    expect(listAccessibilityViolations()).toEqual([]);
  });

  test('has accessible controls when full, with premium', async () => {
    const { services } = await seedSample(COMPLETE_RECORDS);
    await writeEntitlement(services, 'test-purchase');
    await launchApp(services, url);

    expectRouteScreen(url);
    expect(listAccessibilityViolations()).toEqual([]);
  });
});
