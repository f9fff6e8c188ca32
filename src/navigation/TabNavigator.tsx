import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { HomeScreen } from '@/features/home/HomeScreen';
import { ProgressScreen } from '@/features/progress/ProgressScreen';
import { QuestionsScreen } from '@/features/questions/QuestionsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import type { TabParamList } from '@/lib/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(selectedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? selectedIcon : icon} size={size} color={color} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('home', 'home-outline')}
      />
      <Tab.Screen
        name="Questions"
        component={QuestionsScreen}
        options={createTabOptions('albums', 'albums-outline')}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={createTabOptions('stats-chart', 'stats-chart-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('settings', 'settings-outline')}
      />
    </Tab.Navigator>
  );
}
