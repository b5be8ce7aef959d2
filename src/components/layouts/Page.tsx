import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, type AppBarProps } from '../navigation/AppBar';

export interface PageProps extends AppBarProps {
  children: ReactNode;
}

/** The app bar over content that stays clear of notches and the keyboard. */
export function Page({ children, ...appBar }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both phones pad.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <AppBar {...appBar} />
      <View
        role="main"
        style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
