import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { zip } from 'es-toolkit';

import type { ClipSource } from '@/scripts/audio/clipSource';
import type { Manifest } from '@/scripts/audio/manifest';
import { masterSpeech } from '@/scripts/audio/mastering';
import { loadRecording } from '@/scripts/audio/recordings';
import { createSilence, samplesToMs } from '@/scripts/audio/signal';
import type { Speech } from '@/scripts/audio/synthesis/joinSyllables';
import { synthesizeSpeech } from '@/scripts/audio/synthesis/synthesizeSpeech';
import { checkTones, trackPitch, type ToneCheck } from '@/scripts/audio/toneCheck';
import { encodeToMp3 } from '@/scripts/audio/tools/ffmpeg';
import { writePcm } from '@/scripts/audio/tools/pcm';
import { withTempDirectory } from '@/scripts/audio/tools/withTempDirectory';
import type { VoiceBank } from '@/scripts/audio/voice/selectUnit';
import { getClipPath } from '@/src/services/audio/clipPath';

type RenderedClip = ClipSource & Speech;

async function renderClips(sources: ClipSource[], voiceBank: VoiceBank): Promise<RenderedClip[]> {
  const synthesisSources = sources.filter((source) => source.type === 'synthesis');
  const requests = synthesisSources.map(({ request }) => request);
  const speeches = await synthesizeSpeech(requests, voiceBank);

  const clips: RenderedClip[] = [];
  for (const [source, { samples, alignment }] of zip(synthesisSources, speeches)) {
    clips.push({ ...source, samples: masterSpeech(samples), alignment });
  }
  for (const source of sources) {
    if (source.type === 'recording') {
      const samples = masterSpeech(await loadRecording(source.recordingPath));
      clips.push({ ...source, samples, alignment: [] });
    } else if (source.type === 'silence') {
      clips.push({ ...source, samples: createSilence(source.durationMs), alignment: [] });
    }
  }
  return clips;
}

function encodeClips(clips: RenderedClip[], outputDirectory: string): Promise<void> {
  return withTempDirectory((tempDirectory) => {
    const conversions = [];
    for (const { audioFile, samples } of clips) {
      const inputPath = path.join(tempDirectory, `${audioFile}.pcm`);
      writePcm(inputPath, samples);
      const outputPath = getClipPath(outputDirectory, audioFile);
      mkdirSync(path.dirname(outputPath), { recursive: true });
      conversions.push({ inputPath, outputPath });
    }
    return encodeToMp3(conversions);
  });
}

async function checkWordClips(
  clips: RenderedClip[],
  outputDirectory: string,
): Promise<Map<string, ToneCheck>> {
  const wordClips = clips.filter(
    (clip) => clip.type === 'synthesis' && clip.request.kind === 'word',
  );
  const pitchTracks = await trackPitch(
    wordClips.map(({ audioFile }) => getClipPath(outputDirectory, audioFile)),
  );
  return new Map(
    zip(wordClips, pitchTracks).map(([clip, pitchTrack]) => [
      clip.audioFile,
      checkTones(clip.alignment, pitchTrack),
    ]),
  );
}

/** Writes one batch of clips to `outputDirectory`, and returns their manifest entries. */
export async function buildClips(
  sources: ClipSource[],
  voiceBank: VoiceBank,
  outputDirectory: string,
): Promise<Manifest> {
  const clips = await renderClips(sources, voiceBank);
  await encodeClips(clips, outputDirectory);
  const toneChecks = await checkWordClips(clips, outputDirectory);
  return Object.fromEntries(
    clips.map(({ audioFile, fingerprint, samples }) => {
      const durationMs = Math.round(samplesToMs(samples.length));
      return [audioFile, { fingerprint, durationMs, toneCheck: toneChecks.get(audioFile) }];
    }),
  );
}
