import { IconTile } from '@/src/components/ui/IconTile';
import { ListSection } from '@/src/components/ui/ListSection';
import { RadioRow } from '@/src/components/ui/RadioRow';
import type { Settings } from '@/src/domain/settings';
import { getDailyGoalXp } from '@/src/domain/xp';
import { settingsStrings } from '@/src/strings/settings';

type Props = {
  dailyGoalMin: Settings['dailyGoalMin'];
  onChange: (dailyGoalMin: Settings['dailyGoalMin']) => void;
};

const GOALS = [
  { minutes: 5, icon: 'coffee-outline' },
  { minutes: 10, icon: 'bus' },
] as const;

export function DailyGoalOptions({ dailyGoalMin, onChange }: Props) {
  const { goalMinutes, goalDescriptions, goalXp } = settingsStrings;
  return (
    <ListSection>
      {GOALS.map(({ minutes, icon }) => (
        <RadioRow
          key={minutes}
          title={goalMinutes(minutes)}
          description={`${goalDescriptions[minutes]} · ${goalXp(getDailyGoalXp(minutes))}`}
          leading={<IconTile icon={icon} />}
          isSelected={minutes === dailyGoalMin}
          onPress={() => onChange(minutes)}
        />
      ))}
    </ListSection>
  );
}
