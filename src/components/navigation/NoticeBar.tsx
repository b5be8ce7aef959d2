import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { COLUMN_MAX_WIDTH_PT, RADIUS, TAB_BAR_HEIGHT_PT } from '@/constants/layout';
import { useNotice } from '@/contexts/notices';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const NOTICE_MS = 4000;

export function NoticeBar(): ReactElement | null {
  const { notice, dismiss } = useNotice();
  // On Android the snackbar is a live region.
  useAnnouncement(Platform.OS === 'ios' ? notice?.message : undefined);
  return (
    notice && (
      <Snackbar
        key={notice.serial}
        visible
        duration={NOTICE_MS}
        onDismiss={dismiss}
        wrapperStyle={styles.place}
        style={styles.bar}
        pointerEvents="none"
      >
        {notice.message}
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({
  // Taps pass through to whatever it covers.
  place: {
    bottom: TAB_BAR_HEIGHT_PT,
    alignSelf: 'center',
    maxWidth: COLUMN_MAX_WIDTH_PT,
    pointerEvents: 'none',
  },
  bar: { borderRadius: RADIUS.button },
});
