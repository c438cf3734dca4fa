import type { ReactNode } from 'react';

import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';

type Props = {
  title: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

export function RadioRow({ isSelected, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        isSelected ? (
          <Icon name="check-circle" color="accent" size={26} />
        ) : (
          <Icon name="circle-outline" color="outline" size={26} />
        )
      }
    />
  );
}
