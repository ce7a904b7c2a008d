import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { addMilliseconds, HOUR_MS } from '../../lib/clock.ts';

const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

const keyFileSchema = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });

/** `content` is the JSON key file that the Google Cloud console creates. */
export function parseServiceAccount(content: Buffer): ServiceAccount {
  const keyFile = keyFileSchema.parse(JSON.parse(content.toString()));
  return {
    email: keyFile.client_email,
    privateKey: createPrivateKey(keyFile.private_key),
    tokenUrl: keyFile.token_uri,
  };
}

/** The form that `tokenUrl` exchanges for an access token (RFC 7523). */
export async function createTokenRequestBody(account: ServiceAccount, now: Date): Promise<URLSearchParams> {
  const assertion = await new SignJWT({ scope: ANDROID_PUBLISHER_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.email)
    .setAudience(account.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, HOUR_MS))
    .sign(account.privateKey);
  return new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
}
