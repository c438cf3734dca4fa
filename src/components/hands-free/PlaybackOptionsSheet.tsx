import { AudioSpeedOptions } from '@/src/components/settings/AudioSpeedOptions';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ListSection } from '@/src/components/ui/ListSection';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { updateSettings } from '@/src/store/actions';
import { selectSettings } from '@/src/store/selectors';
import { handsFreeStrings } from '@/src/strings/handsFree';

type Props = { onClose: () => void };

export function PlaybackOptionsSheet({ onClose }: Props) {
  const dispatch = useAppDispatch();
  const { audioSpeed, longRepeatPause = false } = useAppSelector(selectSettings);

  return (
    <BottomSheet title={handsFreeStrings.options} onClose={onClose}>
      <AudioSpeedOptions
        audioSpeed={audioSpeed}
        onChange={(speed) => dispatch(updateSettings({ audioSpeed: speed }))}
      />
      <ListSection>
        <SwitchRow
          {...handsFreeStrings.longPause}
          icon="timer-sand"
          isOn={longRepeatPause}
          onChange={(isOn) => dispatch(updateSettings({ longRepeatPause: isOn }))}
        />
      </ListSection>
    </BottomSheet>
  );
}
