export type PermissionName = 'camera' | 'microphone' | 'notifications';

export interface Permissions {
  hasPermission(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and returns whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
