// Every value in this module is part of each clip's fingerprint, so a change rebuilds all clips.

/** Increment after a change to the TypeScript code that alters the output. */
export const ALGORITHM_REVISION = 1;

export const SAMPLE_RATE = 24_000;

/** In hertz. The floor of tone 1 excludes the octave below it, which the tracker can mistake for it. */
export const PITCH_FLOOR_BY_SOURCE_TONE = { 1: 100, 2: 75, 3: 75, 4: 75, 5: 75 };

export const TRIMMING = {
  maxPitchJumpSemitones: 2.5,
  // Thresholds are relative to the peak level of the signal that they apply to.
  startThresholdDb: -30,
  differenceStartThresholdDb: -25,
  endThresholdDb: -24,
  leadInMs: 10,
  /** Without a voiceless initial, what precedes this is handling noise. */
  maxVoicedLeadInMs: 30,
  /** The tail, such as a final n, is the part of the voicing after it falls below the threshold. */
  tailThresholdDb: -10,
  maxTailRatio: 0.35,
};

/** The moving average that is subtracted from a voiceless initial: a high-pass at about 400 Hz. */
export const POP_FILTER_WINDOW_MS = 3;

/** Recordings with a missing nasal (ma2), a break in voicing (pa2, cheng2) or a whistle (ri1). */
export const EXCLUDED_SOURCES = ['ma2', 'pa2', 'cheng2', 'ri1'];

export const SELECTION = { minVoicingMs: 150, minNeutralVoicingMs: 80, minRimeCoverage: 0.9 };

/** The recording that supplies the rime of a syllable when none of its own qualifies. */
// prettier-ignore
export const RIME_DONORS: Partial<Record<string, string>> = {
  ce: 'che1', cou: 'sou1', cuan: 'suan1', dei: 'bei1', fou: 'sou1', gei: 'hei1', gun: 'kun1',
  jiong: 'xiong1', kao: 'gao1', ken: 'gen1', kuo: 'guo1', lve: 'jue2', mu: 'nu2', nei: 'mei2',
  nuan: 'luan2', nv: 'lv2', nve: 'jue2', pie: 'bie1', pou: 'tou1', rang: 'lang2', re: 'she2',
  ruan: 'luan2', rui: 'chui2', run: 'lun2', ruo: 'luo2', se: 'ze2', shun: 'chun1', te: 'de2',
  zen: 'sen1', zhuai: 'shuai1', zui: 'sui1',
};

/** The recording that supplies the initial of a syllable whose own is cut short. */
export const INITIAL_DONORS: Partial<Record<string, string>> = {
  fa: 'fan2',
  fang: 'fang2',
  fei: 'feng1',
  fo: 'fu2',
  kai: 'kan1',
  pao: 'pao2',
};

/** How long a voiced initial consonant lasts after the voicing onset. */
export const VOICED_INITIAL_MS: Partial<Record<string, number>> = { m: 50, n: 50, r: 55, l: 15 };
export const SPLICE_CROSSFADE_MS = 10;

export const VOICES = {
  primary: { baseFrequency: 132, formantRatio: 1 },
  secondary: { baseFrequency: 200, formantRatio: 1.15 },
};

/** `position` runs from 0 to 1 over the voicing; `semitones` is relative to the base frequency. */
export type Contour = [position: number, semitones: number][];

// prettier-ignore
export const CONTOURS = {
  tone1: [[0, 3.8], [1, 3.8]],
  tone2: [[0, -1.5], [0.3, -2.3], [0.55, -0.5], [0.95, 4.5]],
  tone3Isolated: [[0, -2], [0.4, -6.5], [0.6, -6.5], [1, -0.5]],
  tone3Final: [[0, -1], [0.55, -6], [0.8, -6], [1, -4.5]],
  tone3NonFinal: [[0, -2], [0.65, -6], [1, -6]],
  tone4Final: [[0, 6.5], [0.2, 6.2], [0.9, -4.5], [1, -5]],
  tone4NonFinal: [[0, 6.5], [0.2, 6.2], [1, -2.5]],
  neutralAfter1: [[0, 0], [1, -4.5]],
  neutralAfter2: [[0, 1.5], [1, -3.5]],
  neutralAfter3: [[0, -1.5], [1, 1]],
  neutralAfter4: [[0, -4], [1, -5.5]],
  neutralAfter5: [[0, -3], [1, -4.5]],
} satisfies Record<string, Contour>;

export const DECLINATION = { semitonesPerSyllable: 0.8, maxSemitones: 2, floorSemitones: -7 };

export const TIMING = {
  finalVoicingMsByTone: { 1: 320, 2: 350, 3: 320, 4: 260, 5: 150 },
  isolatedTone3VoicingMs: 420,
  nonFinalNeutralVoicingMs: 110,
  /** The formant transition that identifies the consonant. It is never stretched. */
  onsetTransitionMs: 30,
  byPhraseType: {
    monosyllable: { finalScale: 1.1, nonFinalVoicingMs: 0, maxConsonantMs: 170 },
    disyllable: { finalScale: 1, nonFinalVoicingMs: 250, maxConsonantMs: 170 },
    polysyllable: { finalScale: 1, nonFinalVoicingMs: 220, maxConsonantMs: 170 },
    sentence: { finalScale: 0.85, nonFinalVoicingMs: 190, maxConsonantMs: 130 },
  },
};

export const JOINING = {
  neutralToneGainDb: -4,
  decayRestorationRatio: 0.5,
  maxDecayRestorationDb: 9,
  crossfadeMs: 20,
  fadeInAfterSilenceMs: 3,
  phraseFadeOutMs: 50,
  phrasePauseMs: 280,
  /** Silence before a syllable, by its initial or, without one, by its first letter. */
  closures: [
    { onsets: ['b', 'd', 'g', 'j', 'z', 'zh'], durationMs: 45 },
    { onsets: ['p', 't', 'k', 'q', 'c', 'ch', 'a', 'o', 'e'], durationMs: 30 },
  ],
};

/** Erhua crossfades into `donor` between two positions in the voicing. */
export const ERHUA = { donor: 'er2', startPosition: 0.35, endPosition: 0.55 };

export const MASTERING = {
  activeRmsDb: -18,
  /** Samples within this distance of the peak level count as active speech. */
  activeThresholdDb: -30,
  maxPeak: 0.84,
  leadingPaddingMs: 60,
  trailingPaddingMs: 120,
  recordingSilenceThresholdDb: -35,
  recordingMarginMs: 30,
};

export const ENCODER_OPTIONS =
  '-c:a libmp3lame -b:a 48k -map_metadata -1 -fflags +bitexact -flags:a +bitexact';

export const TONE_CHECK = { minVoicedRatio: 0.7, maxMedianDistanceSemitones: 1 };
