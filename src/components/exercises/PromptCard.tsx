import type { ViewProps } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { spacing } from '@/src/theme/tokens';

/** An exercise's question. On a compact screen it shrinks, so that all four options stay visible. */
export function PromptCard({ style, ...viewProps }: ViewProps) {
  const paddingVertical = useIsCompact() ? spacing.sm : spacing.lg;
  return <Card {...viewProps} style={[{ paddingVertical }, style]} />;
}
