export const SPACE = { tight: 4, gap: 8, wideGap: 12, gutter: 16, section: 24 } as const;
export const RADIUS = { group: 8, button: 10, card: 12, panel: 16, pill: 999 } as const;
export const FONT = { regular: 'Nunito_400Regular', bold: 'Nunito_700Bold' } as const;

export const TOUCH_TARGET_PT = 44;
/** From this window width the sky stands beside the readings. */
export const WIDE_FROM_PT = 768;
/** Below this window height, as on a phone in landscape, bars and margins are compact. */
export const SHORT_BELOW_PT = 500;
export const PAGE_MAX_WIDTH_PT = 1120;
export const COLUMN_MAX_WIDTH_PT = 600;
export const APP_BAR_HEIGHT_PT = 56;
export const TAB_BAR_HEIGHT_PT = 64;
export const COMPACT_BAR_HEIGHT_PT = TOUCH_TARGET_PT;
/** The space above and below the dial for its 12 and 0 labels. */
export const DIAL_MARGIN_PT = 12;
