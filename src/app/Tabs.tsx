import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/controls/Icon';
import { TabBar } from '@/components/navigation/TabBar';
import { TimerTabIcon } from '@/components/timer/TimerTabIcon';
import type { TabParams } from './routes';
import { ClockStack, OrbitStack, SettingsStack, TimerStack } from './stacks';

const Tab = createBottomTabNavigator<TabParams>();

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
  };
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="ClockTab" component={ClockStack} options={tab('Clock', 'clock-outline')} />
      <Tab.Screen name="OrbitTab" component={OrbitStack} options={tab('Orbit', 'orbit')} />
      <Tab.Screen
        name="TimerTab"
        component={TimerStack}
        options={{
          title: 'Timer',
          headerShown: false,
          tabBarIcon: ({ color }) => <TimerTabIcon color={color} />,
        }}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={tab('Settings', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}
