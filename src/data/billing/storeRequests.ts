import { RequestError } from '../api/errors';

/** Returns the result of a Billing call, and gives its failure the code that the server uses for an unreachable store. */
export async function readStoreResult<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    throw new RequestError('store_unavailable', `the store request failed: ${String(error)}`);
  }
}
