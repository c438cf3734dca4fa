import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useScreenContentStyle } from '@/src/components/ui/useScreenContentStyle';

type Props = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** Set it where no footer or tab bar follows, so that the content clears the home bar. */
  hasBottomInset?: boolean;
};

export function ScreenBody({ hasBottomInset = false, contentContainerStyle, ...props }: Props) {
  const contentStyle = useScreenContentStyle(hasBottomInset);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      {...props}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
