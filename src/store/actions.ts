// Everything that screens and hooks dispatch.
export {
  cancelSignIn,
  clearAccountError,
  dismissSessionExpiry,
} from '@/src/store/account/accountSlice';
export * from '@/src/store/account/signInThunks';
export * from '@/src/store/account/signOutThunks';
export { dismissUnreadableDataNotice } from '@/src/store/deviceSlice';
export { appBackgrounded, appForegrounded } from '@/src/store/lifecycleThunks';
export * from '@/src/store/planThunks';
export type { ActivityResult } from '@/src/store/progress/finishActivity';
export * from '@/src/store/progress/lessonThunks';
export * from '@/src/store/progress/profileThunks';
export * from '@/src/store/progress/reviewThunks';
export { requestReminderPermission } from '@/src/store/reminders/permissionThunks';
export { syncNow } from '@/src/store/sync/syncThunks';
