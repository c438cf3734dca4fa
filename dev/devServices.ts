import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createBrowserTokenStore } from '@/dev/standIns/browserTokenStore';
import { createBrowserVoiceRecorder } from '@/dev/standIns/browserVoiceRecorder';
import { createFakeAdUnlock } from '@/dev/standIns/fakeAdUnlock';
import { createFakeBilling } from '@/dev/standIns/fakeBilling';
import { createFakeDeviceVolume } from '@/dev/standIns/fakeDeviceVolume';
import { createFakeReminders } from '@/dev/standIns/fakeReminders';
import { addOfflineOverride, addPermissionOverride } from '@/dev/standIns/overrides';
import { StepperTimePicker } from '@/dev/standIns/StepperTimePicker';
import { createHttpApi } from '@/src/services/api/httpApi';
import { createExpoAudio } from '@/src/services/audio/expoAudio';
import { createExpoBackgroundAudio } from '@/src/services/backgroundAudio/expoBackgroundAudio';
import { createExpoConnectivity } from '@/src/services/connectivity/expoConnectivity';
import { createExpoHaptics } from '@/src/services/haptics/expoHaptics';
import { createExpoReminders } from '@/src/services/reminders/expoReminders';
import type { Services } from '@/src/services/services';
import { NativeTimePicker } from '@/src/services/timePicker/NativeTimePicker';
import { createSecureTokenStore } from '@/src/services/tokenStore/secureTokenStore';
import { createExpoVoiceRecorder } from '@/src/services/voiceRecorder/expoVoiceRecorder';
import { createExpoWakeLock } from '@/src/services/wakeLock/expoWakeLock';

const API_PORT = 8080;
const isBrowser = Platform.OS === 'web';

/** The Go server runs on the machine that serves the bundle, so a phone on its network finds it. */
function getApiUrl(): string {
  const { hostname } = isBrowser ? location : new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}

export const standIns = {
  adUnlock: createFakeAdUnlock(),
  billing: createFakeBilling(AsyncStorage),
  connectivity: addOfflineOverride(createExpoConnectivity()),
  deviceVolume: createFakeDeviceVolume(),
  reminders: addPermissionOverride(isBrowser ? createFakeReminders() : createExpoReminders()),
};

export const devServices: Services = {
  ...standIns,
  api: createHttpApi(getApiUrl()),
  audio: createExpoAudio(),
  backgroundAudio: createExpoBackgroundAudio(),
  createUuid: randomUUID,
  haptics: createExpoHaptics(),
  TimePicker: isBrowser ? StepperTimePicker : NativeTimePicker,
  tokenStore: isBrowser ? createBrowserTokenStore() : createSecureTokenStore(),
  voiceRecorder: isBrowser ? createBrowserVoiceRecorder() : createExpoVoiceRecorder(),
  wakeLock: createExpoWakeLock(),
};
