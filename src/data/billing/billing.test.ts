import { buildProUser } from '@testing/builders/highlights';
import { buildCurrentUser, USER_ID } from '@testing/builders/users';
import { connectFakeApi, createErrorResponse } from '@testing/fakeApi';
import { createTestSessionContext } from '@testing/sessionContext';
import { queryKeys } from '../query/queryKeys';
import { startEntitlementSync } from './entitlementSync';
import { purchasePro, restorePro } from './mutations';

const SEND_PROOF = 'POST /purchases';
const ENTITLEMENT = { store: 'app_store', proof: 'proof' };

function createPhone({ cachedUser = buildCurrentUser(), response = buildProUser() } = {}) {
  const context = createTestSessionContext();
  const api = connectFakeApi(context.device, { [SEND_PROOF]: response });
  context.queryClient.setQueryData(queryKeys.currentUser, cachedUser);
  const isPro = () => context.queryClient.getQueryData(queryKeys.currentUser).isPro;
  return { context, api, billing: context.device.billing, isPro };
}

describe('purchasePro', () => {
  test("gives the store the user's id", async () => {
    const { context, billing } = createPhone();

    await purchasePro(context);

    expect(billing.purchaseProduct).toHaveBeenCalledWith(USER_ID);
  });

  test('activates Pro when the server verifies the proof', async () => {
    const { context, isPro } = createPhone();

    await purchasePro(context);

    expect(isPro()).toBe(true);
  });

  test('marks the reels as stale, whose hidden pins return', async () => {
    const { context } = createPhone();
    const reelKey = queryKeys.highlights.list({ type: 'reel', userId: USER_ID });
    context.queryClient.setQueryData(reelKey, { pages: [], pageParams: [] });

    await purchasePro(context);

    expect(context.queryClient.getQueryState(reelKey).isInvalidated).toBe(true);
  });

  test('reports a purchase as unverified when the server fails', async () => {
    const { context } = createPhone({ response: createErrorResponse(503, 'store_unavailable') });

    expect(await purchasePro(context)).toBe('unverified');
  });

  test("rejects another account's purchase", async () => {
    const { context } = createPhone({ response: createErrorResponse(409, 'purchase_in_use') });

    await expect(purchasePro(context)).rejects.toMatchObject({ code: 'purchase_in_use' });
  });

  test('rejects with store_unavailable when the store fails', async () => {
    const { context, billing } = createPhone();
    billing.purchaseProduct.mockRejectedValue(new Error('unreachable'));

    await expect(purchasePro(context)).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});

describe('restorePro', () => {
  test('reports a store account without a subscription', async () => {
    expect(await restorePro(createPhone().context)).toBe('notFound');
  });

  test('reports an expired subscription', async () => {
    const { context, billing } = createPhone({ response: buildCurrentUser() });
    billing.restorePurchases.mockResolvedValue(ENTITLEMENT);

    expect(await restorePro(context)).toBe('expired');
  });
});

describe('startEntitlementSync', () => {
  test('activates a purchase that the server has not seen', async () => {
    const { context, billing, isPro } = createPhone();
    billing.getEntitlement.mockResolvedValue(ENTITLEMENT);

    await startEntitlementSync(context).synchronize();

    expect(isPro()).toBe(true);
  });

  test('ends Pro after a revocation', async () => {
    const { context, billing, isPro } = createPhone({ cachedUser: buildProUser(), response: buildCurrentUser() });
    billing.getEntitlement.mockResolvedValue(ENTITLEMENT);

    await startEntitlementSync(context).synchronize();

    expect(isPro()).toBe(false);
  });

  test('keeps Pro while the store is unreachable', async () => {
    const { context, billing, isPro } = createPhone({ cachedUser: buildProUser() });
    billing.getEntitlement.mockRejectedValue(new Error('unreachable'));

    await Promise.allSettled([startEntitlementSync(context).synchronize()]);

    expect(isPro()).toBe(true);
  });

  test('sends no request when the store has no proof', async () => {
    const { context, api } = createPhone();

    await startEntitlementSync(context).synchronize();

    expect(api.listRequests(SEND_PROOF)).toEqual([]);
  });
});
