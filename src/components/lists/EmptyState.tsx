import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { ActionButton, type ActionButtonProps } from '../controls/ActionButton';
import { MutedText } from '../controls/MutedText';
import { Sky } from '../sky/Sky';

export interface EmptyStateProps {
  /** Stands on a round patch of sky 168 points across. */
  picture: ReactNode;
  title: string;
  message: string;
  action: ActionButtonProps;
}

export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Sky style={styles.porthole}>{picture}</Sky>
      <Text variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      <MutedText style={styles.message}>{message}</MutedText>
      <ActionButton {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SPACE.gap,
    paddingVertical: SPACE.section,
  },
  porthole: {
    width: 168,
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.wideGap,
    borderRadius: RADIUS.pill,
  },
  title: { maxWidth: 300, textAlign: 'center' },
  message: { maxWidth: 300, textAlign: 'center' },
  action: { marginTop: SPACE.wideGap, paddingHorizontal: SPACE.section, maxWidth: '100%' },
});
