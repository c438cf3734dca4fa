import { readFileSync, writeFileSync } from 'node:fs';

// Praat, ffmpeg and this build exchange audio as raw 16-bit little-endian mono PCM.
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32767;

export function readPcm(pcmPath: string): Float32Array {
  const bytes = readFileSync(pcmPath);
  return new Float32Array(bytes.length / BYTES_PER_SAMPLE).map(
    (_, index) => bytes.readInt16LE(index * BYTES_PER_SAMPLE) / FULL_SCALE,
  );
}

/** Throws a RangeError if a sample is outside [-1, 1]. */
export function writePcm(pcmPath: string, samples: Float32Array): void {
  const bytes = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    bytes.writeInt16LE(Math.round(sample * FULL_SCALE), index * BYTES_PER_SAMPLE),
  );
  writeFileSync(pcmPath, bytes);
}
