import type { ComponentType } from 'react';

export type TimePickerProps = {
  /** A local time as `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
  /** Called when a picker that is a dialog closes. An inline picker never calls it. */
  onClose: () => void;
};

/** A picker that is open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
