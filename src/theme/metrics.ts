export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADIUS = { badge: 6, tile: 8, control: 10, card: 12, largeTile: 20, pill: 999 }

/** Horizontal margin of text that stands on the background, between cards. */
export const TEXT_MARGIN = 20
export const MIN_TARGET_SIZE = 44
export const MAX_CONTENT_WIDTH = 640

export const CARD_SHADOW = '0 1px 2px rgba(0, 0, 0, 0.05)'
export const PRESSED_OPACITY = 0.6
export const MOTION_DURATION_MS = 250
