import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  LinkingOptions,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Linking } from 'react-native';
import type { PlanetParams } from '@/hooks/usePlanetParam';

export type ClockStackParams = {
  Clock: PlanetParams;
  Missions: undefined;
  NewMission: undefined;
  Mission: { missionId: string };
  EditMission: { missionId: string };
};

export type OrbitStackParams = {
  Orbit: PlanetParams;
};

export type TimerStackParams = {
  Timer: undefined;
  Presets: undefined;
  NewPreset: undefined;
  EditPreset: { presetId: string };
};

export type SettingsStackParams = {
  Settings: undefined;
  Widgets: undefined;
  WidgetEditor: { id?: string } | undefined;
  WidgetPreset: undefined;
  About: undefined;
};

export type TabParams = {
  ClockTab: NavigatorScreenParams<ClockStackParams> | undefined;
  OrbitTab: NavigatorScreenParams<OrbitStackParams> | undefined;
  TimerTab: NavigatorScreenParams<TimerStackParams> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type StackParams = ClockStackParams &
  OrbitStackParams &
  TimerStackParams &
  SettingsStackParams;

export type ScreenProps<Name extends keyof StackParams> = CompositeScreenProps<
  NativeStackScreenProps<StackParams, Name>,
  BottomTabScreenProps<TabParams>
>;

export const LINKING: LinkingOptions<TabParams> = {
  prefixes: ['othernoon://'],
  // The default has a 150 ms timeout, which drops a widget's link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    screens: {
      ClockTab: {
        initialRouteName: 'Clock',
        screens: {
          Clock: 'clock',
          Missions: 'missions',
          NewMission: 'missions/new',
          Mission: 'missions/:missionId',
          EditMission: 'missions/:missionId/edit',
        },
      },
      TimerTab: {
        initialRouteName: 'Timer',
        screens: {
          Timer: 'timer',
          Presets: 'timer/presets',
          NewPreset: 'timer/presets/new',
          EditPreset: 'timer/presets/:presetId',
        },
      },
      OrbitTab: { screens: { Orbit: 'orbit' } },
      SettingsTab: {
        initialRouteName: 'Settings',
        screens: {
          Settings: 'settings',
          Widgets: 'settings/widgets',
          WidgetEditor: 'settings/widgets/edit',
          WidgetPreset: 'settings/widgets/preset',
          About: 'settings/about',
        },
      },
    },
  },
};
