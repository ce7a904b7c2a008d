import type { PermissionName, Permissions } from '@device/permissions';
import { recordOutput, switchStore } from './stores';

function hasPermission(name: PermissionName): Promise<boolean> {
  return Promise.resolve(switchStore.getState().permissions[name]);
}

export const permissions: Permissions = {
  hasPermission,
  requestPermission: hasPermission,
  openSettings: () => recordOutput('openedUrl', 'app-settings:'),
};
