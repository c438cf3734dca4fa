import { getAllHanvietsOfChar, getHanviet } from 'hanviet-pinyin-words';

import { toNumberedSyllable } from '@/src/domain/pinyin/tone';

/** Characters for which the library lists no reading, or a rare or vernacular one first. */
// prettier-ignore
const PREFERRED_READINGS: Record<string, string> = {
  切: 'thiết', 率: 'suất', 尺: 'xích', 轉: 'chuyển', 調: 'điều', 鑽: 'toản', 爐: 'lô', 噴: 'phún',
  幕: 'mạc', 潮: 'triều', 泡: 'bào', 刷: 'loát', 縫: 'phùng', 散: 'tán', 教: 'giáo',
  喝: 'hát', 哪: 'na', 司: 'ty', 受: 'thụ', 推: 'thôi', 撞: 'chàng', 允: 'doãn', 柵: 'sách',
  絲: 'ti', 顆: 'khỏa', 燙: 'nãng', 油: 'du', 箱: 'tương', 冷: 'lãnh', 割: 'cát', 讀: 'độc',
  鬆: 'tùng',
};

/** The library writes hoá and thuỷ; the course writes hóa and thủy. */
function moveToneMark(reading: string): string {
  return reading
    .normalize('NFD')
    .replace(/(?<!q)([ou])([aey])([\u0300\u0301\u0303\u0309\u0323])$/, '$1$3$2')
    .normalize('NFC');
}

function findCharacterReading(character: string, syllable: string): string | undefined {
  // The library returns the character's readings for this pinyin, or `_` if it has none.
  const readings = getHanviet(character, [toNumberedSyllable(syllable).replace('v', 'u:')]);
  const reading =
    PREFERRED_READINGS[character] ??
    /\p{Letter}+/u.exec(readings)?.[0] ??
    getAllHanvietsOfChar(character)[0];
  return reading && moveToneMark(reading);
}

/** Returns the Hán-Việt reading of a word, or undefined if one of its characters has none. */
export function findHanViet(traditional: string, syllables: readonly string[]): string | undefined {
  const readings = [...traditional].map((character, index) =>
    findCharacterReading(character, syllables[index] ?? ''),
  );
  return readings.includes(undefined) ? undefined : readings.join(' ');
}
