export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 54;

/** Keeps lines readable in landscape and on tablets. */
export const MAX_CONTENT_WIDTH = 720;

export const RADII = {
  button: 15,
  field: 16,
  card: 20,
  statusCard: 24,
  pill: 24,
};
