import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BRAND } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { sessionTitle } from '@/format/session';
import { useSessionWarning } from '@/hooks/useSessionWarning';
import { useSkySize } from '@/hooks/useSkySize';
import type { Session } from '@/models/session';
import { getCountdownTickDelayMs } from '@/models/sessionTicks';
import { Touchable } from '../controls/Touchable';
import { Banner } from '../layouts/Banner';
import { SkyPage } from '../layouts/SkyPage';
import { Countdown } from './Countdown';
import { PulseFacts } from './PulseFacts';
import { SessionButtons } from './SessionButtons';
import { SessionSky } from './SessionSky';
import { SessionTicker } from './SessionTicker';

// Estimates at the default font scale. The page scrolls if the content is taller.
const CONTROLS_HEIGHT_PT = 300;
const COMPACT_CONTROLS_HEIGHT_PT = 224;
const BANNER_HEIGHT_PT = 72;
const COMPACT_BELOW_HEIGHT_PT = 620;

interface Props {
  session: Session;
  onOpenPresets: () => void;
}

/** A running or paused session. */
export function SessionPage({ session, onOpenPresets }: Props): ReactElement {
  const warning = useSessionWarning();
  const getTickDelayMs = useCallback(
    (nowMs: number) => getCountdownTickDelayMs(session, nowMs),
    [session],
  );

  const { isWide, heightPt, marginPt } = useSkySize();
  const bannerHeightPt = warning ? BANNER_HEIGHT_PT : 0;
  const isCompact = isWide || heightPt - bannerHeightPt < COMPACT_BELOW_HEIGHT_PT;
  const controlsHeightPt = isCompact ? COMPACT_CONTROLS_HEIGHT_PT : CONTROLS_HEIGHT_PT;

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
        sky={<SessionSky session={session} reservedHeightPt={controlsHeightPt + bannerHeightPt} />}
      >
        {warning && <Banner testID="session-banner" {...warning} />}
        <View style={isWide ? { gap: marginPt } : styles.controls}>
          <Countdown session={session} />
          <SessionButtons session={session} isCompact={isCompact} />
          {isWide && session.planet !== 'earth' && <PulseFacts session={session} />}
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
  controls: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACE.gap },
});
