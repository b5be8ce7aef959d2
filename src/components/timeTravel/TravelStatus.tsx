import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { LiveTicker } from '@/contexts/screenTickers';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import { useIsLive, useTravelTo, useTravelUtcMs } from '@/contexts/timeTravel';
import { formatTravelStatus, formatZonedInstant } from '@/format/timeTravel';
import { ActionButton } from '../controls/ActionButton';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { TravelDateDialog } from './TravelDateDialog';

/** Requires a `LiveTicker`: the offset changes with the present while the view is held. */
function StatusText(): string {
  const planet = useSettings((settings) => settings.selectedPlanet);
  return formatTravelStatus(planet, useTravelUtcMs(), useTickUtcMs());
}

function InstantText(): string {
  const clock24 = useSettings((settings) => settings.clock24);
  return formatZonedInstant(useTickUtcMs(), clock24);
}

/** The Earth time on view, which opens the date dialog, beside the Now or Close button. */
export function TravelStatus({ onClose }: { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const isLive = useIsLive();
  const travelTo = useTravelTo();
  const [isEditing, setIsEditing] = useState(false);
  const backgroundColor = isLive ? colors.background : colors.tertiaryContainer;
  const color = isLive ? colors.onSurface : colors.onTertiaryContainer;

  return (
    <View style={styles.row}>
      <Touchable
        testID="travel-status"
        accessibilityHint="Lets you type or pick a date"
        onPress={() => setIsEditing(true)}
        style={[styles.status, { backgroundColor }]}
      >
        <View style={styles.text}>
          <Text variant="bodySmall" maxFontSizeMultiplier={1.3} style={{ color }}>
            <LiveTicker>
              <StatusText />
            </LiveTicker>
          </Text>
          <Text variant="labelLarge" maxFontSizeMultiplier={1.3} style={{ color }}>
            <InstantText />
          </Text>
        </View>
        <Icon name="pencil-outline" color={color} size={18} />
      </Touchable>
      <ActionButton
        label={isLive ? 'Close' : 'Now'}
        tone={isLive ? 'outlined' : 'filled'}
        onPress={isLive ? onClose : () => travelTo(null)}
        style={styles.button}
      />
      {isEditing && <TravelDateDialog onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.gap },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
  button: { minWidth: 68, paddingHorizontal: SPACE.gap },
});
