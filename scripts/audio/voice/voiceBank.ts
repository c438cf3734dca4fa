import { existsSync } from 'node:fs';
import path from 'node:path';
import { compact, memoize, uniq } from 'es-toolkit';

import type { ClipRequest } from '@/scripts/audio/clipRequest';
import {
  ERHUA,
  EXCLUDED_SOURCES,
  INITIAL_DONORS,
  PITCH_FLOOR_BY_SOURCE_TONE,
  RIME_DONORS,
} from '@/scripts/audio/parameters';
import { parsePhrase, parseSyllable, TONES } from '@/scripts/audio/syllable';
import type { Candidate, VoiceBank } from '@/scripts/audio/voice/selectUnit';
import { cacheSourceAnalyses, readSourceAnalysis } from '@/scripts/audio/voice/sourceAnalysis';
import { trimSource } from '@/scripts/audio/voice/trimSource';
import { convertToZhuyin } from '@/scripts/audio/voice/zhuyin';
import { getInitial } from '@/src/domain/pinyin/syllable';

const VOICE_DIRECTORY = '/usr/share/gcin-voice/ogg';
// The male speaker. The female speaker's files, 5.ogg, are cut off before the syllable ends.
const SPEAKER_FILE = '3.ogg';
const DIRECTORY_SUFFIX_BY_TONE = { 1: '', 2: '2', 3: '3', 4: '4', 5: '1' };

const findSourceFiles = memoize((base: string) => {
  const zhuyin = convertToZhuyin(base);
  if (!zhuyin) return [];
  return TONES.map((tone) => ({
    tone,
    name: `${base}${tone}`,
    pitchFloor: PITCH_FLOOR_BY_SOURCE_TONE[tone],
    sourcePath: path.join(VOICE_DIRECTORY, zhuyin + DIRECTORY_SUFFIX_BY_TONE[tone], SPEAKER_FILE),
  })).filter(({ name, sourcePath }) => existsSync(sourcePath) && !EXCLUDED_SOURCES.includes(name));
});

function getBases(request: ClipRequest): string[] {
  return uniq(request.phrases.flatMap(parsePhrase).map(({ base }) => base));
}

function assertSyllablesExist(requests: ClipRequest[]): void {
  if (!existsSync(VOICE_DIRECTORY)) {
    throw new Error(`${VOICE_DIRECTORY} does not exist; install the gcin-voice package`);
  }
  const messages = requests.flatMap((request) =>
    getBases(request)
      .filter((base) => findSourceFiles(base).length === 0)
      .map(
        (base) => `gcin-voice has no syllable "${base}": ${request.hanzi} (${request.audioFile})`,
      ),
  );
  if (messages.length > 0) {
    throw new Error(`${messages.join('\n')}\nReword the text, or add a recording of the clip.`);
  }
}

function readCandidates(base: string, cacheDirectory: string): Candidate[] {
  return findSourceFiles(base).flatMap(({ name, tone }) => {
    const source = trimSource(readSourceAnalysis(name, cacheDirectory), getInitial(base));
    return source ? [{ ...source, tone }] : [];
  });
}

/** Loads the syllables that `requests` need. Throws if any is missing, naming each such request. */
export async function loadVoiceBank(
  requests: ClipRequest[],
  cacheDirectory: string,
): Promise<VoiceBank> {
  if (requests.length === 0) return new Map();
  assertSyllablesExist(requests);

  const requestedBases = uniq(requests.flatMap(getBases));
  const donors = compact([
    ERHUA.donor,
    ...requestedBases.flatMap((base) => [INITIAL_DONORS[base], RIME_DONORS[base]]),
  ]);
  const bases = uniq([...requestedBases, ...donors.map((donor) => parseSyllable(donor).base)]);
  await cacheSourceAnalyses(bases.flatMap(findSourceFiles), cacheDirectory);
  return new Map(bases.map((base) => [base, readCandidates(base, cacheDirectory)]));
}
