import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN_MAX_WIDTH_PT, PAGE_MAX_WIDTH_PT, SPACE } from '@/constants/layout';
import { useIsWide } from '@/hooks/useIsWide';

export interface ScrollBodyProps {
  /** Above both columns. */
  header?: ReactNode;
  children: ReactNode;
  /** Follows the children on a phone, and stands beside them on a wide screen. */
  secondColumn?: ReactNode;
  /** With no control inside, a keyboard can scroll it only by landing on it. */
  isTextOnly?: boolean;
}

export function ScrollBody({
  header,
  children,
  secondColumn,
  isTextOnly,
}: ScrollBodyProps): ReactElement {
  const isSideBySide = useIsWide() && Boolean(secondColumn);
  const column = [styles.column, isSideBySide && styles.half];
  return (
    <ScrollView
      tabIndex={isTextOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { maxWidth: isSideBySide ? PAGE_MAX_WIDTH_PT : COLUMN_MAX_WIDTH_PT },
      ]}
    >
      {header}
      <View style={isSideBySide ? styles.row : styles.column}>
        <View style={column}>{children}</View>
        {secondColumn ? <View style={column}>{secondColumn}</View> : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', alignSelf: 'center', padding: SPACE.gutter, gap: SPACE.gutter },
  row: { flexDirection: 'row', gap: SPACE.section },
  column: { gap: SPACE.gutter },
  half: { flex: 1 },
});
