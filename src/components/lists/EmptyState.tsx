import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { useIsShort } from '@/hooks/useIsShort';
import { ActionButton, type ActionButtonProps } from '../controls/ActionButton';
import { MutedText } from '../controls/MutedText';
import { Sky } from '../sky/Sky';

/** Below this window height, a full-size picture would push the button out of view. */
const MIN_FULL_PICTURE_HEIGHT_PT = 680;

export interface EmptyStateProps {
  /** Stands on a round patch of sky 168 points across. */
  picture: ReactNode;
  title: string;
  message: string;
  action: ActionButtonProps;
}

export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactElement {
  const isShort = useIsShort();
  const { height, fontScale } = useWindowDimensions();
  const isPictureSmall = !isShort && height / fontScale < MIN_FULL_PICTURE_HEIGHT_PT;
  return (
    <View style={[styles.empty, isShort && styles.emptyRow]}>
      <Sky style={[styles.porthole, isPictureSmall && styles.smallPorthole]}>{picture}</Sky>
      <View style={styles.textColumn}>
        <Text variant="titleLarge" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <MutedText style={styles.message}>{message}</MutedText>
        <ActionButton {...action} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: 20,
    paddingVertical: SPACE.section,
  },
  emptyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingVertical: 0,
  },
  textColumn: { alignItems: 'center', maxWidth: '100%', gap: SPACE.gap },
  porthole: {
    width: 168,
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.wideGap,
    borderRadius: RADIUS.pill,
  },
  smallPorthole: { transform: [{ scale: 0.62 }], marginTop: -44, marginBottom: -36 },
  title: { maxWidth: 300, textAlign: 'center' },
  message: { maxWidth: 300, textAlign: 'center' },
  action: { marginTop: SPACE.wideGap, paddingHorizontal: SPACE.section, maxWidth: '100%' },
});
