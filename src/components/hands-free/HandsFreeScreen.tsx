import { Banner } from '@/src/components/ui/Banner';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { getTrack, getUnits } from '@/src/data/catalog';
import { getUnitPlaylist, getWordPlaylist } from '@/src/data/playlists';
import { calculatePlaylistMinutes } from '@/src/domain/handsFree';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/routes';
import { selectDueCards, selectSettings } from '@/src/store/selectors';
import { handsFreeStrings } from '@/src/strings/handsFree';

/** Lists what can be played hands-free. */
export function HandsFreeScreen({ navigation }: ScreenProps<'HandsFree'>) {
  const now = useNow();
  const settings = useAppSelector(selectSettings);
  const wordIds = useAppSelector((state) => selectDueCards(state, now)).map((card) => card.wordId);
  const track = getTrack(settings.activeTrackId);

  return (
    <Screen>
      <ScreenHeader title={handsFreeStrings.title} />
      <ScreenBody hasBottomInset>
        <Banner
          art="headphones"
          title={handsFreeStrings.introTitle}
          message={handsFreeStrings.intro}
        />
        <ListSection title={handsFreeStrings.wordsSection}>
          {wordIds.length > 0 ? (
            <ListRow
              leading={<IconTile icon="play" isRound />}
              title={handsFreeStrings.dueWords}
              description={handsFreeStrings.dueWordCount(
                wordIds.length,
                calculatePlaylistMinutes(getWordPlaylist(wordIds), settings),
              )}
              onPress={() => navigation.navigate('HandsFreePlayer', { wordIds })}
            />
          ) : (
            <ListRow
              leading={<IconTile icon="check" color="textMuted" background="border" isRound />}
              title={handsFreeStrings.dueWords}
              description={handsFreeStrings.noDueWords}
            />
          )}
        </ListSection>
        <ListSection title={handsFreeStrings.dialoguesSection(track.titleVi)}>
          {getUnits(track.id).map((unit) => {
            const items = getUnitPlaylist(unit);
            return (
              <ListRow
                key={unit.id}
                leading={<IconTile icon="play" isRound />}
                title={unit.titleVi}
                description={handsFreeStrings.unitDescription(
                  unit.order,
                  items.length,
                  calculatePlaylistMinutes(items, settings),
                )}
                onPress={() => navigation.navigate('HandsFreePlayer', { unitId: unit.id })}
              />
            );
          })}
        </ListSection>
      </ScreenBody>
    </Screen>
  );
}
