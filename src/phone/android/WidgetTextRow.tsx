import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { SKY } from '@/constants/colors';
import { FONT } from '@/constants/layout';
import type { MeasuredRow } from './rowMetrics';

interface Props {
  row: MeasuredRow;
  widthDp: number;
  textAlign: 'left' | 'center';
}

/** Native font scaling is off because `row.fontSizeDp` already includes the system's font scale. */
export function WidgetTextRow({ row, widthDp, textAlign }: Props): ReactElement {
  const textStyle = { fontSize: row.fontSizeDp, height: row.heightDp };
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        width: widthDp,
        marginTop: row.marginTopDp,
        marginBottom: row.marginBottomDp,
      }}
    >
      <FlexWidget style={styles.remainingWidth}>
        <TextWidget
          text={row.text}
          maxLines={row.lineCount}
          truncate="END"
          allowFontScaling={false}
          style={{ ...styles[row.variant], ...textStyle, width: 'match_parent', textAlign }}
        />
      </FlexWidget>
      {row.detailValue !== undefined && (
        <TextWidget
          text={row.detailValue}
          maxLines={1}
          allowFontScaling={false}
          style={{ ...styles.value, ...textStyle }}
        />
      )}
    </FlexWidget>
  );
}

const styles = {
  remainingWidth: { width: 0, flex: 1 },
  title: { fontFamily: FONT.bold, color: SKY.bright },
  value: { fontFamily: FONT.bold, color: SKY.bright },
  body: { fontFamily: FONT.regular, color: SKY.label },
  message: { fontFamily: FONT.regular, color: SKY.label },
  caption: { fontFamily: FONT.regular, color: SKY.accent },
} as const;
