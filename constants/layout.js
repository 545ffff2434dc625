export const FONT_FAMILY = 'Inter';
export const MAX_FONT_SCALE = 2;
export const MAX_CONTENT_WIDTH = 680;
export const TWO_PANE_MIN_WIDTH = 740;
export const MIN_COURT_TILE_WIDTH = 168;
/** Bottom padding that keeps the end of a list clear of the floating tab bar or a toast. */
export const FLOATING_BAR_CLEARANCE = 96;
export const MOTION_DURATION_MS = 200;
