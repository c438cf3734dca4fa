import { buildAudio } from '@/scripts/audio/buildAudio';
import { createReport } from '@/scripts/audio/report';

async function main(): Promise<void> {
  const { text, hasPassed } = createReport(await buildAudio(process.cwd()));
  console.log(text);
  if (!hasPassed) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
