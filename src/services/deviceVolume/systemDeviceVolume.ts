import { getVolume } from 'react-native-volume-manager';

import type { DeviceVolume } from '@/src/services/deviceVolume/deviceVolume';

export function createSystemDeviceVolume(): DeviceVolume {
  return { isMuted: async () => (await getVolume()).volume === 0 };
}
