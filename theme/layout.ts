export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  control: 8,
  tile: 10,
  button: 13,
  card: 14,
  bubble: 16,
  round: 999,
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;
