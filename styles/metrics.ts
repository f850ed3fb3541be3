export const RADII = {
  sheet: 28,
  tabBar: 25,
  header: 24,
  card: 20,
  button: 16,
  iconBox: 12,
  badge: 8,
  pill: 999,
};
export const SCREEN_MARGIN = 16;
export const HEADER_OVERLAP = 24;
export const TAB_BAR_HEIGHT = 65;
export const MIN_TOUCH_SIZE = 44;
