import type { DeviceServices } from '@device/deviceServices';
import { createFakeBilling } from '../../fakes/billing';
import { FAKE_LEGAL_URLS } from '../../fakes/legalUrls';
import { assets } from './assets';
import { CameraView } from './CameraView';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { installPreviewControls } from './previewControls';
import { PROXY_URL } from './proxy';
import { pushRegistrar } from './pushRegistrar';
import { sharing } from './sharing';
import { createPrefixedStorage, secureStorage } from './storage';
import { switchStore } from './stores';
import { VideoPlayer } from './VideoPlayer';

export function createPreviewDeviceServices(): DeviceServices {
  installPreviewControls();
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    config: { apiUrl: PROXY_URL, ...FAKE_LEGAL_URLS },
    storage: createPrefixedStorage('app:'),
    secureStorage,
    network,
    files,
    assets,
    imagePicker,
    CameraView,
    VideoPlayer,
    DateTimePicker,
    clockSettings: { uses24HourClock: () => !hour12 },
    permissions,
    notifications,
    pushRegistrar,
    billing: createFakeBilling(createPrefixedStorage('billing:'), () => switchStore.getState().billingOutcome),
    haptics: { playHaptic: () => undefined },
    keepAwake: { acquireWakeLock: () => () => undefined },
    sharing,
    links,
  };
}
