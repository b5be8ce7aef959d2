import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDialogOpen } from '@/contexts/dialogs';

/**
 * Hides `children` from screen readers and the Tab key while a dialog is open. If a key opened the
 * dialog, closing it returns the focus to the control that received that key.
 */
export function BehindDialogs({ children }: PropsWithChildren): ReactElement {
  const isCovered = useIsDialogOpen();
  const keyTargetRef = useRef<View | null>(null);

  useEffect(() => {
    if (!isCovered) keyTargetRef.current?.focus();
  }, [isCovered]);

  // React Native's types lack these two props, and phones ignore them.
  const keyboardProps = {
    inert: isCovered,
    onKeyDownCapture: ({ target }: { target: View }) => {
      keyTargetRef.current = target;
    },
  };

  return (
    <View
      // If collapsable, each change of `aria-hidden` would detach and reattach every native screen.
      collapsable={false}
      aria-hidden={isCovered}
      {...keyboardProps}
      onPointerDown={() => {
        keyTargetRef.current = null;
      }}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
