import { findViolations, readExports } from '@/scripts/export/inspectExport';

for (const platformExport of readExports('dist')) {
  const { platform, totalMb, bundleMb } = platformExport;
  console.log(
    `${platform}: ${totalMb.toFixed(1)} MB, of which the bundle is ${bundleMb.toFixed(1)} MB`,
  );
  for (const violation of findViolations(platformExport)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
