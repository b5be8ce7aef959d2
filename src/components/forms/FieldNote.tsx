import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MutedText } from '../controls/MutedText';

/** The line under a field: its error if it has one, else its hint. */
export function FieldNote({ hint, error }: { hint?: string; error?: string }): ReactElement | null {
  const { colors } = useTheme();
  useAnnouncement(error);
  if (error) {
    return (
      <MutedText
        key="error"
        role="alert"
        aria-live="polite"
        variant="bodySmall"
        style={[styles.note, { color: colors.error }]}
      >
        {error}
      </MutedText>
    );
  }
  return hint ? (
    <MutedText variant="bodySmall" style={styles.note}>
      {hint}
    </MutedText>
  ) : null;
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.tight },
});
