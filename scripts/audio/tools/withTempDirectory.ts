import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `callback` with a new temporary directory, and deletes the directory afterwards. */
export async function withTempDirectory<Result>(
  callback: (tempDirectory: string) => Promise<Result>,
): Promise<Result> {
  const tempDirectory = await mkdtemp(path.join(tmpdir(), 'vao-ca-audio-'));
  try {
    return await callback(tempDirectory);
  } finally {
    await rm(tempDirectory, { recursive: true });
  }
}
