import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeNetwork } from '../../../dev/fakes/network.js';
import { createFakeRulesFeed } from '../../../dev/fakes/rulesFeed.js';
import { buildCase } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const NOTICE_NAME = /Example Adjustment of Filing Fees/;

function renderFeed(serviceOverrides) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  return renderApp({ url: '/rules-feed', records: { cases: [buildCase()] }, services });
}

/** Caches the feed on January 7, then opens it from Case detail in a launch on January 20. */
async function reopenCachedFeed(serviceOverrides) {
  const services = await renderFeed();
  await screen.findByRole('link', { name: NOTICE_NAME });
  screen.unmount();
  services.clock.setDateTime('2027-01-20T10:00');
  await launchApp({ ...services, ...serviceOverrides }, '/cases/case-1');
  await pressButton('Updates');
}

test('acceptance check 10: offline, Updates shows the cached notices with an "as of" date', async () => {
  await reopenCachedFeed({ network: createFakeNetwork({ isOffline: true }) });

  expect(screen.getByRole('link', { name: NOTICE_NAME })).toBeOnTheScreen();
  expect(screen.getByText('Notices as of Jan 7, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Updates are offline')).toBeOnTheScreen();
});

test('the cached notices show while a request is pending', async () => {
  await reopenCachedFeed({ rulesFeed: createFakeRulesFeed({ outcome: 'timeout' }) });

  expect(screen.getByRole('link', { name: NOTICE_NAME })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checking…' })).toBeDisabled();
});

test('an empty result shows the empty state with its own date', async () => {
  await reopenCachedFeed({ rulesFeed: createFakeRulesFeed({ outcome: 'empty' }) });

  expect(await screen.findByText('No recent notices')).toBeOnTheScreen();
  expect(screen.getByText('Notices as of Jan 20, 2027')).toBeOnTheScreen();
});

test('a notice shows its type and date', async () => {
  await renderFeed();

  expect(await screen.findByRole('link', { name: NOTICE_NAME })).toHaveTextContent(
    /RuleDec 22, 2026/,
  );
});

test('a notice opens in the browser', async () => {
  const { links } = await renderFeed();

  await pressControl('link', NOTICE_NAME);

  expect(links.openedUrls).toEqual(['https://www.federalregister.gov/d/2026-90003']);
});

test('a timeout without a cache shows the offline state', async () => {
  await renderFeed({ rulesFeed: createFakeRulesFeed({ outcome: 'timeout' }) });

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByRole('heading', { name: 'Updates are offline' })).toBeOnTheScreen();
});

test('Try again loads the notices once the device is online', async () => {
  const isOffline = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  await renderFeed({ network: { isOffline } });

  await pressButton('Try again');

  expect(await screen.findByRole('link', { name: NOTICE_NAME })).toBeOnTheScreen();
});
