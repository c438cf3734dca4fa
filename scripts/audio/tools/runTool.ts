import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs `command` without a shell and returns its stdout. A rejection includes its stderr. */
export async function runTool(command: string, args: string[]): Promise<string> {
  const { stdout } = await execFileAsync(command, args, { maxBuffer: MAX_OUTPUT_BYTES });
  return stdout;
}
