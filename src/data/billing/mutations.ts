import type { Entitlement } from '@device/billing';
import type { CurrentUser } from '@domain/generated/api';
import { readBody } from '../api/client';
import { isRejection } from '../api/errors';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';
import { readStoreResult } from './storeRequests';

/** 'unverified': the store took the payment, and the server has yet to verify its proof. */
export type PurchaseOutcome = 'active' | 'expired' | 'notFound' | 'pending' | 'cancelled' | 'unverified';

async function sendProof(
  { api, queryClient }: SessionContext,
  entitlement: Entitlement | null,
): Promise<PurchaseOutcome> {
  if (entitlement === null) {
    return 'notFound';
  }
  const user = await readBody(api.POST('/purchases', { body: entitlement }));
  // A GET /me that started before the proof arrived would restore the previous plan.
  await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
  const previousUser = queryClient.getQueryData<CurrentUser>(queryKeys.currentUser);
  queryClient.setQueryData(queryKeys.currentUser, user);
  if (user.isPro !== previousUser?.isPro || user.proExpiresAt !== previousUser.proExpiresAt) {
    invalidateQueries(queryClient, queryKeys.highlights.all, queryKeys.people.profile(user.id));
  }
  return user.isPro ? 'active' : 'expired';
}

export async function purchasePro(session: SessionContext): Promise<PurchaseOutcome> {
  const result = await readStoreResult(session.device.billing.purchaseProduct(session.userId));
  if (result.status !== 'purchased') {
    return result.status;
  }
  try {
    return await sendProof(session, result.entitlement);
  } catch (error) {
    if (isRejection(error)) {
      throw error;
    }
    return 'unverified';
  }
}

export async function restorePro(session: SessionContext): Promise<PurchaseOutcome> {
  return sendProof(session, await readStoreResult(session.device.billing.restorePurchases()));
}

/** Sends the latest proof that the store holds, without a prompt. */
export async function sendCurrentProof(session: SessionContext): Promise<PurchaseOutcome> {
  return sendProof(session, await readStoreResult(session.device.billing.getEntitlement()));
}
