import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useTickUtcMs } from '@/contexts/ticker';
import { describeClock, formatEpoch, getSolText } from '@/format/mission';
import { useTimeFormat } from '@/hooks/useMissions';
import type { Mission } from '@/models/mission';
import { missionClock } from '@/models/sols';
import { BigTime } from '../controls/BigTime';
import { MutedText } from '../controls/MutedText';

export function MissionReadout({ mission }: { mission: Mission }): ReactElement {
  const { colors } = useTheme();
  const timeFormat = useTimeFormat();
  const { figure, status, time, ending } = getSolText(
    mission,
    useTickUtcMs(),
    timeFormat,
    'seconds',
  );

  return (
    <View>
      <Text
        role="heading"
        aria-level={2}
        variant="titleLarge"
        maxFontSizeMultiplier={1.4}
        style={styles.centered}
      >
        {mission.name}
      </Text>
      <BigTime testID="mission-sol" digits={status} />
      <Text
        variant="titleLarge"
        maxFontSizeMultiplier={1.4}
        style={[styles.centered, { color: colors.primary }]}
      >
        {time} mission time
      </Text>
      <MutedText style={styles.centered}>{describeClock(missionClock(mission))}</MutedText>
      <MutedText style={styles.centered}>
        {formatEpoch(mission, figure !== null, timeFormat.clock24)}
      </MutedText>
      {ending !== null && <MutedText style={styles.centered}>{ending}</MutedText>}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
