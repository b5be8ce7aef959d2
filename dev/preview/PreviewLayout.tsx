import {
  lazy,
  Suspense,
  useState,
  type CSSProperties,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { BRAND, SKY } from '@/constants/colors';
import {
  FONT,
  PAGE_MAX_WIDTH_PT,
  RADIUS,
  SPACE,
  TAB_BAR_HEIGHT_PT,
  TOUCH_TARGET_PT,
} from '@/constants/layout';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import type { WidgetPreviewProps } from './WidgetPreview';

const WidgetPreview = lazy(() => import('./WidgetPreview'));

const PANEL_WIDTH_PX = 412;

/** Adds a widget preview beside `children`. Phone-sized windows have no space for its toggle. */
export function PreviewLayout({
  children,
  ...previewProps
}: PropsWithChildren<WidgetPreviewProps>): ReactElement {
  const isShort = useIsShort();
  const hasToggle = useIsWide() && !isShort;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <div style={hasToggle && isOpen ? { ...styles.app, ...styles.shiftedApp } : styles.app}>
        {children}
      </div>
      {hasToggle && (
        <aside aria-label="Outside the app">
          <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)} style={styles.toggle}>
            Preview
          </button>
          {isOpen && (
            <div tabIndex={0} style={styles.panel}>
              <Suspense>
                <WidgetPreview {...previewProps} />
              </Suspense>
            </div>
          )}
        </aside>
      )}
    </>
  );
}

const styles = {
  app: { display: 'flex', flex: 1, minWidth: 0 },
  // The app sizes its pages from the window, so it can give up only its empty margins.
  shiftedApp: { marginLeft: `clamp(0px, 100vw - ${PAGE_MAX_WIDTH_PT}px, ${PANEL_WIDTH_PX}px)` },
  toggle: {
    position: 'fixed',
    zIndex: 1,
    left: SPACE.gap,
    bottom: (TAB_BAR_HEIGHT_PT - TOUCH_TARGET_PT) / 2,
    width: 72,
    height: TOUCH_TARGET_PT,
    border: 0,
    borderRadius: RADIUS.button,
    background: BRAND.fill,
    color: BRAND.onFill,
    font: `13px ${FONT.bold}, sans-serif`,
    cursor: 'pointer',
  },
  panel: {
    position: 'fixed',
    top: 0,
    left: 0,
    bottom: 0,
    borderBottom: `${TAB_BAR_HEIGHT_PT}px solid ${SKY.bottom}`,
    width: PANEL_WIDTH_PX,
    overflow: 'hidden auto',
    background: '#39445A',
    color: SKY.label,
    font: `14px ${FONT.regular}`,
  },
} satisfies Record<string, CSSProperties>;
