import { z } from 'zod';
import { addMilliseconds, MINUTE_MS, type Clock } from '../../lib/clock.ts';
import { ApiError } from '../../lib/errors.ts';
import { createTokenRequestBody, type ServiceAccount } from './serviceAccount.ts';

/** One proof takes up to three requests, which together must end before the app's own request times out. */
const REQUEST_TIMEOUT_MS = 4000;
/** The statuses for a purchase token that is malformed, unknown, or more than 60 days past its expiry. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** With the default `type`, voidedpurchases.list omits subscriptions. */
const VOIDED_TYPE_WITH_SUBSCRIPTIONS = '1';

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** The fields of Google's SubscriptionPurchaseV2 that decide the entitlement. A pending purchase has no times. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: z.coerce.date().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
});

export type Subscription = z.infer<typeof subscriptionSchema>;

/** Google omits an empty list. */
const voidedPurchasesSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export interface GooglePlayClientOptions {
  apiUrl: string;
  applicationId: string;
  serviceAccount: ServiceAccount;
  clock: Clock;
}

/** Each method throws store_unavailable when Google fails, does not answer or refuses the service account. */
interface GooglePlayClient {
  findSubscription(purchaseToken: string): Promise<Subscription | undefined>;
  acknowledgeSubscription(productId: string, purchaseToken: string): Promise<void>;
  listVoidedTokens(): Promise<string[]>;
}

interface StoreResponse {
  operationName: string;
  status: number;
  /** Undefined unless the response holds JSON. */
  body: unknown;
}

/** The message names the operation and not the URL, which holds the purchase token. */
function createUnavailableError(operationName: string, reason: string): ApiError {
  return new ApiError('store_unavailable', `Google Play ${operationName} failed: ${reason}`);
}

async function sendRequest(operationName: string, url: string, init: RequestInit): Promise<StoreResponse> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    return { operationName, status: response.status, body: await response.json().catch(() => undefined) };
  } catch {
    throw createUnavailableError(operationName, 'no response');
  }
}

function parseResponse<Body>({ operationName, status, body }: StoreResponse, schema: z.ZodType<Body>): Body {
  if (status >= 300) {
    throw createUnavailableError(operationName, `status ${status}`);
  }
  const result = schema.safeParse(body);
  if (!result.success) {
    throw createUnavailableError(operationName, 'unexpected response body');
  }
  return result.data;
}

export function createGooglePlayClient(options: GooglePlayClientOptions): GooglePlayClient {
  const { apiUrl, applicationId, serviceAccount, clock } = options;
  let accessToken: { value: string; refreshAt: Date } | undefined;

  async function getAccessToken(): Promise<string> {
    const now = clock.getCurrentTime();
    if (!accessToken || accessToken.refreshAt <= now) {
      const body = await createTokenRequestBody(serviceAccount, now);
      const response = await sendRequest('token request', serviceAccount.tokenUrl, { method: 'POST', body });
      const grant = parseResponse(response, accessTokenSchema);
      accessToken = { value: grant.access_token, refreshAt: addMilliseconds(now, grant.expires_in * 1000 - MINUTE_MS) };
    }
    return accessToken.value;
  }

  async function sendApiRequest(operationName: string, method: string, path: string): Promise<StoreResponse> {
    const url = `${apiUrl}/androidpublisher/v3/applications/${applicationId}/purchases/${path}`;
    const headers = { authorization: `Bearer ${await getAccessToken()}` };
    const response = await sendRequest(operationName, url, { method, headers });
    if (response.status === 401) {
      accessToken = undefined;
    }
    return response;
  }

  async function listVoidedTokens(pageToken?: string): Promise<string[]> {
    const query = new URLSearchParams({ type: VOIDED_TYPE_WITH_SUBSCRIPTIONS, ...(pageToken && { token: pageToken }) });
    const response = await sendApiRequest('voidedpurchases.list', 'GET', `voidedpurchases?${query.toString()}`);
    const { voidedPurchases, tokenPagination } = parseResponse(response, voidedPurchasesSchema);
    const laterTokens = tokenPagination?.nextPageToken ? await listVoidedTokens(tokenPagination.nextPageToken) : [];
    return [...voidedPurchases.map(purchase => purchase.purchaseToken), ...laterTokens];
  }

  return {
    listVoidedTokens,

    async findSubscription(purchaseToken) {
      const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendApiRequest('subscriptionsv2.get', 'GET', path);
      return UNKNOWN_TOKEN_STATUSES.includes(response.status) ? undefined : parseResponse(response, subscriptionSchema);
    },

    async acknowledgeSubscription(productId, purchaseToken) {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      parseResponse(await sendApiRequest('subscriptions.acknowledge', 'POST', path), z.unknown());
    },
  };
}
