import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { useCountAsOpenDialog } from '@/contexts/dialogs';
import type { ActionButtonProps } from '../controls/ActionButton';
import { bindKeys } from '../controls/keys';
import { ButtonRow } from '../layouts/ButtonRow';

interface Props {
  title: string;
  buttons: readonly ActionButtonProps[];
  /** A tap outside, the Escape key or Android's back button. */
  onDismiss: () => void;
  /** Drawn at the app's root, so outside the screen's navigator and ticker. */
  children: ReactNode;
  /** For children that are a list and scroll by themselves. */
  hasOwnScrolling?: boolean;
}

function focusView(view: View | null): void {
  view?.focus();
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  buttons,
  onDismiss,
  children,
  hasOwnScrolling = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  useCountAsOpenDialog();
  // The capture phase, because a text input stops key events from bubbling.
  const keyProps = { onKeyDownCapture: bindKeys({ Escape: onDismiss }).onKeyDown };

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Dismiss"
            style={styles.frame}
            contentContainerStyle={styles.surface}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              tabIndex={-1}
              {...keyProps}
              style={[
                styles.dialog,
                styles.noFocusRing,
                { backgroundColor: colors.background, borderColor: colors.outlineVariant },
              ]}
            >
              {/* Focused on mount, before any `autoFocus` input in `children` takes the focus. */}
              <View ref={focusView} tabIndex={-1} style={styles.noFocusRing}>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="titleLarge"
                  maxFontSizeMultiplier={1.5}
                  style={styles.title}
                >
                  {title}
                </Text>
              </View>
              {hasOwnScrolling ? (
                children
              ) : (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
              <ButtonRow buttons={buttons} />
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { padding: SPACE.gutter },
  surface: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.panel,
  },
  dialog: {
    maxHeight: '100%',
    flexShrink: 1,
    gap: SPACE.wideGap,
    padding: 20,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.panel,
  },
  noFocusRing: { outlineStyle: 'solid', outlineWidth: 0 },
  title: { textAlign: 'center' },
  content: { gap: SPACE.wideGap, paddingVertical: 6 },
});
