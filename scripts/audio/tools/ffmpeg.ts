import { ENCODER_OPTIONS, SAMPLE_RATE } from '@/scripts/audio/parameters';
import { runTool } from '@/scripts/audio/tools/runTool';

type Conversion = { inputPath: string; outputPath: string };

const PCM_OPTIONS = ['-f', 's16le', '-ac', '1', '-ar', String(SAMPLE_RATE)];

async function convertFiles(
  conversions: Conversion[],
  inputOptions: string[],
  outputOptions: string[],
): Promise<void> {
  if (conversions.length === 0) return;
  await runTool('ffmpeg', [
    ...['-nostdin', '-y', '-loglevel', 'error', '-filter_threads', '1'],
    ...conversions.flatMap(({ inputPath }) => [...inputOptions, '-i', inputPath]),
    ...conversions.flatMap(({ outputPath }, index) => [
      ...['-map', `${index}:a:0`],
      ...outputOptions,
      outputPath,
    ]),
  ]);
}

/** Decodes audio files of any format to raw PCM, in one ffmpeg process. */
export function decodeToPcm(conversions: Conversion[]): Promise<void> {
  return convertFiles(conversions, [], PCM_OPTIONS);
}

/** Encodes raw PCM files as MP3, in one ffmpeg process. */
export function encodeToMp3(conversions: Conversion[]): Promise<void> {
  return convertFiles(conversions, PCM_OPTIONS, ENCODER_OPTIONS.split(' '));
}
