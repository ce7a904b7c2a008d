import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';
import type { Permissions } from '../permissions';

function getPlatformPermission(name: 'camera' | 'microphone'): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  const permissionByName =
    Platform.OS === 'ios'
      ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }
      : { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO };
  return permissionByName[name];
}

export const permissions: Permissions = {
  async hasPermission(name) {
    if (name === 'notifications') {
      return (await checkNotifications()).status === 'granted';
    }
    return (await check(getPlatformPermission(name))) === 'granted';
  },
  async requestPermission(name) {
    if (name === 'notifications') {
      return (await requestNotifications(['alert', 'sound'])).status === 'granted';
    }
    return (await request(getPlatformPermission(name))) === 'granted';
  },
  openSettings: () => openSettings(),
};
