import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BRAND } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { sessionTitle } from '@/format/session';
import { useSessionActions } from '@/hooks/useSessionActions';
import { useSessionWarning } from '@/hooks/useSessionWarning';
import type { Session } from '@/models/session';
import { getCountdownTickDelayMs } from '@/models/sessionTicks';
import { ActionButton } from '../controls/ActionButton';
import { Touchable } from '../controls/Touchable';
import { Banner } from '../layouts/Banner';
import { SkyPage } from '../layouts/SkyPage';
import { Countdown } from './Countdown';
import { SessionSky } from './SessionSky';
import { SessionTicker } from './SessionTicker';

const CONTROLS_HEIGHT_PT = 300;
const BANNER_HEIGHT_PT = 64;

const TOGGLES = {
  pause: { label: 'Pause', icon: 'pause', testID: 'session-pause' },
  resume: { label: 'Resume', icon: 'play', testID: 'session-resume' },
} as const;

interface Props {
  session: Session;
  onOpenPresets: () => void;
}

/** A running or paused session. */
export function SessionPage({ session, onOpenPresets }: Props): ReactElement {
  const { trySendCommand } = useSessionActions();
  const warning = useSessionWarning();
  const getTickDelayMs = useCallback(
    (nowMs: number) => getCountdownTickDelayMs(session, nowMs),
    [session],
  );
  const toggleType = session.state === 'running' ? 'pause' : 'resume';
  const reservedHeightPt = CONTROLS_HEIGHT_PT + (warning ? BANNER_HEIGHT_PT : 0);

  return (
    <SessionTicker session={session} msUntilChange={getTickDelayMs}>
      <SkyPage
        title={sessionTitle(session)}
        actions={
          <Touchable onPress={onOpenPresets} style={styles.presetsButton}>
            <Text variant="labelLarge" maxFontSizeMultiplier={1.3} style={styles.presetsLabel}>
              All timers
            </Text>
          </Touchable>
        }
        sky={<SessionSky session={session} reservedHeightPt={reservedHeightPt} />}
      >
        {warning && <Banner testID="session-banner" {...warning} />}
        <View style={styles.controls}>
          <Countdown session={session} />
          <View style={styles.buttons}>
            <ActionButton
              {...TOGGLES[toggleType]}
              onPress={() => trySendCommand({ type: toggleType, id: session.id })}
            />
            <ActionButton
              label="Cancel"
              tone="outlined"
              testID="session-cancel"
              onPress={() => trySendCommand({ type: 'cancel', id: session.id })}
            />
          </View>
        </View>
      </SkyPage>
    </SessionTicker>
  );
}

const styles = StyleSheet.create({
  presetsButton: {
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
    paddingHorizontal: SPACE.wideGap,
    borderRadius: RADIUS.pill,
  },
  presetsLabel: { color: BRAND.onFill },
  controls: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACE.gutter },
  // Inset past the list's Start buttons, so that a double tap on one cannot hit Cancel.
  buttons: { gap: 10, paddingHorizontal: TOUCH_TARGET_PT + SPACE.gap },
});
