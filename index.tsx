import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { App } from '@/src/App';
import { createUnavailableAdUnlock } from '@/src/services/adUnlock/unavailableAdUnlock';
import { createHttpApi } from '@/src/services/api/httpApi';
import { createExpoAudio } from '@/src/services/audio/expoAudio';
import { createExpoBackgroundAudio } from '@/src/services/backgroundAudio/expoBackgroundAudio';
import { createUnavailableBilling } from '@/src/services/billing/unavailableBilling';
import { createExpoConnectivity } from '@/src/services/connectivity/expoConnectivity';
import { createSystemDeviceVolume } from '@/src/services/deviceVolume/systemDeviceVolume';
import { createExpoHaptics } from '@/src/services/haptics/expoHaptics';
import { createExpoReminders } from '@/src/services/reminders/expoReminders';
import type { Services } from '@/src/services/services';
import { NativeTimePicker } from '@/src/services/timePicker/NativeTimePicker';
import { createSecureTokenStore } from '@/src/services/tokenStore/secureTokenStore';
import { createExpoVoiceRecorder } from '@/src/services/voiceRecorder/expoVoiceRecorder';
import { createExpoWakeLock } from '@/src/services/wakeLock/expoWakeLock';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services: Services = {
  adUnlock: createUnavailableAdUnlock(),
  api: createHttpApi(apiUrl),
  audio: createExpoAudio(),
  backgroundAudio: createExpoBackgroundAudio(),
  billing: createUnavailableBilling(),
  connectivity: createExpoConnectivity(),
  createUuid: randomUUID,
  deviceVolume: createSystemDeviceVolume(),
  haptics: createExpoHaptics(),
  reminders: createExpoReminders(),
  TimePicker: NativeTimePicker,
  tokenStore: createSecureTokenStore(),
  voiceRecorder: createExpoVoiceRecorder(),
  wakeLock: createExpoWakeLock(),
};

registerRootComponent(() => <App services={services} />);
