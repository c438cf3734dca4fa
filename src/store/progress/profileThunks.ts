import { toLocalDate } from '@/src/domain/localDate';
import { createProfile } from '@/src/domain/progress';
import type { Profile } from '@/src/domain/records';
import { changeSettings, type Settings } from '@/src/domain/settings';
import { getNextTimestamp } from '@/src/domain/timestamp';
import { selectIsOnboarded, selectUnlockedSetIds } from '@/src/store/progress/selectors';
import { recordsChanged } from '@/src/store/sharedActions';
import type { AppThunk } from '@/src/store/store';
import { syncProgress } from '@/src/store/sync/syncThunks';

function saveProfile(profile: Profile): AppThunk {
  return (dispatch) => {
    dispatch(recordsChanged({ profile }));
    void dispatch(syncProgress());
  };
}

/** Creates the profile, unless an account's profile has arrived during onboarding. */
export function completeOnboarding(settings: Partial<Settings>): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsOnboarded(getState())) dispatch(saveProfile(createProfile(settings, Date.now())));
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState) => {
    const { profile } = getState().progress;
    if (!profile) return;
    const settings = changeSettings(profile.settings, changes);
    const settingsUpdatedAt = getNextTimestamp(profile.settingsUpdatedAt, Date.now());
    dispatch(saveProfile({ ...profile, settings, settingsUpdatedAt }));
  };
}

/** Unlocks the set until the end of the local day. */
export function unlockExtendedSet(setId: string): AppThunk {
  return (dispatch, getState) => {
    const { profile } = getState().progress;
    const date = toLocalDate(Date.now());
    if (!profile || selectUnlockedSetIds(getState(), date).includes(setId)) return;
    const extendedUnlocks = [...profile.extendedUnlocks, { setId, date }];
    dispatch(saveProfile({ ...profile, extendedUnlocks }));
  };
}
