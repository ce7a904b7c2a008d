import { screen } from '@testing-library/react-native';
import { buildProUser } from '@testing/builders/highlights';
import { createFakeDeviceServices } from '@testing/fakeDeviceServices';
import { openTab, pressButton, renderApp } from '@testing/renderApp';

const SUBSCRIBE_LABEL = 'Subscribe · $3.99 a month';

async function openPaywall(options = {}) {
  const app = await renderApp(options);
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton(/^Runback Pro/);
  return app;
}

test('takes no purchase until the store has sent the price', async () => {
  const device = createFakeDeviceServices();
  device.billing.getProduct.mockReturnValue(new Promise(() => undefined));

  await openPaywall({ device });

  expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
});

test('shows the price after a retry when the store was unreachable', async () => {
  const device = createFakeDeviceServices();
  device.billing.getProduct.mockRejectedValueOnce(new Error('unreachable'));
  await openPaywall({ device });
  await screen.findByText("Can't reach the store right now. Try again soon.");

  await pressButton('Retry');

  expect(await screen.findByText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test.each([
  ['pending', /as soon as the store approves/],
  ['cancelled', "Purchase cancelled. You weren't charged."],
])('explains a %s purchase', async (status, expectedText) => {
  const { device } = await openPaywall();
  device.billing.purchaseProduct.mockResolvedValue({ status });

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('confirms an unverified purchase without buying again', async () => {
  const { api, device } = await openPaywall();
  await pressButton(SUBSCRIBE_LABEL);
  await screen.findByText('Activate Pro');
  api.routes['POST /purchases'] = buildProUser();
  device.billing.getEntitlement.mockResolvedValue({ store: 'app_store', proof: 'proof' });

  await pressButton('Activate Pro');

  await screen.findByText('Welcome to Runback Pro.');
  expect(device.billing.purchaseProduct).toHaveBeenCalledTimes(1);
});

test("sends a subscriber to the store's subscription page", async () => {
  const { device } = await openPaywall({ routes: { 'GET /me': buildProUser() } });

  await pressButton('Manage subscription');

  expect(device.links.openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test.each(['Ended Feb 9, 2020', 'Pro ended Feb 9, 2020. You keep all your clips.'])(
  'tells a former subscriber "%s"',
  async expectedText => {
    const user = buildProUser({ isPro: false, proExpiresAt: new Date(2020, 1, 9).toISOString() });

    await openPaywall({ routes: { 'GET /me': user } });

    expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
  },
);

test('opens the terms of use', async () => {
  const { device } = await openPaywall();

  await pressButton('Terms of use');

  expect(device.links.openUrl).toHaveBeenCalledWith(device.config.termsOfUseUrl);
});
