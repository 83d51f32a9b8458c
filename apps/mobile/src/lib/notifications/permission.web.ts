import type { Permission } from '@/lib/permission';

/** Notices show inside the page, which needs no permission: the account's `pushOptIn` decides. */
export const readNotificationPermission = async (): Promise<Permission> => 'granted';

export const requestNotificationPermission = readNotificationPermission;
