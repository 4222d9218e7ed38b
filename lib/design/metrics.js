export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, max: 40 };

export const CORNER_RADIUS = { small: 8, control: 12, card: 14, sheet: 18, pill: 999 };

export const ICON_SIZE = { small: 14, medium: 20, large: 26 };

export const BORDER_WIDTH = 1;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const CHIP_HEIGHT = 32;
export const TAB_BAR_HEIGHT = 58;
export const PRESSED_OPACITY = 0.6;
export const WIDE_SCREEN_WIDTH = 768;
export const MAX_PAGE_WIDTH = 760;

// WCAG's 200%, which is also Android's maximum. iOS reaches 357%, where most words would be split.
export const MAX_FONT_SCALE = 2;

// A fixed header or footer that scaled fully would leave little room for the content. Grids and
// already large text share this limit.
export const REDUCED_MAX_FONT_SCALE = 1.4;
