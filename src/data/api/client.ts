import createClient, { type Client } from 'openapi-fetch';
import type { DeviceServices } from '@device/deviceServices';
import type { Network } from '@device/network';
import type { paths } from '@domain/generated/api';
import { createResponseError, hasErrorCode, RequestError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const API_CONTENT_TYPE_PATTERN = /^(application\/json|text\/csv|text\/calendar)/;

/** Every method rejects with a RequestError unless the API answers with a 2xx status. */
export type ApiClient = Client<paths>;

interface Authentication {
  token: string;
  onTokenRejected: () => void;
}

function isApiSuccess(response: Response): boolean {
  return (
    response.status === 204 ||
    (response.ok && API_CONTENT_TYPE_PATTERN.test(response.headers.get('content-type') ?? ''))
  );
}

async function sendWithTimeout(network: Network, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await network.sendRequest(request, controller.signal);
  } catch (error) {
    throw new RequestError(
      controller.signal.aborted ? 'timeout' : 'network',
      `${request.method} ${request.url}: ${String(error)}`,
    );
  } finally {
    clearTimeout(timeout);
  }
}

export function createApiClient(
  { config, network }: Pick<DeviceServices, 'config' | 'network'>,
  authentication?: Authentication,
): ApiClient {
  return createClient<paths>({
    baseUrl: config.apiUrl,
    headers: authentication && { authorization: `Bearer ${authentication.token}` },
    async fetch(request) {
      const response = await sendWithTimeout(network, request);
      if (isApiSuccess(response)) {
        return response;
      }
      const error = createResponseError(response.status, await response.text());
      if (hasErrorCode(error, 'unauthenticated')) {
        authentication?.onTokenRejected();
      }
      throw error;
    },
  });
}

/** Returns the body of an ApiClient call. `data` is always present, because the client rejects on every failure. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await call;
  return data as Body;
}
