import { createHash } from 'node:crypto';

import { sortBy } from 'es-toolkit';

import type { ClipRequest } from '@/scripts/audio/clipRequest';
import { ERHUA } from '@/src/domain/pinyin/syllable';
import { toNumberedSyllable } from '@/src/domain/pinyin/tone';

const PREFIX_SYLLABLE_COUNT = 3;
const HASH_LENGTH = 8;

export type Voice = ClipRequest['voice'];

function formatPhrase(spokenSyllables: readonly string[]): string {
  return spokenSyllables
    .map((syllable) => (syllable === ERHUA ? ERHUA : ` ${toNumberedSyllable(syllable)}`))
    .join('')
    .trimStart();
}

/**
 * Collects the clips that the content refers to. A clip's name depends only on how it sounds, so
 * homophones and repeated sentences share a file, and corrected pinyin gets a new one.
 */
export class ClipRegistry {
  private readonly requests = new Map<string, ClipRequest>();

  /** Returns the clip's file name, such as `dian4zu3.mp3`. */
  addWord(hanzi: string, spokenSyllables: readonly string[]): string {
    const phrase = formatPhrase(spokenSyllables);
    const audioFile = `${phrase.replaceAll(' ', '')}.mp3`;
    return this.addRequest({ audioFile, hanzi, kind: 'word', voice: 'primary', phrases: [phrase] });
  }

  /** Returns the clip's file name, such as `ji_hao_ji_5f0c21ab.mp3`. */
  addSentence(hanzi: string, spokenPhrases: readonly string[][], voice: Voice): string {
    const phrases = spokenPhrases.map(formatPhrase);
    const prefix = phrases.join(' ').replace(/\d/g, '').split(' ', PREFIX_SYLLABLE_COUNT).join('_');
    const hash = createHash('sha256')
      .update([voice, ...phrases].join('|'))
      .digest('hex');
    const audioFile = `${prefix}_${hash.slice(0, HASH_LENGTH)}.mp3`;
    return this.addRequest({ audioFile, hanzi, kind: 'sentence', voice, phrases });
  }

  getRequests(): ClipRequest[] {
    return sortBy([...this.requests.values()], ['audioFile']);
  }

  addRequest(request: ClipRequest): string {
    if (!this.requests.has(request.audioFile)) this.requests.set(request.audioFile, request);
    return request.audioFile;
  }
}
