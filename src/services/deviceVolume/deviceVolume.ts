export interface DeviceVolume {
  /** Whether the media volume is 0. */
  isMuted(): Promise<boolean>;
}
