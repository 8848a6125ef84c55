/** Where markers overlap, the worse status is on top. */
export const MARKER_Z_INDEXES = {
  ownPosition: 0,
  closed: 1,
  normal: 2,
  warning: 3,
  critical: 4,
  selected: 5,
};
