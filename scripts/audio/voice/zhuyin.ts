import { zipObject } from 'es-toolkit';

import { getInitial } from '@/src/domain/pinyin/syllable';

function createTable(pinyin: string, zhuyin: string): Partial<Record<string, string>> {
  return zipObject(pinyin.split(' '), zhuyin.split(' '));
}

const INITIALS = createTable(
  'b p m f d t n l g k h j q x zh ch sh r z c s',
  'ㄅ ㄆ ㄇ ㄈ ㄉ ㄊ ㄋ ㄌ ㄍ ㄎ ㄏ ㄐ ㄑ ㄒ ㄓ ㄔ ㄕ ㄖ ㄗ ㄘ ㄙ',
);

const RIMES = {
  ...createTable('a o e ai ei ao ou an en ang eng er', 'ㄚ ㄛ ㄜ ㄞ ㄟ ㄠ ㄡ ㄢ ㄣ ㄤ ㄥ ㄦ'),
  ...createTable(
    'i ia io ie iao iou iu ian in iang ing',
    'ㄧ ㄧㄚ ㄧㄛ ㄧㄝ ㄧㄠ ㄧㄡ ㄧㄡ ㄧㄢ ㄧㄣ ㄧㄤ ㄧㄥ',
  ),
  ...createTable(
    'u ua uo uai uei ui uan uen un uang ueng ong',
    'ㄨ ㄨㄚ ㄨㄛ ㄨㄞ ㄨㄟ ㄨㄟ ㄨㄢ ㄨㄣ ㄨㄣ ㄨㄤ ㄨㄥ ㄨㄥ',
  ),
  ...createTable('v ve van vn iong', 'ㄩ ㄩㄝ ㄩㄢ ㄩㄣ ㄩㄥ'),
};

/** Converts toneless pinyin to zhuyin. Returns undefined if `base` has no Mandarin rime. */
export function convertToZhuyin(base: string): string | undefined {
  const initial = getInitial(base);
  if (/^(?:[zcs]h?|r)i$/.test(base)) return INITIALS[initial];

  const rimeSpelling = base
    .replace(/^([jqxy])u/, '$1v')
    .replace(/^y([iv])/, '$1')
    .replace(/^y/, 'i')
    .replace(/^wu?/, 'u')
    .slice(initial.length);
  const rime = RIMES[rimeSpelling];
  return rime && `${INITIALS[initial] ?? ''}${rime}`;
}
