import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { useSessionActions } from '@/hooks/useSessionActions';
import type { Session } from '@/models/session';
import { ActionButton } from '../controls/ActionButton';

const TOGGLES = {
  pause: { label: 'Pause', icon: 'pause', testID: 'session-pause' },
  resume: { label: 'Resume', icon: 'play', testID: 'session-resume' },
} as const;

interface Props {
  session: Session;
  /** Lays the buttons out in one row. */
  isCompact: boolean;
}

export function SessionButtons({ session, isCompact }: Props): ReactElement {
  const { trySendCommand } = useSessionActions();
  const toggleType = session.state === 'running' ? 'pause' : 'resume';
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <ActionButton
        {...TOGGLES[toggleType]}
        onPress={() => trySendCommand({ type: toggleType, id: session.id })}
        style={isCompact && styles.rowButton}
      />
      <ActionButton
        label="Cancel"
        tone="outlined"
        testID="session-cancel"
        onPress={() => trySendCommand({ type: 'cancel', id: session.id })}
        style={isCompact && styles.rowButton}
      />
    </View>
  );
}

// Both layouts keep Cancel off the right edge, where a double tap on a Start button would hit it.
const styles = StyleSheet.create({
  column: { gap: 10, paddingHorizontal: TOUCH_TARGET_PT + SPACE.gap },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: 10 },
  rowButton: { flexGrow: 1, minWidth: '45%' },
});
