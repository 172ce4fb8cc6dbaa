export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 6, md: 10, lg: 14, xl: 20, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;
/** For the controls that are used without looking: score +, and clock Start/Stop. */
export const LARGE_TARGET_SIZE = 56;
export const MAX_CONTENT_WIDTH = 640;
