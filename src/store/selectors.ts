// Everything that screens and hooks select.
export {
  selectAccountError,
  selectAccountIdentifier,
  selectAuthMethods,
  selectChallenge,
  selectHasOwnerConflict,
  selectIsAccountRequestPending,
  selectIsSessionExpired,
  selectIsSignedIn,
} from '@/src/store/account/accountSlice';
export {
  selectAdsRemoved,
  selectHasUnreadableData,
  selectIsOnline,
  selectIsWriteFailing,
  selectReminderPermission,
} from '@/src/store/deviceSlice';
export * from '@/src/store/progress/selectors';
export * from '@/src/store/sync/selectors';
