import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN_MAX_WIDTH_PT, PAGE_MAX_WIDTH_PT, RADIUS, SPACE } from '@/constants/layout';
import { useSkySize } from '@/hooks/useSkySize';
import { Sky } from '../sky/Sky';
import { Page, type PageProps } from './Page';

interface Props extends PageProps {
  /** What stands on the night sky. Size it with `useSkySize`. */
  sky: ReactNode;
  /** Stays in view under the content that scrolls. */
  footer?: ReactNode;
}

/** The sky above the readings, or beside them on a wide screen. */
export function SkyPage({ sky, footer, children, ...page }: Props): ReactElement {
  const { isWide, widthPt, heightPt } = useSkySize();
  return (
    <Page {...page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <Sky style={isWide && [styles.wideSky, { width: widthPt, minHeight: heightPt }]}>{sky}</Sky>
        <View style={isWide ? styles.wideReadings : styles.readings}>{children}</View>
      </ScrollView>
      {footer}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  readings: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH_PT,
    alignSelf: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
  },
  wideContent: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH_PT,
    gap: SPACE.section,
    padding: SPACE.section,
  },
  wideSky: { borderRadius: RADIUS.panel },
  wideReadings: { flex: 1, gap: SPACE.wideGap },
});
