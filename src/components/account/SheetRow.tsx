import { type ComponentType, type ReactNode, useState } from 'react';

import { ListRow } from '@/src/components/ui/ListRow';

export type SheetProps = { onClose: () => void };

type Props = {
  title: string;
  description?: string;
  leading: ReactNode;
  Sheet: ComponentType<SheetProps>;
};

/** A list row that opens `Sheet`. The sheet's state lasts until it closes. */
export function SheetRow({ Sheet, ...rowProps }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
