import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { LiveTicker } from '@/contexts/screenTickers';
import { describeClock } from '@/format/mission';
import { useSolText } from '@/hooks/useMissions';
import type { Landing } from '@/models/mission';
import { missionClock } from '@/models/sols';
import { MutedText } from '../controls/MutedText';

/** The preview does not scroll, so unbounded text scaling would leave no room for the fields. */
const MAX_FONT_SCALE = 1.2;

function CurrentSol({ landing }: { landing: Landing }): ReactElement {
  const { figure, status, time } = useSolText(landing);
  return (
    <>
      <Text testID="sol-preview" variant="titleLarge" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {status}
      </Text>
      {figure !== null && (
        <MutedText
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.details}
        >
          {`Right now, ${time}\n${describeClock(missionClock(landing))}`}
        </MutedText>
      )}
    </>
  );
}

/** `landing` is null while the form's epoch or longitude is invalid. */
export function SolPreview({ landing }: { landing: Landing | null }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = landing ? colors.primaryContainer : colors.surfaceVariant;
  return (
    <View accessible style={[styles.preview, { backgroundColor }]}>
      {landing ? (
        <LiveTicker>
          <CurrentSol landing={landing} />
        </LiveTicker>
      ) : (
        <MutedText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.placeholder}>
          An epoch and a longitude give the sol.
        </MutedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
    minHeight: 48,
    paddingHorizontal: SPACE.wideGap,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.card,
  },
  details: { flex: 1, textAlign: 'right' },
  placeholder: { flex: 1, textAlign: 'center' },
});
