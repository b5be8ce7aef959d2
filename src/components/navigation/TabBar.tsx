import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import {
  COLUMN_MAX_WIDTH_PT,
  COMPACT_BAR_HEIGHT_PT,
  SPACE,
  TAB_BAR_HEIGHT_PT,
} from '@/constants/layout';
import { useIsShort } from '@/hooks/useIsShort';
import { bindKeys } from '../controls/keys';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const isShort = useIsShort();
  return (
    <View
      role="navigation"
      style={{ backgroundColor: colors.surfaceVariant, paddingBottom: insets.bottom }}
    >
      <View role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]!.options;
          const focused = index === state.index;
          const open = (): void => {
            // A stack listens for this, and returns to its first screen when its own tab is pressed.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!focused) navigation.navigate(route.name);
          };
          return (
            <Pressable
              key={route.key}
              // iOS has no trait for the "tab" role, so VoiceOver would read it as static text.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={focused}
              onPress={open}
              {...bindKeys({ ' ': open })}
              style={[styles.tab, isShort && styles.compactTab]}
            >
              {({ pressed }) => (
                <>
                  <View
                    style={[
                      styles.pill,
                      isShort && styles.compactPill,
                      pressed && { backgroundColor: colors.outlineVariant },
                      focused && { backgroundColor: colors.primaryContainer },
                    ]}
                  >
                    {tabBarIcon?.({
                      focused,
                      size: 24,
                      color: focused ? colors.onPrimaryContainer : colors.onSurfaceVariant,
                    })}
                  </View>
                  <Text
                    variant={focused ? 'labelMedium' : 'bodySmall'}
                    maxFontSizeMultiplier={1.4}
                    style={!focused && { color: colors.onSurfaceVariant }}
                  >
                    {title}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: COLUMN_MAX_WIDTH_PT },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT_PT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  compactTab: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACE.gap,
    minHeight: COMPACT_BAR_HEIGHT_PT,
  },
  compactPill: { width: 40 },
  pill: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
});
