export interface Recording {
  /** Ends the recording and returns the URI of its temporary file. */
  stop(): Promise<string>;
}

export interface VoiceRecorder {
  /** Shows the system's prompt at first use, and resolves to whether the microphone is allowed. */
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<Recording>;
  deleteRecording(uri: string): void;
}
