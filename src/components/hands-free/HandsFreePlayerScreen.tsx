import { PlaylistPlayer } from '@/src/components/hands-free/PlaylistPlayer';
import { getUnit } from '@/src/data/catalog';
import { getUnitPlaylist, getWordPlaylist } from '@/src/data/playlists';
import type { ScreenProps } from '@/src/navigation/routes';
import { handsFreeStrings } from '@/src/strings/handsFree';
import { trackStrings } from '@/src/strings/tracks';

export function HandsFreePlayerScreen({ route: { params } }: ScreenProps<'HandsFreePlayer'>) {
  if ('wordIds' in params) {
    return (
      <PlaylistPlayer
        art="cards"
        title={handsFreeStrings.dueWords}
        items={getWordPlaylist(params.wordIds)}
        formatPosition={handsFreeStrings.wordPosition}
      />
    );
  }

  const unit = getUnit(params.unitId);
  return (
    <PlaylistPlayer
      art={unit.trackId}
      title={trackStrings.unitTitle(unit.order, unit.titleVi)}
      items={getUnitPlaylist(unit)}
      formatPosition={handsFreeStrings.linePosition}
    />
  );
}
