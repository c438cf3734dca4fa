import { randomUUID } from 'node:crypto';

import { createFakeAdUnlock } from '@/dev/standIns/fakeAdUnlock';
import { createFakeAudio } from '@/dev/standIns/fakeAudio';
import { createFakeBackgroundAudio } from '@/dev/standIns/fakeBackgroundAudio';
import { createFakeBilling } from '@/dev/standIns/fakeBilling';
import { createFakeConnectivity } from '@/dev/standIns/fakeConnectivity';
import { createFakeDeviceVolume } from '@/dev/standIns/fakeDeviceVolume';
import { createFakeHaptics } from '@/dev/standIns/fakeHaptics';
import { createFakeReminders } from '@/dev/standIns/fakeReminders';
import { createFakeTokenStore } from '@/dev/standIns/fakeTokenStore';
import { createFakeVoiceRecorder } from '@/dev/standIns/fakeVoiceRecorder';
import { createFakeWakeLock } from '@/dev/standIns/fakeWakeLock';
import { createInMemoryServer } from '@/dev/standIns/inMemoryServer';
import { StepperTimePicker } from '@/dev/standIns/StepperTimePicker';
import type { Services } from '@/src/services/services';

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns the stand-ins of one simulated phone. Phones that share `server` share accounts. */
export function createTestServices(server = createInMemoryServer()) {
  return {
    adUnlock: createFakeAdUnlock(),
    api: server.createClient(),
    audio: createFakeAudio(),
    backgroundAudio: createFakeBackgroundAudio(),
    billing: createFakeBilling(),
    connectivity: createFakeConnectivity(),
    createUuid: randomUUID,
    deviceVolume: createFakeDeviceVolume(),
    haptics: createFakeHaptics(),
    reminders: createFakeReminders(),
    TimePicker: StepperTimePicker,
    tokenStore: createFakeTokenStore(),
    voiceRecorder: createFakeVoiceRecorder(),
    wakeLock: createFakeWakeLock(),
  } satisfies Services;
}
