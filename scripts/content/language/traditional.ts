import { Converter, CustomConverter } from 'opencc-js/cn2t';

import type { Entry } from '@/scripts/content/sources/fieldSchemas';

/** `tw` selects Taiwan's character forms. Unlike `twp`, it replaces no vocabulary. */
const convertCharacters = Converter({ from: 'cn', to: 'tw' });

/** One-to-many characters that OpenCC resolves wrongly when they are a word of their own. */
const STANDALONE_FORMS: Record<string, string> = {
  '干 gān': '乾',
  '只 zhī': '隻',
  '系 jì': '繫',
  '卷 juǎn': '捲',
  '松 sōng': '鬆',
  '钟 zhōng': '鐘',
  '周 zhōu': '週',
  '冲 chōng': '沖',
  '签 qiān': '簽',
};

/** OpenCC's forms, and those that Taiwan's factories write instead. */
const applyFactoryForms = CustomConverter([
  ['臺', '台'],
  ['溼', '濕'],
  ['打表', '打錶'],
  ['彙報', '匯報'],
]);

function convertWord(hanzi: string, pinyin: string): string {
  return STANDALONE_FORMS[`${hanzi} ${pinyin}`] ?? applyFactoryForms(convertCharacters(hanzi));
}

export function getTraditional(entry: Entry): string {
  return entry.traditional ?? convertWord(entry.hanzi, entry.pinyin.join(''));
}

/** A run of hanzi, and the pinyin in parentheses that may follow it. */
const HANZI_RUN_PATTERN = /\p{Script=Han}+(?=(?: ?\(([^),:]+))?)/gu;

/** Converts the hanzi in Vietnamese prose. Returns undefined if the text does not change. */
export function convertProse(
  text: string | undefined,
  findEntry: (wordId: string) => Entry | undefined,
): string | undefined {
  const converted = text?.replace(HANZI_RUN_PATTERN, (hanzi, pinyin: string | undefined) => {
    const entry = findEntry(hanzi);
    return entry?.traditional ?? convertWord(hanzi, pinyin ?? entry?.pinyin.join('') ?? '');
  });
  return converted === text ? undefined : converted;
}
