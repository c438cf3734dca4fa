import { FlatList, type FlatListProps } from 'react-native';

import { useScreenContentStyle } from '@/src/components/ui/useScreenContentStyle';

/** A virtualised list that fills a stack screen down to the home bar. */
export function ScreenList<Item>({ contentContainerStyle, ...props }: FlatListProps<Item>) {
  const contentStyle = useScreenContentStyle(true);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
