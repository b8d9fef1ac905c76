export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = {
  tag: 4,
  control: 8,
  card: 12,
  dialog: 16,
  floating: 20,
  round: 999,
} as const;

export const FLOATING_SHADOW = '0 2px 12px rgba(0, 0, 0, 0.16)';
export const MIN_TOUCH_SIZE = 44;

/** From this window width, screens stand in a pane beside the map. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const PANE_WIDTH = 420;
/** The filter card and the preview that covers it. */
export const MAP_CARD_MAX_WIDTH = 456;
export const TOP_BAR_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 56;
