export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {field: 12, button: 18, card: 24, pill: 999} as const;

export const TOUCH_TARGET_DP = 44;

/** The widest that a single column of cards or fields grows on a tablet. */
export const CONTENT_MAX_WIDTH_DP = 680;

export const PRESSED_OPACITY = 0.62;
export const DISABLED_OPACITY = 0.38;
