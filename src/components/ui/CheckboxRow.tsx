import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';

type Props = {
  title: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({ isChecked, onChange, ...rowProps }: Props) {
  const icon = isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<Icon name={icon} color={isChecked ? 'accent' : 'outline'} size={26} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
