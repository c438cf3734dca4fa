import type { DeviceVolume } from '@/src/services/deviceVolume/deviceVolume';

type FakeDeviceVolume = DeviceVolume & { volume: number };

export function createFakeDeviceVolume(): FakeDeviceVolume {
  const deviceVolume: FakeDeviceVolume = {
    volume: 1,
    isMuted: async () => deviceVolume.volume === 0,
  };
  return deviceVolume;
}
