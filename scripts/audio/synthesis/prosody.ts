import type { ClipRequest } from '@/scripts/audio/clipRequest';
import {
  CONTOURS,
  DECLINATION,
  JOINING,
  TIMING,
  VOICES,
  type Contour,
} from '@/scripts/audio/parameters';
import { parsePhrase, type Syllable } from '@/scripts/audio/syllable';
import { getInitial } from '@/src/domain/pinyin/syllable';
import { NEUTRAL_TONE, type Tone } from '@/src/domain/pinyin/tone';

/** The target pitch and timing of one syllable. */
export type SyllablePlan = {
  syllable: Syllable;
  voice: (typeof VOICES)[ClipRequest['voice']];
  contour: Contour;
  voicingMs: number;
  maxConsonantMs: number;
  /** The closure or pause that separates it from the previous syllable; 0 if they overlap. */
  silenceBeforeMs: number;
  isPhraseFinal: boolean;
};

type Position = 'isolated' | 'final' | 'nonFinal';
type PhraseType = keyof typeof TIMING.byPhraseType;

function getPosition(index: number, syllableCount: number): Position {
  if (syllableCount === 1) return 'isolated';
  return index === syllableCount - 1 ? 'final' : 'nonFinal';
}

function getPhraseType(kind: ClipRequest['kind'], syllableCount: number): PhraseType {
  if (kind === 'sentence') return 'sentence';
  if (syllableCount === 1) return 'monosyllable';
  return syllableCount === 2 ? 'disyllable' : 'polysyllable';
}

function getContour(tone: Tone, position: Position, previousTone: Tone = 1): Contour {
  switch (tone) {
    case 1:
      return CONTOURS.tone1;
    case 2:
      return CONTOURS.tone2;
    case 3:
      if (position === 'isolated') return CONTOURS.tone3Isolated;
      return position === 'final' ? CONTOURS.tone3Final : CONTOURS.tone3NonFinal;
    case 4:
      return position === 'nonFinal' ? CONTOURS.tone4NonFinal : CONTOURS.tone4Final;
    case NEUTRAL_TONE:
      return CONTOURS[`neutralAfter${previousTone}`];
  }
}

/** Shifts `contour` so that pitch falls evenly over the phrase, centred on the base frequency. */
function applyDeclination(contour: Contour, index: number, syllableCount: number): Contour {
  const stepCount = syllableCount - 1;
  if (stepCount === 0) return contour;

  const step = Math.min(DECLINATION.semitonesPerSyllable, DECLINATION.maxSemitones / stepCount);
  const shift = step * (stepCount / 2 - index);
  return contour.map(([position, semitones]) => [
    position,
    Math.max(semitones + shift, DECLINATION.floorSemitones),
  ]);
}

function getVoicingMs(tone: Tone, position: Position, phraseType: PhraseType): number {
  const { finalScale, nonFinalVoicingMs } = TIMING.byPhraseType[phraseType];
  if (position === 'nonFinal') {
    return tone === NEUTRAL_TONE ? TIMING.nonFinalNeutralVoicingMs : nonFinalVoicingMs;
  }
  if (position === 'isolated' && tone === 3) return finalScale * TIMING.isolatedTone3VoicingMs;
  return finalScale * TIMING.finalVoicingMsByTone[tone];
}

function getClosureMs({ base }: Syllable): number {
  const onset = getInitial(base) || base.charAt(0);
  return JOINING.closures.find(({ onsets }) => onsets.includes(onset))?.durationMs ?? 0;
}

export function planSyllables({ phrases, kind, voice }: ClipRequest): SyllablePlan[] {
  return phrases.map(parsePhrase).flatMap((syllables) => {
    const phraseType = getPhraseType(kind, syllables.length);
    return syllables.map((syllable, index) => {
      const position = getPosition(index, syllables.length);
      const contour = getContour(syllable.tone, position, syllables[index - 1]?.tone);
      return {
        syllable,
        voice: VOICES[voice],
        contour: applyDeclination(contour, index, syllables.length),
        voicingMs: Math.round(getVoicingMs(syllable.tone, position, phraseType)),
        maxConsonantMs: TIMING.byPhraseType[phraseType].maxConsonantMs,
        silenceBeforeMs: index === 0 ? JOINING.phrasePauseMs : getClosureMs(syllable),
        isPhraseFinal: position !== 'nonFinal',
      };
    });
  });
}
