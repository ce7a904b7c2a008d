import Config from 'react-native-config';
import type { DeviceServices } from '../deviceServices';
import { assets } from './assets';
import { createBilling } from './billing';
import { CameraView } from './CameraView';
import { createClockSettings } from './clockSettings';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { createKeepAwake } from './keepAwake';
import { createLinks } from './links';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { createPinnedNetwork } from './pinning';
import { createPushRegistrar } from './pushRegistrar';
import { parseReleaseConfig } from './releaseConfig';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import { installationStorage, storage } from './storage';
import { VideoPlayer } from './VideoPlayer';

/** The services that depend on the server and the store that a build uses. */
type BackendServices = Pick<DeviceServices, 'config' | 'network' | 'billing'>;

function createReleaseBackendServices(): BackendServices {
  const { apiHostName, publicKeyHashes, ...config } = parseReleaseConfig(Config);
  return {
    config,
    network: createPinnedNetwork(createNetwork(), apiHostName, publicKeyHashes),
    billing: createBilling(installationStorage),
  };
}

export function createNativeDeviceServices(backendServices = createReleaseBackendServices()): DeviceServices {
  return {
    ...backendServices,
    storage,
    secureStorage: createSecureStorage(installationStorage),
    files,
    assets,
    imagePicker,
    CameraView,
    VideoPlayer,
    DateTimePicker,
    clockSettings: createClockSettings(),
    permissions,
    notifications,
    pushRegistrar: createPushRegistrar(installationStorage),
    haptics,
    keepAwake: createKeepAwake(),
    sharing,
    links: createLinks(),
  };
}
