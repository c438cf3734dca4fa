import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { CLIP_AUDIO_MODE, RECORDING_AUDIO_MODE } from '@/src/services/audio/audioModes';
import type { Recording, VoiceRecorder } from '@/src/services/voiceRecorder/voiceRecorder';

// On Android even a request for a granted permission can send the app to the background.
async function requestPermission(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}

async function startRecording(): Promise<Recording> {
  const preset = RecordingPresets.HIGH_QUALITY;
  // The native recorder reads its platform's options from the top level.
  const recorder = new AudioModule.AudioRecorder({
    ...preset,
    ...(Platform.OS === 'ios' ? preset.ios : preset.android),
  });

  async function releaseRecorder() {
    recorder.release();
    await setAudioModeAsync(CLIP_AUDIO_MODE);
  }

  try {
    await setAudioModeAsync(RECORDING_AUDIO_MODE);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    async stop() {
      try {
        await recorder.stop();
        if (!recorder.uri) throw new Error('recorder.uri is null after stop()');
        return recorder.uri;
      } finally {
        await releaseRecorder();
      }
    },
  };
}

export function createExpoVoiceRecorder(): VoiceRecorder {
  return {
    requestPermission,
    startRecording,
    deleteRecording: (uri) => new File(uri).delete(),
  };
}
