import { readdirSync } from 'node:fs';

/** Returns the file names of the clips under `audioDirectory`. */
export function listClipFiles(audioDirectory: string): string[] {
  return readdirSync(audioDirectory, { recursive: true, withFileTypes: true })
    .map((entry) => entry.name)
    .filter((name) => name.endsWith('.mp3'));
}
