import { maxBy, sortBy } from 'es-toolkit';

import { INITIAL_DONORS, RIME_DONORS, SELECTION } from '@/scripts/audio/parameters';
import { parseSyllable, type Syllable } from '@/scripts/audio/syllable';
import type { TrimmedSource } from '@/scripts/audio/voice/trimSource';
import { replaceRime, type Unit } from '@/scripts/audio/voice/unit';
import { NEUTRAL_TONE, type Tone } from '@/src/domain/pinyin/tone';

export type Candidate = TrimmedSource & { tone: Tone };
/** The trimmed recordings of each toneless syllable. */
export type VoiceBank = Map<string, Candidate[]>;

function isQualified({ tone, voicingMs, rimeCoverage }: Candidate): boolean {
  const minVoicingMs =
    tone === NEUTRAL_TONE ? SELECTION.minNeutralVoicingMs : SELECTION.minVoicingMs;
  return voicingMs >= minVoicingMs && rimeCoverage >= SELECTION.minRimeCoverage;
}

/** Ranks tone 1 and 2 recordings first, because those of tones 3 and 4 end in creaky voice. */
function getRank(sourceTone: Tone, targetTone: Tone): number {
  const preferredTones = targetTone === 1 || targetTone === 4 ? [1, 2] : [2, 1];
  const rank = preferredTones.indexOf(sourceTone);
  return rank === -1 ? preferredTones.length : rank;
}

/** Returns a qualified recording, else one repaired with a donor's rime, else the best coverage. */
function selectRecording(voiceBank: VoiceBank, { base, tone }: Syllable): Unit {
  const candidates = sortBy(voiceBank.get(base) ?? [], [
    (candidate) => getRank(candidate.tone, tone),
    (candidate) => -candidate.rimeCoverage,
  ]);
  const qualifiedCandidate = candidates.find(isQualified);
  if (qualifiedCandidate) return qualifiedCandidate.unit;

  const fallback = maxBy(candidates, (candidate) => candidate.rimeCoverage);
  if (!fallback) throw new Error(`voiceBank has no voiced recording of syllable "${base}"`);

  const donor = RIME_DONORS[base];
  if (!donor) return fallback.unit;
  return replaceRime(fallback.unit, selectRecording(voiceBank, parseSyllable(donor)));
}

/** Returns the unit that `syllable` is synthesised from. */
export function selectUnit(voiceBank: VoiceBank, syllable: Syllable): Unit {
  const unit = selectRecording(voiceBank, syllable);
  const donor = INITIAL_DONORS[syllable.base];
  return donor ? replaceRime(selectRecording(voiceBank, parseSyllable(donor)), unit) : unit;
}
