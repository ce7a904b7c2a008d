import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { after } from 'node:test';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { parseServiceAccount } from '../../src/stores/googlePlay/serviceAccount.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.runback/purchases';
const CLIENT_EMAIL = 'billing@runback.test';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export function createServiceAccountKey(tokenUrl) {
  return JSON.stringify({
    type: 'service_account',
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: tokenUrl,
  });
}

export function buildSubscription({
  state = 'ACTIVE',
  buyerId = undefined,
  productId = 'app.runback.pro.monthly',
  expiryTime = '2027-02-01T00:00:00Z',
  ...fields
} = {}) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: '2027-01-01T00:00:00.123456789Z',
    lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: true } }],
    externalAccountIdentifiers: buyerId && { obfuscatedExternalAccountId: buyerId },
    ...fields,
  };
}

/** Serves Google's token endpoint and the three Play Developer API methods on a loopback port. */
export async function startGooglePlayMock(clock) {
  const subscriptionsByToken = new Map();
  const voidedTokens = [];
  const accessTokens = new Set();
  const failuresByOperation = new Map();
  const app = Fastify({ forceCloseConnections: true });

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, text) =>
    Object.fromEntries(new URLSearchParams(text)),
  );

  app.addHook('onRequest', (request, reply, done) => {
    const { operation } = request.routeOptions.config;
    const sendFailure = failuresByOperation.get(operation);
    failuresByOperation.delete(operation);
    if (sendFailure) {
      sendFailure(reply);
    } else if (operation !== 'token' && !accessTokens.has(request.headers.authorization?.replace('Bearer ', ''))) {
      reply.code(401).send({ error: { code: 401, status: 'UNAUTHENTICATED' } });
    } else {
      done();
    }
  });

  app.post('/token', { config: { operation: 'token' } }, async ({ body }, reply) => {
    const expectedClaims = { issuer: CLIENT_EMAIL, audience: `${apiUrl}/token`, currentDate: clock.getCurrentTime() };
    const { payload } = await jwtVerify(body.assertion, publicKey, { ...expectedClaims, algorithms: ['RS256'] });
    if (
      body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 };
  });

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, { config: { operation: 'get' } }, ({ params }, reply) => {
    const subscription = subscriptionsByToken.get(params.token);
    reply.code(subscription ? 200 : 400).send(subscription ?? { error: { code: 400, message: 'Invalid Value' } });
  });

  app.post(
    `${PURCHASES_PATH}/subscriptions/app.runback.pro.monthly/tokens/:token([^:]+)::acknowledge`,
    { config: { operation: 'acknowledge' } },
    ({ params }, reply) => {
      const subscription = subscriptionsByToken.get(params.token);
      const wasPending = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      reply.code(wasPending ? 204 : 400).send();
    },
  );

  // A page holds one purchase, and its token is the index of the next.
  app.get(`${PURCHASES_PATH}/voidedpurchases`, { config: { operation: 'listVoided' } }, ({ query }) => {
    const tokens = query.type === '1' ? voidedTokens : [];
    const index = Number(query.token ?? 0);
    return {
      voidedPurchases: index < tokens.length ? [{ purchaseToken: tokens[index] }] : undefined,
      tokenPagination: index + 1 < tokens.length ? { nextPageToken: String(index + 1) } : undefined,
    };
  });

  const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  after(() => app.close());

  return {
    apiUrl,
    serviceAccount: parseServiceAccount(Buffer.from(createServiceAccountKey(`${apiUrl}/token`))),
    subscriptionsByToken,
    voidedTokens,
    accessTokens,
    /** `operation` is a route's `config.operation`. `sendFailure` receives the reply to its next request. */
    failNextRequest: (operation, sendFailure) => failuresByOperation.set(operation, sendFailure),
  };
}
