import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { RosterScreen } from '../screens/clients/RosterScreen';
import { TrainerHomeScreen } from '../screens/home/TrainerHomeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { PlansScreen } from '../screens/programs/PlansScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { AppTabBar } from './AppTabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const navigatorProps = {
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps) => <AppTabBar {...props} />,
};

export function TrainerTabs() {
  return (
    <Tabs.Navigator {...navigatorProps}>
      <Tabs.Screen name="Home" component={TrainerHomeScreen} />
      <Tabs.Screen name="Clients" component={RosterScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="MyLog" component={TodayScreen} />
    </Tabs.Navigator>
  );
}

export function AthleteTabs() {
  return (
    <Tabs.Navigator {...navigatorProps}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Plans" component={PlansScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
