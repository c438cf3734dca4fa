import { parseSyllable } from '@/scripts/audio/syllable';
import { convertToZhuyin } from '@/scripts/audio/voice/zhuyin';

describe('parseSyllable', () => {
  test.each([
    ['lv4', { base: 'lv', tone: 4, hasErhua: false }],
    ['er2', { base: 'er', tone: 2, hasErhua: false }],
    ['na3r', { base: 'na', tone: 3, hasErhua: true }],
  ])('parses %s', (text, expectedSyllable) => {
    expect(parseSyllable(text)).toEqual(expectedSyllable);
  });

  test.each(['hao', 'hao0', 'hao6', 'hǎo', ''])('rejects "%s"', (text) => {
    expect(() => parseSyllable(text)).toThrow(`syllable "${text}" must be pinyin`);
  });
});

describe('convertToZhuyin', () => {
  test.each([
    ['zhuang', 'ㄓㄨㄤ'],
    ['shi', 'ㄕ'],
    ['ri', 'ㄖ'],
    ['ji', 'ㄐㄧ'],
    ['lu', 'ㄌㄨ'],
    ['lv', 'ㄌㄩ'],
    ['quan', 'ㄑㄩㄢ'],
    ['liu', 'ㄌㄧㄡ'],
    ['you', 'ㄧㄡ'],
    ['yin', 'ㄧㄣ'],
    ['yue', 'ㄩㄝ'],
    ['yong', 'ㄩㄥ'],
    ['wu', 'ㄨ'],
    ['wei', 'ㄨㄟ'],
  ])('converts %s to %s', (base, expectedZhuyin) => {
    expect(convertToZhuyin(base)).toBe(expectedZhuyin);
  });

  test.each(['m', 'ng'])('returns undefined for %s, which has no rime', (base) => {
    expect(convertToZhuyin(base)).toBeUndefined();
  });
});
