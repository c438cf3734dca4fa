import type { VoiceRecorder } from '@/src/services/voiceRecorder/voiceRecorder';

export const FAKE_RECORDING_URI = 'file:///cache/recording.m4a';

type FakeVoiceRecorder = VoiceRecorder & {
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  isRecording: boolean;
  storedUris: Set<string>;
};

export function createFakeVoiceRecorder(): FakeVoiceRecorder {
  const recorder: FakeVoiceRecorder = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    isRecording: false,
    storedUris: new Set(),
    async requestPermission() {
      recorder.permissionRequestCount += 1;
      return recorder.isPermissionGranted;
    },
    async startRecording() {
      recorder.isRecording = true;
      recorder.storedUris.add(FAKE_RECORDING_URI);
      return {
        async stop() {
          recorder.isRecording = false;
          return FAKE_RECORDING_URI;
        },
      };
    },
    deleteRecording: (uri) => void recorder.storedUris.delete(uri),
  };
  return recorder;
}
