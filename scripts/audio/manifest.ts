import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { mapValues, pick } from 'es-toolkit';
import { z } from 'zod';

import { toneCheckSchema } from '@/scripts/audio/toneCheck';

const manifestEntrySchema = z.object({
  fingerprint: z.string(),
  durationMs: z.number(),
  /** Present on synthesised word clips only. */
  toneCheck: toneCheckSchema.optional(),
});
const manifestSchema = z.record(z.string(), manifestEntrySchema);

/** The state of each built clip, keyed by its file name. */
export type Manifest = z.infer<typeof manifestSchema>;

export function readManifest(manifestPath: string): Manifest {
  if (!existsSync(manifestPath)) return {};
  return manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
}

function writeSortedJson(outputPath: string, record: Record<string, unknown>): void {
  const sortedRecord = pick(record, Object.keys(record).sort());
  writeFileSync(outputPath, `${JSON.stringify(sortedRecord, null, 2)}\n`);
}

export function writeManifest(manifestPath: string, manifest: Manifest): void {
  writeSortedJson(manifestPath, manifest);
}

export function writeDurations(durationsPath: string, manifest: Manifest): void {
  writeSortedJson(
    durationsPath,
    mapValues(manifest, ({ durationMs }) => durationMs),
  );
}
