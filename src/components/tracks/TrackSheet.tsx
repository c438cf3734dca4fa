import { TrackRow } from '@/src/components/tracks/TrackRow';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ListSection } from '@/src/components/ui/ListSection';
import { getTracks } from '@/src/data/catalog';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { updateSettings } from '@/src/store/actions';
import { selectSettings } from '@/src/store/selectors';
import { trackStrings } from '@/src/strings/tracks';
import { TrackContext } from '@/src/theme/useColors';

type Props = { onClose: () => void };

/** Switches the active track. */
export function TrackSheet({ onClose }: Props) {
  const dispatch = useAppDispatch();
  const { activeTrackId } = useAppSelector(selectSettings);

  return (
    <BottomSheet title={trackStrings.sheetTitle} onClose={onClose}>
      <ListSection>
        {getTracks().map((track) => (
          <TrackContext key={track.id} value={track.id}>
            <TrackRow
              track={track}
              isSelected={track.id === activeTrackId}
              onPress={() => {
                dispatch(updateSettings({ activeTrackId: track.id }));
                onClose();
              }}
            />
          </TrackContext>
        ))}
      </ListSection>
    </BottomSheet>
  );
}
