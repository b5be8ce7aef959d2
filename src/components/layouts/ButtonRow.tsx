import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { ActionButton, type ActionButtonProps } from '../controls/ActionButton';

/** Buttons side by side, which stack when their labels need the room. */
export function ButtonRow({ buttons }: { buttons: readonly ActionButtonProps[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <ActionButton key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.wideGap },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
