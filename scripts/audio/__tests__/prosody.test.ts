import { createRequest } from '@/scripts/audio/__tests__/fixtures';
import type { ClipRequest } from '@/scripts/audio/clipRequest';
import { planSyllables } from '@/scripts/audio/synthesis/prosody';

function createPlans(pinyin: string, kind: ClipRequest['kind'] = 'word') {
  return planSyllables(createRequest(pinyin, { kind }));
}

function getSemitoneTargets(pinyin: string) {
  return createPlans(pinyin).map(({ contour }) =>
    contour.map(([, semitones]) => Number(semitones.toFixed(2))),
  );
}

describe('contours', () => {
  test('gives an isolated tone 3 the full dip and rise', () => {
    expect(getSemitoneTargets('hao3')).toEqual([[-2, -6.5, -6.5, -0.5]]);
  });

  test('keeps a final tone 3 low', () => {
    expect(getSemitoneTargets('ni2 hao3')[1]).toEqual([-1.4, -6.4, -6.4, -4.9]);
  });

  test('gives a non-final tone 3 no rise', () => {
    expect(getSemitoneTargets('shou3 tao4')[0]).toEqual([-1.6, -5.6, -5.6]);
  });

  test('lets tone 4 fall further at the end of a phrase', () => {
    expect(getSemitoneTargets('ce4 shi4').map((targets) => targets.at(-1))).toEqual([-2.1, -5.4]);
  });

  test.each([
    ['shi1 fu5', [-0.4, -4.9]],
    ['zen3 me5', [-1.9, 0.6]],
    ['huai4 le5', [-4.4, -5.9]],
  ])('derives the neutral tone of %s from the previous tone', (pinyin, expectedTargets) => {
    expect(getSemitoneTargets(pinyin)[1]).toEqual(expectedTargets);
  });
});

describe('declination', () => {
  const getStartTargets = (pinyin: string) => getSemitoneTargets(pinyin).map(([start]) => start);

  test('spans at most 2 semitones', () => {
    expect(getStartTargets('ta1 jin1 tian1 jia1 ban1')).toEqual([4.8, 4.3, 3.8, 3.3, 2.8]);
  });

  test('restarts in each phrase', () => {
    expect(getStartTargets('jin1 tian1, jia1 ban1')).toEqual([4.2, 3.4, 4.2, 3.4]);
  });

  test('stops at -7 semitones', () => {
    expect(Math.min(...getSemitoneTargets('zhe4 shi4 bu4 liang2 pin3').flat())).toBe(-7);
  });
});

describe('timing', () => {
  test.each([
    ['kai1', 'word', [352]],
    ['hao3', 'word', [462]],
    ['an1 quan2', 'word', [250, 350]],
    ['an1 quan2 mao4', 'word', [220, 220, 260]],
    ['wo3 de5 shou3 tao4', 'sentence', [190, 110, 190, 221]],
  ] as const)('sets the voicing durations of %s as a %s', (pinyin, kind, expectedDurationsMs) => {
    expect(createPlans(pinyin, kind).map(({ voicingMs }) => voicingMs)).toEqual(
      expectedDurationsMs,
    );
  });

  test.each([
    ['jia1 ban1', 45],
    ['ji1 qi4', 30],
    ['bao3 an1', 30],
    ['luo2 si1', 0],
    ['jian3 yan4', 0],
    ['hao3, xie4', 280],
  ])('separates %s by %d ms', (pinyin, expectedSilenceMs) => {
    expect(createPlans(pinyin)[1]?.silenceBeforeMs).toBe(expectedSilenceMs);
  });
});
