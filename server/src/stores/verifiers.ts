import type { Config } from '../config.ts';
import type { Clock } from '../lib/clock.ts';
import { createAppStoreVerifier } from './appStore/verifier.ts';
import { createGooglePlayVerifier } from './googlePlay/verifier.ts';
import type { PurchaseVerifiers } from './purchaseVerifier.ts';

export function createPurchaseVerifiers(config: Config, clock: Clock): PurchaseVerifiers {
  const { APP_STORE_ROOT_CERTIFICATE: rootCertificate, GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccount } = config;
  const options = { applicationId: config.APPLICATION_ID, acceptsTestPurchases: config.ACCEPT_TEST_PURCHASES };
  return {
    app_store: rootCertificate && createAppStoreVerifier({ ...options, rootCertificate }),
    google_play:
      serviceAccount &&
      createGooglePlayVerifier({ ...options, serviceAccount, clock, apiUrl: config.GOOGLE_PLAY_API_URL }),
  };
}
