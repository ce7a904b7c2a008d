import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Files } from './files';
import type { Links } from './links';
import type { CameraViewProps, ImagePicker, VideoPlayerProps } from './media';
import type { Network } from './network';
import type { LocalNotifications, PushRegistrar } from './notifications';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

export interface AppConfig {
  /** Absolute, without a trailing slash. */
  apiUrl: string;
  privacyPolicyUrl: string;
  termsOfUseUrl: string;
}

export interface ClockSettings {
  uses24HourClock(): boolean;
}

export interface Haptics {
  /** 'alarm' is a vibration long enough to notice during play. */
  playHaptic(kind: 'selection' | 'impact' | 'success' | 'alarm'): void;
}

export interface Assets {
  /** Returns the text of a file that ships with the app. `path` is relative to the project's assets directory. */
  readAsset(path: string): Promise<string>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

/** Everything that the app needs from the phone. Each entry point injects its own implementation. */
export interface DeviceServices {
  config: AppConfig;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: Network;
  files: Files;
  assets: Assets;
  imagePicker: ImagePicker;
  CameraView: ComponentType<CameraViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  clockSettings: ClockSettings;
  permissions: Permissions;
  notifications: LocalNotifications;
  pushRegistrar: PushRegistrar;
  billing: Billing;
  haptics: Haptics;
  keepAwake: KeepAwake;
  sharing: Sharing;
  links: Links;
}
