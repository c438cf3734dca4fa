import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  INITIAL_PLAYBACK_STATE,
  type PlaylistPlayback,
  startPlaylistPlayback,
} from '@/src/components/hands-free/playlistPlayback';
import type { PlaylistItem } from '@/src/data/playlists';
import { getCycle } from '@/src/domain/handsFree';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { useServices } from '@/src/hooks/useServices';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSettings } from '@/src/store/selectors';

/** Plays `items` from the first, for as long as the calling component is mounted. */
export function usePlaylistPlayback(items: PlaylistItem[]) {
  const { backgroundAudio } = useServices();
  const { getHanzi } = useHanziScript();
  const settings = useAppSelector(selectSettings);
  const [state, setState] = useState(INITIAL_PLAYBACK_STATE);
  const playbackRef = useRef<PlaylistPlayback>(undefined);

  const getClips = useEffectEvent((itemIndex: number) => {
    const item = items[itemIndex];
    if (!item) return [];
    const title = `${getHanzi(item)} ${item.pinyin}`;
    return getCycle(item, settings).map((step) => ({ ...step, title, subtitle: item.meaningVi }));
  });

  useEffect(() => {
    const playback = startPlaylistPlayback(backgroundAudio, {
      getClips: (itemIndex) => getClips(itemIndex),
      onStateChange: setState,
    });
    playbackRef.current = playback;
    return playback.close;
  }, [backgroundAudio]);

  return {
    ...state,
    playItem: (itemIndex: number) => playbackRef.current?.playItem(itemIndex),
    togglePlaying: () => playbackRef.current?.togglePlaying(),
  };
}
