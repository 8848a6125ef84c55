export const SPACING = {
  gutter: 20,
  cardPadding: 16,
  rowPadding: 14,
  cardGap: 12,
  tileGap: 10,
  listGap: 8,
  contentEnd: 24,
} as const;

export const RADII = {
  icon: 12,
  compact: 14,
  control: 16,
  card: 22,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 48;

export const TAB_BAR = {
  height: 62,
  padding: 6,
  sideMargin: 16,
  gap: 10,
  indicatorHeight: 50,
  avatarSize: 44,
} as const;

export const TAB_LABEL_MAX_FONT_SCALE = 1.2;
/** A header does not scroll, so unlimited scaling would leave no height for the content. */
export const HEADER_MAX_FONT_SCALE = 1.5;

/** Returns the distance between the tab bar and the bottom edge of the window. */
export function getTabBarBottomOffset(bottomSafeAreaInset: number): number {
  return Math.max(bottomSafeAreaInset - 8, 12);
}

/** Returns the `hitSlop` that extends a control of `controlSize` dp to the minimum touch target. */
export function getHitSlop(controlSize: number): number {
  return Math.max((MIN_TOUCH_TARGET - controlSize) / 2, 0);
}
