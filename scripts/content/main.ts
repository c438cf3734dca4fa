import { parseArgs } from 'node:util';

import { buildContent } from '@/scripts/content/buildContent';
import {
  checkOutput,
  printLessons,
  validateTrack,
  writeOutput,
  type CommandResult,
} from '@/scripts/content/commands';
import { loadDictionary } from '@/scripts/content/language/dictionary';

const CONTENT_DIRECTORY = 'content';

async function runCommand(): Promise<CommandResult> {
  const { values, positionals } = parseArgs({
    options: {
      validate: { type: 'string' },
      print: { type: 'boolean' },
      check: { type: 'boolean' },
    },
    allowPositionals: process.argv.includes('--print'),
  });
  const content = buildContent(CONTENT_DIRECTORY, await loadDictionary());
  if (values.validate !== undefined) return validateTrack(content, values.validate);
  if (values.print) return printLessons(content, positionals);
  return values.check ? checkOutput(content) : writeOutput(content);
}

function reportResult({ errors, output }: CommandResult): void {
  if (errors.length === 0) {
    console.log(output);
    return;
  }
  console.error(`${errors.join('\n')}\n\nErrors: ${errors.length}`);
  process.exitCode = 1;
}

runCommand().then(reportResult);
