import { IconTile } from '@/src/components/ui/IconTile';
import { ListSection } from '@/src/components/ui/ListSection';
import { RadioRow } from '@/src/components/ui/RadioRow';
import type { Settings } from '@/src/domain/settings';
import { SLOW_SPEED } from '@/src/hooks/useClipPlayer';
import { settingsStrings } from '@/src/strings/settings';

type Props = {
  audioSpeed: Settings['audioSpeed'];
  onChange: (audioSpeed: Settings['audioSpeed']) => void;
};

const SPEEDS = [
  { speed: 1, icon: 'volume-high' },
  { speed: SLOW_SPEED, icon: 'tortoise' },
] as const;

export function AudioSpeedOptions({ audioSpeed, onChange }: Props) {
  return (
    <ListSection>
      {SPEEDS.map(({ speed, icon }) => (
        <RadioRow
          key={speed}
          {...settingsStrings.speeds[speed]}
          leading={<IconTile icon={icon} />}
          isSelected={speed === audioSpeed}
          onPress={() => onChange(speed)}
        />
      ))}
    </ListSection>
  );
}
