import { delay, noop } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { useServices } from '@/src/hooks/useServices';
import { useToast } from '@/src/hooks/useToast';
import { recordingStrings } from '@/src/strings/recording';

type Phase = 'idle' | 'starting' | 'denied' | 'recording' | 'playingModel' | 'playingOwn';

export const MAX_RECORDING_MS = 3000;

/** Records the learner, plays `modelAudioFile` and then the recording, and deletes the recording. */
export function useVoiceComparison(modelAudioFile: string) {
  const { audio, voiceRecorder } = useServices();
  const { playClip } = useClipPlayer();
  const showToast = useToast();
  const [phase, setPhase] = useState<Phase>('idle');
  const stopControllerRef = useRef<AbortController>(undefined);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      stopControllerRef.current?.abort();
    };
  }, []);

  async function recordVoice(stopSignal: AbortSignal): Promise<string> {
    audio.stop();
    const recording = await voiceRecorder.startRecording();
    setPhase('recording');
    await delay(MAX_RECORDING_MS, { signal: stopSignal }).catch(noop);
    return recording.stop();
  }

  async function playComparison(uri: string) {
    setPhase('playingModel');
    if ((await playClip(modelAudioFile)) === 'interrupted') return;
    setPhase('playingOwn');
    await playClip({ uri }, 1);
  }

  async function startComparison() {
    const stopController = new AbortController();
    stopControllerRef.current = stopController;
    setPhase('starting');
    try {
      if (!(await voiceRecorder.requestPermission())) return setPhase('denied');
      if (!isMountedRef.current) return;
      const uri = await recordVoice(stopController.signal);
      if (isMountedRef.current) await playComparison(uri);
      voiceRecorder.deleteRecording(uri);
    } catch {
      showToast(recordingStrings.failed);
    }
    setPhase('idle');
  }

  return {
    phase,
    startComparison,
    stopRecording: () => stopControllerRef.current?.abort(),
    stopPlayback: () => audio.stop(),
    dismissDenial: () => setPhase('idle'),
  };
}
