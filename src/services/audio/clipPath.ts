/**
 * Returns the path of `audioFile` under `audioDirectory`. Clips are grouped by first letter, because
 * Metro lists an asset's whole directory for each asset that it bundles.
 */
export function getClipPath(audioDirectory: string, audioFile: string): string {
  return `${audioDirectory}/${audioFile[0]}/${audioFile}`;
}
