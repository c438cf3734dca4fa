import { parseSyllable } from '@/scripts/audio/syllable';
import { selectUnit, type Candidate } from '@/scripts/audio/voice/selectUnit';
import { capConsonant, replaceRime, type Unit } from '@/scripts/audio/voice/unit';
import type { Tone } from '@/src/domain/pinyin/tone';

/** Creates a unit whose samples all equal `sampleValue`, which identifies it in a splice. */
function createUnit(sampleValue: number, voicingStart = 1000, rimeStart = voicingStart): Unit {
  return {
    samples: new Float32Array(voicingStart + 800).fill(sampleValue),
    voicingStart,
    rimeStart,
    pulses: [0, 200, 400, 600].map((offset) => voicingStart + offset),
  };
}

function createCandidate(tone: Tone, overrides: Partial<Candidate> = {}): Candidate {
  return { tone, unit: createUnit(tone), voicingMs: 300, rimeCoverage: 1, ...overrides };
}

/** Returns the tones of the recordings that supply the initial and the rime. */
function getSourceTones(pinyin: string, candidatesByBase: Record<string, Candidate[]>) {
  const { samples } = selectUnit(new Map(Object.entries(candidatesByBase)), parseSyllable(pinyin));
  return { initial: samples.at(0), rime: samples.at(-1) };
}

describe('selectUnit', () => {
  test.each([
    ['ba1', 1],
    ['ba2', 2],
    ['ba3', 2],
    ['ba4', 1],
    ['ba5', 2],
  ])('builds %s from the tone %d recording', (pinyin, expectedTone) => {
    const ba = ([5, 4, 3, 2, 1] as const).map((tone) => createCandidate(tone));
    expect(getSourceTones(pinyin, { ba }).rime).toBe(expectedTone);
  });

  test.each([{ voicingMs: 149 }, { rimeCoverage: 0.89 }])('skips a recording with %o', (defect) => {
    const ba = [createCandidate(1, defect), createCandidate(4), createCandidate(2)];
    expect(getSourceTones('ba1', { ba }).rime).toBe(2);
  });

  test('accepts 80 ms of voicing in a neutral-tone recording', () => {
    const le = [createCandidate(4, { voicingMs: 80 }), createCandidate(5, { voicingMs: 80 })];
    expect(getSourceTones('le4', { le }).rime).toBe(5);
  });

  test('takes the best coverage when no recording qualifies and there is no donor', () => {
    const mai = [
      createCandidate(2, { rimeCoverage: 0.5 }),
      createCandidate(4, { rimeCoverage: 0.7 }),
    ];
    expect(getSourceTones('mai3', { mai }).rime).toBe(4);
  });

  test("takes the donor's rime when no recording qualifies", () => {
    const candidates = {
      gei: [createCandidate(3, { rimeCoverage: 0.5 })],
      hei: [createCandidate(1)],
    };
    expect(getSourceTones('gei3', candidates)).toEqual({ initial: 3, rime: 1 });
  });

  test("takes the donor's initial for a syllable that was recorded without one", () => {
    const candidates = { fa: [createCandidate(1)], fan: [createCandidate(2)] };
    expect(getSourceTones('fa1', candidates)).toEqual({ initial: 2, rime: 1 });
  });
});

describe('replaceRime', () => {
  test("keeps a voiced initial and drops the donor's", () => {
    const { samples, pulses } = replaceRime(createUnit(3, 500, 900), createUnit(2, 300, 500));
    expect(pulses).toEqual([500, 700, 900, 1100, 1300]);
    expect([samples[700], samples[1100]]).toEqual([3, 2]);
  });
});

describe('capConsonant', () => {
  test('moves the pulses with the shortened consonant', () => {
    const { samples, pulses } = capConsonant(createUnit(1, 3000), 2000);
    expect(samples).toHaveLength(2800);
    expect(pulses).toEqual([2000, 2200, 2400, 2600]);
  });

  test('keeps the burst at the start of the consonant', () => {
    const unit = createUnit(0, 3000);
    unit.samples[100] = 1;
    expect(capConsonant(unit, 2000).samples[100]).toBe(1);
  });
});
