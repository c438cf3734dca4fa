import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/src/components/home/HomeScreen';
import { SettingsScreen } from '@/src/components/settings/SettingsScreen';
import { StatsScreen } from '@/src/components/stats/StatsScreen';
import { FocusedStoreProvider } from '@/src/navigation/FocusedStoreProvider';
import type { TabParamList } from '@/src/navigation/routes';
import { TabBar } from '@/src/navigation/TabBar';
import { useDueReminderTaps } from '@/src/navigation/useDueReminderTaps';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useDueReminderTaps();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
