export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { tile: 12, control: 14, card: 20, summary: 24, sheet: 26, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_CONTENT_WIDTH = 560;

export const PRESSED_OPACITY = 0.7;
