import type { AdUnlock } from '@/src/services/adUnlock/adUnlock';
import type { Api } from '@/src/services/api/api';
import type { Audio } from '@/src/services/audio/audio';
import type { BackgroundAudio } from '@/src/services/backgroundAudio/backgroundAudio';
import type { Billing } from '@/src/services/billing/billing';
import type { Connectivity } from '@/src/services/connectivity/connectivity';
import type { DeviceVolume } from '@/src/services/deviceVolume/deviceVolume';
import type { Haptics } from '@/src/services/haptics/haptics';
import type { Reminders } from '@/src/services/reminders/reminders';
import type { TimePicker } from '@/src/services/timePicker/timePicker';
import type { TokenStore } from '@/src/services/tokenStore/tokenStore';
import type { VoiceRecorder } from '@/src/services/voiceRecorder/voiceRecorder';
import type { WakeLock } from '@/src/services/wakeLock/wakeLock';

/** The device and the server, as an entry point hands them to the app. */
export type Services = {
  adUnlock: AdUnlock;
  api: Api;
  audio: Audio;
  backgroundAudio: BackgroundAudio;
  billing: Billing;
  connectivity: Connectivity;
  createUuid: () => string;
  deviceVolume: DeviceVolume;
  haptics: Haptics;
  reminders: Reminders;
  TimePicker: TimePicker;
  tokenStore: TokenStore;
  voiceRecorder: VoiceRecorder;
  wakeLock: WakeLock;
};
