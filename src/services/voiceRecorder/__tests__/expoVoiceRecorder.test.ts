import { setAudioModeAsync } from 'expo-audio';

import { createExpoVoiceRecorder } from '@/src/services/voiceRecorder/expoVoiceRecorder';

const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } =
  jest.requireMock('expo-audio');

function getRecordingModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);
}

beforeEach(() => jest.clearAllMocks());

test('a granted permission is not requested again', async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await createExpoVoiceRecorder().requestPermission()).toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])(
  'a prompt that ends with granted %p gives that result',
  async (granted) => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    requestRecordingPermissionsAsync.mockResolvedValue({ granted });

    expect(await createExpoVoiceRecorder().requestPermission()).toBe(granted);
  },
);

test('stopping a recording returns its file', async () => {
  const recording = await createExpoVoiceRecorder().startRecording();

  expect(await recording.stop()).toBe(mockRecorder.uri);
});

test('the recording mode lasts only as long as the recording', async () => {
  const recording = await createExpoVoiceRecorder().startRecording();

  await recording.stop();

  expect(getRecordingModes()).toEqual([true, false]);
});

test('a recorder that fails to start leaves the recording mode', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('microphone is in use'));

  await expect(createExpoVoiceRecorder().startRecording()).rejects.toThrow('microphone is in use');

  expect(getRecordingModes()).toEqual([true, false]);
});
