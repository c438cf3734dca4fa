import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { difference } from 'es-toolkit';

import { listClipFiles } from '@/scripts/audio/listClipFiles';

/** File contents by path. */
export type OutputFiles = Record<string, Buffer>;

/** Writes each list item on one line, which keeps the files small and their diffs readable. */
export function formatJson(value: unknown): string {
  if (Array.isArray(value)) return `[\n${value.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  const fields = Object.entries(value)
    .filter(([, field]) => field !== undefined)
    .map(([key, field]) => `${JSON.stringify(key)}: ${formatJson(field)}`);
  return `{\n${fields.join(',\n')}\n}`;
}

function getStaleEntries(files: OutputFiles) {
  return Object.entries(files).filter(
    ([file, contents]) => !existsSync(file) || !readFileSync(file).equals(contents),
  );
}

export function findStaleFiles(files: OutputFiles): string[] {
  return getStaleEntries(files).map(([file]) => file);
}

/** Leaves unchanged files alone, so that a running bundler does not reload them. */
export function writeOutputFiles(files: OutputFiles): void {
  for (const [file, contents] of getStaleEntries(files)) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, contents);
  }
}

export function compareClips(audioDirectory: string, expectedFiles: string[]) {
  const existingFiles = listClipFiles(audioDirectory);
  return {
    missingFiles: difference(expectedFiles, existingFiles),
    orphanedFiles: difference(existingFiles, expectedFiles),
  };
}
