import dayjs from 'dayjs';

/** Returns the local time of `timeMs` as `HH:mm`. */
export function toTimeOfDay(timeMs: number): string {
  return dayjs(timeMs).format('HH:mm');
}

export function parseTimeOfDay(timeOfDay: string): { hour: number; minute: number } {
  const [hour, minute] = timeOfDay.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

/** Returns the time at `timeOfDay` on the local date of `timeMs`. */
export function setTimeOfDay(timeMs: number, timeOfDay: string): number {
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  return dayjs(timeMs).hour(hour).minute(minute).startOf('minute').valueOf();
}
