import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ClockScreen } from './clock/ClockScreen';
import { EditMissionScreen } from './missions/EditMissionScreen';
import { MissionScreen } from './missions/MissionScreen';
import { MissionsScreen } from './missions/MissionsScreen';
import { NewMissionScreen } from './missions/NewMissionScreen';
import { OrbitScreen } from './orbit/OrbitScreen';
import type { StackParams } from './routes';
import { AboutScreen } from './settings/AboutScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { WidgetEditorScreen } from './settings/WidgetEditorScreen';
import { WidgetPresetScreen } from './settings/WidgetPresetScreen';
import { WidgetsScreen } from './settings/WidgetsScreen';
import { EditPresetScreen } from './timer/EditPresetScreen';
import { NewPresetScreen } from './timer/NewPresetScreen';
import { PresetsScreen } from './timer/PresetsScreen';
import { TimerScreen } from './timer/TimerScreen';

const Stack = createNativeStackNavigator<StackParams>();

// Each screen draws its own app bar.
const OPTIONS = { headerShown: false };

export function ClockStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Clock" component={ClockScreen} />
      <Stack.Screen name="Missions" component={MissionsScreen} />
      <Stack.Screen name="NewMission" component={NewMissionScreen} />
      <Stack.Screen name="Mission" component={MissionScreen} />
      <Stack.Screen name="EditMission" component={EditMissionScreen} />
    </Stack.Navigator>
  );
}

export function OrbitStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Orbit" component={OrbitScreen} />
    </Stack.Navigator>
  );
}

export function TimerStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Timer" component={TimerScreen} />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen name="NewPreset" component={NewPresetScreen} />
      <Stack.Screen name="EditPreset" component={EditPresetScreen} />
    </Stack.Navigator>
  );
}

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Widgets" component={WidgetsScreen} />
      <Stack.Screen name="WidgetEditor" component={WidgetEditorScreen} />
      <Stack.Screen name="WidgetPreset" component={WidgetPresetScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
