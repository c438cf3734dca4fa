import { isEqual, noop } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import { EMPTY_REMINDER_PLAN, planReminders, type ReminderPlan } from '@/src/domain/reminderPlan';
import type { Reminders } from '@/src/services/reminders/reminders';
import {
  selectDueReminderTimes,
  selectIsInForeground,
  selectReminderPermission,
  setDueReminderTimes,
} from '@/src/store/deviceSlice';
import { selectCards, selectIsOnboarded, selectSettings } from '@/src/store/progress/selectors';
import type { AppStore, RootState } from '@/src/store/store';

/** A change of any of these values plans the reminders again. */
function selectTriggers(state: RootState) {
  return {
    isOnboarded: selectIsOnboarded(state),
    isInForeground: selectIsInForeground(state),
    permission: selectReminderPermission(state),
    settings: selectSettings(state),
    cards: selectCards(state),
  };
}

/** The system does not report a delivery, so a reminder whose time has passed counts as fired. */
function selectLastFiredAtMs(state: RootState, nowMs: number): number | null {
  const { scheduledAtMs, lastFiredAtMs } = selectDueReminderTimes(state);
  return scheduledAtMs !== null && scheduledAtMs <= nowMs ? scheduledAtMs : lastFiredAtMs;
}

/** Keeps the pending notifications equal to the plan. Returns a function that stops it. */
export function startReminderUpdates(store: AppStore, reminders: Reminders): () => void {
  let triggers = selectTriggers(store.getState());
  let appliedPlan: ReminderPlan | undefined;
  let lastUpdate = Promise.resolve();

  async function applyCurrentPlan() {
    const { isOnboarded, permission, settings, cards } = triggers;
    if (permission === null) return;
    const nowMs = Date.now();
    const lastFiredAtMs = selectLastFiredAtMs(store.getState(), nowMs);
    const plan =
      isOnboarded && permission === 'granted'
        ? planReminders({ settings, cards, lastFiredAtMs, nowMs })
        : EMPTY_REMINDER_PLAN;
    if (isEqual(plan, appliedPlan)) return;

    // If a call below rejects, the next trigger applies the whole plan again.
    appliedPlan = undefined;
    const { dailyTime, due } = plan;
    if (!dailyTime || !due) await reminders.cancelAll();
    if (dailyTime) await reminders.schedule(dailyTime);
    if (due) await reminders.scheduleDue(due.count, due.fireAtMs);
    appliedPlan = plan;
    store.dispatch(setDueReminderTimes({ scheduledAtMs: due?.fireAtMs ?? null, lastFiredAtMs }));
  }

  return store.subscribe(() => {
    const nextTriggers = selectTriggers(store.getState());
    if (shallowEqual(nextTriggers, triggers)) return;
    triggers = nextTriggers;
    lastUpdate = lastUpdate.then(applyCurrentPlan).catch(noop);
  });
}
