import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';

import { RootNavigator } from '@/src/navigation/RootNavigator';
import type { StackParamList } from '@/src/navigation/routes';
import { useSignInLink } from '@/src/navigation/useSignInLink';
import { useWriteFailureToast } from '@/src/navigation/useWriteFailureToast';
import { useColors } from '@/src/theme/useColors';

export function AppNavigation() {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const navigationRef = useNavigationContainerRef<StackParamList>();
  useSignInLink(navigationRef);
  useWriteFailureToast(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
