import type { AudioMode } from 'expo-audio';

/** The mode for short clips. Every mode sets `playsInSilentMode`, because iOS resets it to false. */
export const CLIP_AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'duckOthers',
  shouldPlayInBackground: false,
  allowsRecording: false,
};

/** `doNotMix` is what gives lock-screen controls and a pause for phone calls. */
export const BACKGROUND_AUDIO_MODE: Partial<AudioMode> = {
  ...CLIP_AUDIO_MODE,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: true,
};

export const RECORDING_AUDIO_MODE: Partial<AudioMode> = {
  ...CLIP_AUDIO_MODE,
  allowsRecording: true,
};
