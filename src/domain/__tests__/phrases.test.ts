import fc from 'fast-check';

import { fitPhrase, PHRASE_LINE_HEIGHT_RATIO } from '@/src/domain/phrases';

const PORTRAIT_SIZE = { width: 360, height: 500 };
const WIDE_SIZE = { width: 2000, height: 100 };

const wordsArbitrary = fc.array(
  fc.record({
    hanzi: fc.constantFrom('快', '停机', '救护车', '安全出口'),
    punctuation: fc.constantFrom(undefined, undefined, '，', '？'),
  }),
  { minLength: 1, maxLength: 30 },
);
const lengthArbitrary = fc.integer({ min: 100, max: 1400 });
const sizeArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });

test('a short phrase fills the width', () => {
  expect(fitPhrase([{ hanzi: '救命', punctuation: '！' }], PORTRAIT_SIZE)).toEqual({
    lines: ['救命'],
    fontSize: 180,
  });
});

test('lines break between words', () => {
  const words = [{ hanzi: '快' }, { hanzi: '叫' }, { hanzi: '救护车' }];
  expect(fitPhrase(words, PORTRAIT_SIZE).lines).toEqual(['快叫', '救护车']);
});

test('each clause starts a line', () => {
  const words = [{ hanzi: '危险', punctuation: '！' }, { hanzi: '别' }, { hanzi: '过来' }];
  expect(fitPhrase(words, WIDE_SIZE).lines).toEqual(['危险', '别过来']);
});

test('a question keeps its mark', () => {
  expect(fitPhrase([{ hanzi: '哪里', punctuation: '？' }], WIDE_SIZE).lines).toEqual(['哪里？']);
});

test('any phrase fits any size', () => {
  fc.assert(
    fc.property(wordsArbitrary, sizeArbitrary, (words, size) => {
      const { lines, fontSize } = fitPhrase(words, size);
      const width = Math.max(...lines.map((line) => line.length)) * fontSize;
      const height = Math.floor(lines.length * fontSize * PHRASE_LINE_HEIGHT_RATIO);
      expect(width).toBeLessThanOrEqual(size.width);
      expect(height).toBeLessThanOrEqual(size.height);
    }),
    { seed: 1 },
  );
});

test('no character is lost', () => {
  fc.assert(
    fc.property(wordsArbitrary, sizeArbitrary, (words, size) => {
      const text = fitPhrase(words, size).lines.join('').replaceAll('？', '');
      expect(text).toBe(words.map((word) => word.hanzi).join(''));
    }),
    { seed: 1 },
  );
});
