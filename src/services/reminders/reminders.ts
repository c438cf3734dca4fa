/** `requestable` can still show the system's prompt; `denied` changes only in system settings. */
export type ReminderPermission = 'granted' | 'requestable' | 'denied';

export interface Reminders {
  /** Reads the permission without prompting. */
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openSystemSettings(): Promise<void>;
  /** Replaces the daily reminder. `time` is local, as `HH:mm`. */
  schedule(time: string): Promise<void>;
  /** Replaces the due-review reminder. */
  scheduleDue(count: number, fireAtMs: number): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once per tap on the due-review reminder, including a tap that launched the
   * app. Returns a function that unsubscribes.
   */
  subscribeToDueReminderTaps(listener: () => void): () => void;
}
