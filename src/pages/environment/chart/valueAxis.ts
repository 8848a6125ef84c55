const TICK_UNITS = [1, 2, 5, 10, 50, 100, 500];
const LARGEST_TICK_UNIT = 1000;
const MAX_UNITS_PER_RANGE = 15;

export const CANVAS_HEIGHT = 156;
/** The space around the plot, for the dot on its edge and half of an axis label. */
export const PLOT_INSET = 8;
/** The chart's size is fixed, and its accessibility label states the same values. */
export const LABEL_MAX_FONT_SCALE = 1.3;

export type ValueAxis = { min: number; middle: number; max: number };

/** Returns three evenly spaced, round ticks that enclose `values`. */
export function computeValueAxis(values: number[]): ValueAxis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const unit =
    TICK_UNITS.find((size) => (highest - lowest) / size <= MAX_UNITS_PER_RANGE) ??
    LARGEST_TICK_UNIT;
  const isNearZero = lowest >= 0 && lowest < highest / 4;
  const min = isNearZero ? 0 : Math.floor(lowest / unit) * unit;
  const step = Math.max(Math.ceil((highest - min) / 2 / unit), 1) * unit;
  return { min, middle: min + step, max: min + 2 * step };
}

export function listTicks({ min, middle, max }: ValueAxis): number[] {
  return [max, middle, min];
}

/** Returns 0 for the lowest tick and 1 for the highest. */
export function getValueFraction({ min, max }: ValueAxis, value: number): number {
  return (value - min) / (max - min);
}

/** Returns the distance of `value` from the top of the canvas. */
export function getValueOffset(axis: ValueAxis, value: number): number {
  return PLOT_INSET + (1 - getValueFraction(axis, value)) * (CANVAS_HEIGHT - 2 * PLOT_INSET);
}
