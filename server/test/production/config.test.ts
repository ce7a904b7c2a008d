import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { parseConfig } from '../../src/config.ts';
import { systemClock } from '../../src/lib/clock.ts';
import { createPurchaseVerifiers } from '../../src/stores/verifiers.ts';
import { createCertificate, createChain, signTransaction } from '../support/appStore.ts';
import { createServiceAccountKey } from '../support/googlePlay.ts';
import { PRODUCTION_SETTINGS } from '../support/productionBuild.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'runback-config-'));
after(() => rm(directory, { recursive: true }));

const HEADING = 'Invalid configuration. Set these in the environment or in server/.env (see server/.env.example):';
const environment = { ...PRODUCTION_SETTINGS, DATABASE_URL: 'postgres://db.runback.test', MEDIA_DIRECTORY: directory };

async function createFile(content) {
  const filePath = path.join(directory, randomUUID());
  await writeFile(filePath, content);
  return filePath;
}

for (const [name, value, reason] of [
  ['DATABASE_URL', 'mysql://db.runback.test', 'expected a URL that starts with postgres:// or postgresql://'],
  ['PUBLIC_URL', 'api.runback.test', 'expected a URL that starts with https:// or http://'],
  ['PORT', 'http', 'expected an integer from 0 to 65535'],
  ['URL_SIGNING_SECRET', '', 'is not set'],
  ['URL_SIGNING_SECRET', 'secret', 'expected at least 32 characters'],
  ['TRUSTED_PROXIES', 'true', 'expected IP addresses, CIDR ranges or "loopback", separated by commas'],
  ['TRUSTED_PROXIES', '0.0.0.0/0', 'a /0 range would let every client choose its own address'],
  ['ACCEPT_TEST_PURCHASES', 'sandbox', 'expected true or false'],
  ['APP_STORE_ROOT_CERTIFICATE_FILE', 'missing.cer', 'expected the path of a readable DER or PEM certificate'],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', 'package.json', 'expected the path of a readable JSON service account key'],
]) {
  test(`rejects "${value}" as ${name}`, () => {
    assert.throws(() => parseConfig({ ...environment, [name]: value }), {
      message: `${HEADING}\n  ${name}: ${reason}`,
    });
  });
}

test('uses the default for an empty optional setting', () => {
  assert.equal(parseConfig({ ...environment, PORT: '' }).PORT, 4000);
});

test('reads a list of trusted proxies', () => {
  const config = parseConfig({ ...environment, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,fd00::1' });

  assert.deepEqual(config.TRUSTED_PROXIES, ['loopback', '10.0.0.0/8', 'fd00::1']);
});

test('verifies App Store proofs against the configured certificate file', async () => {
  const root = createCertificate({ name: 'Test Root' });
  const filePath = await createFile(root.certificate.raw);
  const config = parseConfig({ ...environment, APP_STORE_ROOT_CERTIFICATE_FILE: filePath });
  const proof = await signTransaction(createChain(root));

  const purchase = await createPurchaseVerifiers(config, systemClock).app_store.verifyProof(proof);

  assert.deepEqual(purchase.expiresAt, new Date('2027-02-01'));
});

test('reads the Google Play service account from its key file', async () => {
  const filePath = await createFile(createServiceAccountKey('https://oauth.runback.test/token'));

  const config = parseConfig({ ...environment, GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: filePath });

  assert.equal(config.GOOGLE_PLAY_SERVICE_ACCOUNT.email, 'billing@runback.test');
});
