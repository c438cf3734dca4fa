import { requestRecordingPermissionsAsync } from 'expo-audio';

import type { Recording, VoiceRecorder } from '@/src/services/voiceRecorder/voiceRecorder';

async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(stream);
  recorder.start();
  return {
    stop: () =>
      new Promise((resolve) => {
        recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
        recorder.stop();
        stream.getTracks().forEach((track) => track.stop());
      }),
  };
}

/** Records into memory, because the browser preview has no file system. */
export function createBrowserVoiceRecorder(): VoiceRecorder {
  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    startRecording,
    deleteRecording: (uri) => URL.revokeObjectURL(uri),
  };
}
