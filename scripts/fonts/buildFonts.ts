import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import type { OutputFiles } from '@/scripts/content/outputFiles';
import {
  getChineseCharacters,
  LATIN_CHARACTERS,
  readInterfaceText,
} from '@/scripts/fonts/characterSets';

export const FONT_DIRECTORY = 'assets/fonts';

// The values are paths in the @expo-google-fonts packages.
const LATIN_FONTS = {
  'Inter-Regular.ttf': 'inter/400Regular/Inter_400Regular.ttf',
  'Inter-SemiBold.ttf': 'inter/600SemiBold/Inter_600SemiBold.ttf',
  'Inter-ExtraBold.ttf': 'inter/800ExtraBold/Inter_800ExtraBold.ttf',
};
const CHINESE_FONTS = {
  'NotoSansSC-Regular.ttf': 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  'NotoSansTC-Regular.ttf': 'noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf',
};
const LICENSES = {
  'Inter-OFL.txt': 'inter/LICENSE_FONT',
  'NotoSansSC-OFL.txt': 'noto-sans-sc/LICENSE_FONT',
  'NotoSansTC-OFL.txt': 'noto-sans-tc/LICENSE_FONT',
};

function readPackageFile(packagePath: string): Buffer {
  return readFileSync(require.resolve(`@expo-google-fonts/${packagePath}`));
}

/** Subsets the fonts. The Chinese ones keep the characters of `contentText` and the interface. */
export async function buildFonts(contentText: string): Promise<OutputFiles> {
  const chineseCharacters = [' ', ...getChineseCharacters(contentText + readInterfaceText())].join(
    '',
  );
  const files: OutputFiles = {};
  for (const [name, source] of Object.entries({ ...LATIN_FONTS, ...CHINESE_FONTS })) {
    const characters = name in LATIN_FONTS ? LATIN_CHARACTERS : chineseCharacters;
    files[`${FONT_DIRECTORY}/${name}`] = await subsetFont(readPackageFile(source), characters);
  }
  for (const [name, source] of Object.entries(LICENSES)) {
    files[`${FONT_DIRECTORY}/${name}`] = readPackageFile(source);
  }
  return files;
}
