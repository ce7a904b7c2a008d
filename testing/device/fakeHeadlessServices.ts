import { readFile } from 'node:fs/promises';
import type { DeviceServices } from '@device/deviceServices';
import { createLinkEmitter } from '@device/native/linkEmitter';
import { FAKE_LEGAL_URLS } from '../../dev/fakes/legalUrls';
import { createFakeNetwork } from './fakeNetwork';
import { createMemoryFiles } from './memoryFiles';
import { createMemorySecureStorage, createMemoryStorage } from './memoryStorage';

function createAsyncMock(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

/** The fake services without the components, for tests that run without React Native. */
export function createFakeHeadlessServices() {
  return {
    config: { apiUrl: 'https://api.runback.test', ...FAKE_LEGAL_URLS },
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    network: createFakeNetwork(),
    assets: { readAsset: (path: string) => readFile(`assets/${path}`, 'utf8') },
    files: createMemoryFiles(),
    imagePicker: { pickImage: createAsyncMock({ uri: 'file:///tmp/image.jpg', width: 800, height: 600 }) },
    clockSettings: { uses24HourClock: jest.fn(() => false) },
    permissions: {
      hasPermission: createAsyncMock(true),
      requestPermission: createAsyncMock(true),
      openSettings: createAsyncMock(),
    },
    notifications: {
      displayNotification: createAsyncMock(),
      cancelNotification: createAsyncMock(),
      replaceReminders: createAsyncMock(),
      clearNotifications: createAsyncMock(),
    },
    pushRegistrar: {
      getRegistration: createAsyncMock({ token: '7b0e6a52-3c1d-4f7e-9a40-5d2c8e1b6f93', platform: 'ios' }),
      registerBackgroundTask: jest.fn(),
    },
    billing: {
      getProduct: createAsyncMock({ displayPrice: '$3.99' }),
      purchaseProduct: createAsyncMock({ status: 'purchased', entitlement: { store: 'app_store', proof: 'proof' } }),
      restorePurchases: createAsyncMock(null),
      getEntitlement: createAsyncMock(null),
    },
    haptics: { playHaptic: jest.fn() },
    keepAwake: { acquireWakeLock: jest.fn(() => jest.fn()) },
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      shareTextFile: createAsyncMock(),
      shareViewImage: createAsyncMock(),
      copyText: jest.fn(),
    },
    links: { ...createLinkEmitter(), openUrl: createAsyncMock(), openDirections: createAsyncMock() },
  } satisfies Omit<DeviceServices, 'CameraView' | 'VideoPlayer' | 'DateTimePicker'>;
}
