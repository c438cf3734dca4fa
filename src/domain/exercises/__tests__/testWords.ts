import type { Word } from '@/src/domain/course';
import { joinSyllables } from '@/src/domain/pinyin/syllable';

export function createTestWord(
  hanzi: string,
  pinyin: string,
  meaningVi: string,
  overrides: Partial<Word> = {},
): Word {
  const syllables = pinyin.split(' ');
  const expression = {
    hanzi,
    traditional: hanzi,
    pinyin: joinSyllables(syllables),
    meaningVi,
    audioFile: `${hanzi}.mp3`,
  };
  return {
    ...expression,
    id: hanzi,
    trackId: 'cnc',
    tags: [],
    syllables,
    hanViet: '',
    example: { ...expression, tokens: [expression] },
    ...overrides,
  };
}

/** No two of these words are ambiguous. */
export const DISTINCT_WORDS = [
  createTestWord('开机', 'kāi jī', 'mở máy'),
  createTestWord('报警', 'bào jǐng', 'báo động'),
  createTestWord('维修', 'wéi xiū', 'sửa chữa'),
  createTestWord('程序', 'chéng xù', 'chương trình'),
  createTestWord('手套', 'shǒu tào', 'găng tay'),
  createTestWord('仓库', 'cāng kù', 'nhà kho'),
  createTestWord('加班', 'jiā bān', 'tăng ca'),
  createTestWord('图纸', 'tú zhǐ', 'bản vẽ'),
  createTestWord('电阻', 'diàn zǔ', 'điện trở'),
  createTestWord('卡尺', 'kǎ chǐ', 'thước kẹp'),
  createTestWord('工资', 'gōng zī', 'tiền lương'),
  createTestWord('食堂', 'shí táng', 'căng tin'),
];
