import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { formatGrouped } from '@/format/numbers';
import type { Loaded } from '@/hooks/useCollection';
import { useMissions, useSolText } from '@/hooks/useMissions';
import type { Mission } from '@/models/mission';
import { Icon } from '../controls/Icon';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

/** Bounds the work of each Clock tick, and fits all the bundled landers. */
const MAX_VISIBLE_MISSIONS = 10;
const MIN_CELL_WIDTH_PT = 80;

function getPlaceholder({ status, items }: Loaded<Mission>): string {
  if (status === 'loading') return '';
  if (status === 'failed') return 'Your missions could not be opened';
  return items.length === 0 ? 'Follow a lander’s sols' : 'Pin a mission to see its sol here';
}

function SolStatus({ mission }: { mission: Mission }): ReactElement {
  return <Text variant="titleMedium">{useSolText(mission).status}</Text>;
}

/** Shows the sols of the pinned missions on the Clock screen. */
export function MissionsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const missions = useMissions();
  const pinnedMissions = missions.items.filter((mission) => mission.pinned);
  const hiddenCount = pinnedMissions.length - MAX_VISIBLE_MISSIONS;

  return (
    <Touchable
      testID="missions-row"
      onPress={onPress}
      accessibilityHint="Opens your missions"
      style={[styles.row, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={styles.title}>
        <Icon name="rocket-launch-outline" color={colors.primary} size={22} />
        <Text variant="labelMedium" maxFontSizeMultiplier={1.4} style={{ color: colors.primary }}>
          Missions
        </Text>
      </View>
      <View style={[styles.grid, { borderColor: colors.outlineVariant }]}>
        {pinnedMissions.slice(0, MAX_VISIBLE_MISSIONS).map((mission) => (
          <View key={mission.id} style={[styles.cell, { minWidth: MIN_CELL_WIDTH_PT * fontScale }]}>
            <SolStatus mission={mission} />
            <MutedText variant="bodySmall" numberOfLines={1}>
              {mission.name}
            </MutedText>
          </View>
        ))}
        {hiddenCount > 0 && (
          <MutedText variant="bodySmall" style={styles.note}>
            and {formatGrouped(hiddenCount)} more
          </MutedText>
        )}
        {pinnedMissions.length === 0 && (
          <MutedText style={styles.note}>{getPlaceholder(missions)}</MutedText>
        )}
      </View>
      <Icon name="chevron-right" color={colors.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: SPACE.gap,
    borderRadius: RADIUS.card,
  },
  title: { minWidth: 78, alignItems: 'center', paddingHorizontal: SPACE.tight },
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACE.tight,
    rowGap: SPACE.gap,
    minHeight: 40,
    paddingLeft: SPACE.wideGap,
    borderLeftWidth: 1,
  },
  cell: { flexGrow: 1, width: '45%' },
  note: { width: '100%' },
});
