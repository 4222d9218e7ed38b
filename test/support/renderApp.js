import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import { fakeDateTimePicker, FakePdfView } from '../../dev/fakes/nativeViews.js';
import { writeEntitlement } from '../../lib/premium/entitlement.js';
import { AppProviders } from '../../providers/AppProviders.js';
import { seedRepository } from './repository.js';

const ACCEPTED_SETTINGS = { id: 'settings', disclaimerAccepted: true };

/** Renders the routed app on whatever `services` has stored, and waits for it to load. */
export async function launchApp(services, url = '/') {
  const appServices = { dateTimePicker: fakeDateTimePicker, PdfView: FakePdfView, ...services };
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={appServices}>{children}</AppProviders>,
  });
  await waitFor(() => expect(screen.queryByLabelText('Opening your records')).toBeNull());
  await act(async () => undefined);
}

/** Stores `records` (arrays by collection) past first launch, opens `url`, and returns the fakes. */
export async function renderApp({
  url,
  records = {},
  isPremium = false,
  services = createFakeServices(),
} = {}) {
  await seedRepository({ settings: [ACCEPTED_SETTINGS], ...records }, services);
  if (isPremium) {
    await writeEntitlement(services, 'test-purchase');
  }
  await launchApp(services, url);
  return services;
}
