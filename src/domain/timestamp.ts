import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A UTC time such as `2027-01-09T13:00:00.000Z`. String order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export type Timestamp = z.infer<typeof timestampSchema>;

export function toTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

/** Returns a time after `previous`, so that an edit wins a merge even if the clock was set back. */
export function getNextTimestamp(previous: Timestamp | undefined, nowMs: number): Timestamp {
  return toTimestamp(previous ? Math.max(nowMs, Date.parse(previous) + 1) : nowMs);
}

export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
