import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { App } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { upsertUser } from '../src/routes/auth/queries.ts';
import { issueToken } from '../src/routes/auth/tokens.ts';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Account {
  id: string;
  token: string;
  /** Sends a request through `app` in process, with this account's bearer token. */
  injectRequest(method: HttpMethod, url: string, body?: InjectOptions['body']): Promise<LightMyRequestResponse>;
}

/** Signs `email` in without a code. A new account has no profile. */
export async function createAccount(app: App, { database, clock }: Dependencies, email: string): Promise<Account> {
  const { id } = await upsertUser(database, email, clock.getCurrentTime());
  const token = await issueToken(database, id, clock.getCurrentTime());
  return {
    id,
    token,
    injectRequest: (method, url, body) =>
      app.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } }),
  };
}
