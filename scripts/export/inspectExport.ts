import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

const MAX_TOTAL_MB = 48;
const MAX_BUNDLE_MB = 8;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.string(),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** `sources` are module paths from the project root, such as `/src/App.tsx`. */
type PlatformExport = {
  platform: string;
  bundleMb: number;
  totalMb: number;
  sources: string[];
};

/** Reads the output of `expo export --source-maps`. */
export function readExports(directory: string): PlatformExport[] {
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(directory, file), 'utf8'));
  const getSizeMb = (file: string) => statSync(path.join(directory, file)).size / 1e6;
  const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));

  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bundleMb: getSizeMb(bundle),
    totalMb: sumBy(uniq([bundle, ...assets.map((asset) => asset.path)]), getSizeMb),
    sources: sourceMapSchema.parse(readJson(`${bundle}.map`)).sources,
  }));
}

export function findViolations({ bundleMb, totalMb, sources }: PlatformExport): string[] {
  const violations = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `the bundle contains ${source}`);
  // If the paths had another form, the search for /dev/ would pass on any bundle.
  if (!sources.includes('/src/App.tsx')) violations.push('the source map lacks /src/App.tsx');
  if (bundleMb > MAX_BUNDLE_MB) violations.push(`bundleMb ${bundleMb} exceeds ${MAX_BUNDLE_MB}`);
  if (totalMb > MAX_TOTAL_MB) violations.push(`totalMb ${totalMb} exceeds ${MAX_TOTAL_MB}`);
  return violations;
}
