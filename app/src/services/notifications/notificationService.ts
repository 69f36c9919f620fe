import type { PermissionStatus } from '../serviceTypes';

export interface NotificationService {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
