import '../src/device/native/polyfills';
import { DevSettings, LogBox, NativeModules } from 'react-native';
import { createNativeDeviceServices } from '../src/device/native';
import { createNetwork } from '../src/device/native/network';
import { installationStorage } from '../src/device/native/storage';
import { registerApp } from '../src/ui/app/registerApp';
import { BILLING_OUTCOMES, createFakeBilling } from './fakes/billing';
import { FAKE_LEGAL_URLS } from './fakes/legalUrls';

const SERVER_PORT = 4000;

// @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks, which warn at each call site.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

// The development server runs on the machine that Metro served this bundle from.
const { scriptURL } = NativeModules.SourceCode.getConstants();
const hostName = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';

let billingOutcome = 'succeed';
for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Billing outcome: ${outcome}`, () => {
    billingOutcome = outcome;
  });
}

registerApp(
  createNativeDeviceServices({
    config: { apiUrl: `http://${hostName}:${SERVER_PORT}`, ...FAKE_LEGAL_URLS },
    network: createNetwork(),
    billing: createFakeBilling(installationStorage, () => billingOutcome),
  }),
);
