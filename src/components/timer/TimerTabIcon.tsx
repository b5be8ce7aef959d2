import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SKY } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useActiveSession } from '@/contexts/session';
import { Icon } from '../controls/Icon';

/** The Timer tab's icon, with a badge while a session is running or paused. */
export function TimerTabIcon({ color }: { color: string }): ReactElement {
  const session = useActiveSession();
  const isRunning = session?.state === 'running';
  return (
    <View>
      <Icon name="timer-outline" color={color} />
      {session && (
        <View
          role="img"
          aria-label={isRunning ? 'Session running' : 'Session paused'}
          style={[styles.badge, { backgroundColor: isRunning ? SKY.sunlight : SKY.label }]}
        >
          <Icon name={isRunning ? 'play' : 'pause'} color={SKY.top} size={12} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -1,
    right: -10,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
