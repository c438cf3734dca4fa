import path from 'node:path';
import { median, round } from 'es-toolkit';
import { z } from 'zod';

import { MASTERING, SAMPLE_RATE, TONE_CHECK } from '@/scripts/audio/parameters';
import { frequencyToSemitones, interpolateLinearly } from '@/scripts/audio/pitch';
import { msToSamples, secondsToSamples } from '@/scripts/audio/signal';
import { formatSyllable } from '@/scripts/audio/syllable';
import type { AlignedSyllable } from '@/scripts/audio/synthesis/joinSyllables';
import { decodeToPcm } from '@/scripts/audio/tools/ffmpeg';
import { pitchFrameSchema, runPraat, type PitchFrame } from '@/scripts/audio/tools/praat';
import { withTempDirectory } from '@/scripts/audio/tools/withTempDirectory';

export const toneCheckSchema = z.object({
  syllableCount: z.number(),
  /** One description per failed syllable. */
  failures: z.array(z.string()),
});
export type ToneCheck = z.infer<typeof toneCheckSchema>;

/** Decodes each clip and returns its pitch track, in order. */
export function trackPitch(clipPaths: string[]): Promise<PitchFrame[][]> {
  return withTempDirectory(async (tempDirectory) => {
    const conversions = clipPaths.map((inputPath, index) => ({
      inputPath,
      outputPath: path.join(tempDirectory, `${index}.pcm`),
    }));
    await decodeToPcm(conversions);
    const jobs = conversions.map(({ outputPath }) => ({
      pcmPath: outputPath,
      sampleRate: SAMPLE_RATE,
    }));
    return z.array(z.array(pitchFrameSchema)).parse(await runPraat('trackPitch', jobs));
  });
}

function findFailure(
  { plan, voicing }: AlignedSyllable,
  pitchTrack: PitchFrame[],
): string | undefined {
  const rimeStart = msToSamples(MASTERING.leadingPaddingMs) + voicing.start;
  const rimeFrames = pitchTrack
    .map(({ time, frequency }) => ({
      frequency,
      position: (secondsToSamples(time) - rimeStart) / (voicing.end - voicing.start),
    }))
    .filter(({ position }) => position >= 0 && position < 1);
  const voicedFrames = rimeFrames.filter(({ frequency }) => frequency > 0);

  const voicedRatio = voicedFrames.length / Math.max(rimeFrames.length, 1);
  if (voicedRatio < TONE_CHECK.minVoicedRatio) {
    return `${Math.floor(voicedRatio * 100)}% of the rime is voiced`;
  }

  const medianDistance = median(
    voicedFrames.map(({ frequency, position }) => {
      const semitones = frequencyToSemitones(frequency, plan.voice.baseFrequency);
      return Math.abs(semitones - interpolateLinearly(plan.contour, position));
    }),
  );
  if (medianDistance > TONE_CHECK.maxMedianDistanceSemitones) {
    return `median distance from the contour is ${round(medianDistance, 2)} semitones`;
  }
  return undefined;
}

/** Compares the pitch track of a mastered clip with the contour of each of its syllables. */
export function checkTones(alignment: AlignedSyllable[], pitchTrack: PitchFrame[]): ToneCheck {
  const failures = alignment.flatMap((alignedSyllable) => {
    const failure = findFailure(alignedSyllable, pitchTrack);
    return failure ? [`${formatSyllable(alignedSyllable.plan.syllable)}: ${failure}`] : [];
  });
  return { syllableCount: alignment.length, failures };
}
