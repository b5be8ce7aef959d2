import { useRoute, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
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
  const { isWide, widthPt, heightPt, marginPt } = useSkySize();
  const wideColumnStyle = [styles.wideColumn, { paddingVertical: marginPt }];
  const scrollRef = useRef<ScrollView>(null);
  const { params } = useRoute();

  useScrollToTop(scrollRef);
  // Navigating here with `params` changes the page's subject, which is shown at the top.
  useEffect(() => {
    if (params) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [params]);

  return (
    <Page {...page}>
      <View style={[styles.fill, isWide && styles.wideRow]}>
        {isWide && (
          <View style={{ width: widthPt }}>
            <ScrollView contentContainerStyle={wideColumnStyle}>
              <Sky style={[styles.wideSky, { minHeight: heightPt }]}>{sky}</Sky>
            </ScrollView>
          </View>
        )}
        <View style={styles.fill}>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {!isWide && <Sky>{sky}</Sky>}
            <View style={isWide ? wideColumnStyle : styles.readings}>{children}</View>
          </ScrollView>
          {footer}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  readings: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH_PT,
    alignSelf: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
  },
  wideRow: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH_PT,
    gap: SPACE.section,
    paddingHorizontal: SPACE.section,
  },
  wideColumn: { flexGrow: 1, justifyContent: 'center', gap: SPACE.wideGap },
  wideSky: { borderRadius: RADIUS.panel },
});
