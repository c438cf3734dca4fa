import { countBy, range, uniq } from 'es-toolkit';

import { getAllWords } from '@/src/data/packs';
import { createTestWord } from '@/src/domain/exercises/__tests__/testWords';
import type { ToneConfusion } from '@/src/domain/exercises/toneConfusions';
import { generateToneDrill, TONE_LEVELS } from '@/src/domain/exercises/toneDrill';
import { getSpokenSyllables } from '@/src/domain/pinyin/homophones';
import { getTone, toNumberedSyllable } from '@/src/domain/pinyin/tone';

const getPattern = (pinyin: string) => pinyin.split(' ').map(getTone).join('');

function generateDrill(levelId: string, confusions: ToneConfusion[] = [], seed = 'seed') {
  const level = TONE_LEVELS.find(({ id }) => id === levelId)!;
  return generateToneDrill({ level, words: getAllWords(), confusions, seed });
}

describe.each(TONE_LEVELS)('level $id', ({ id }) => {
  const confusions: ToneConfusion[] = [
    { expectedTone: 2, selectedTone: 3 },
    { expectedTone: 3, selectedTone: 4 },
    { expectedTone: 1, selectedTone: 2 },
  ];
  const drills = range(30).map((seed) => generateDrill(id, confusions, String(seed)));

  test('has ten different clips in a drill', () => {
    const clipCounts = drills.map((drill) => uniq(drill.map((item) => item.audioFile)).length);
    expect(uniq(clipCounts)).toEqual([10]);
  });

  test('has exactly one option that sounds like the clip, which is the answer', () => {
    for (const { options, answer, audioFile } of drills.flat()) {
      const matchingOptions = options.filter(
        (option) =>
          `${getSpokenSyllables(option).map(toNumberedSyllable).join('')}.mp3` === audioFile,
      );
      expect(matchingOptions).toEqual([answer]);
    }
  });
});

test.each([
  ['oneFour', '1 4'],
  ['twoThree', '2 3'],
  ['allTones', '1 2 3 4'],
  ['oneFourPairs', '11 14 41 44'],
])('level %s always offers the tones %s', (levelId, expectedPatterns) => {
  const patterns = generateDrill(levelId).map(({ options }) => options.map(getPattern).join(' '));
  expect(uniq(patterns)).toEqual([expectedPatterns]);
});

test('a word with two third tones is left out, since sandhi changes what is heard', () => {
  const level = TONE_LEVELS.find(({ id }) => id === 'allPairs')!;
  const words = [
    createTestWord('你好', 'nǐ hǎo', 'xin chào'),
    createTestWord('手套', 'shǒu tào', 'găng tay'),
  ];

  const drill = generateToneDrill({ level, words, confusions: [], seed: 'seed' });

  expect(drill.map(({ wordId }) => wordId)).toEqual(['手套']);
});

test('without confusions, the tones are asked equally often', () => {
  expect(countBy(generateDrill('oneFour'), ({ answer }) => getPattern(answer))).toEqual({
    1: 5,
    4: 5,
  });
});

describe('a learner who mistakes tone 2 for tone 4', () => {
  const confusions: ToneConfusion[] = Array(20).fill({ expectedTone: 2, selectedTone: 4 });
  const answerCounts = countBy(generateDrill('allTones', confusions), ({ answer }) =>
    getPattern(answer),
  );

  test('is asked tone 2 in most exercises', () => {
    expect(answerCounts[2]).toBeGreaterThan(5);
  });

  test('is still asked every tone', () => {
    expect(Object.keys(answerCounts)).toEqual(['1', '2', '3', '4']);
  });

  test('is offered that mistake in tone pairs', () => {
    const exercises = generateDrill('allPairs', confusions).filter(
      ({ answer, options }) =>
        getPattern(answer).includes('2') &&
        options.map(getPattern).includes(getPattern(answer).replace('2', '4')),
    );
    expect(exercises.length).toBeGreaterThanOrEqual(5);
  });

  test('gets an unchanged drill on a level without tone 2', () => {
    expect(generateDrill('oneFour', confusions)).toEqual(generateDrill('oneFour'));
  });
});
