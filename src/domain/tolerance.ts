/**
 * Shared by every ceiling, rounding and limit comparison. In floating point, 105 in / 7 in is
 * 15.000000000000002, which a plain `Math.ceil` turns into 16 risers.
 */
const TOLERANCE = 1e-6;

export type Rounding = 'nearest' | 'up' | 'down';

/** Rounds to an integer. `nearest` rounds halves up. */
export function roundToInteger(value: number, rounding: Rounding): number {
  switch (rounding) {
    case 'nearest':
      return Math.floor(value + 0.5 + TOLERANCE);
    case 'up':
      // Adding 0 converts the -0 that `Math.ceil` returns for a value of 0.
      return Math.ceil(value - TOLERANCE) + 0;
    case 'down':
      return Math.floor(value + TOLERANCE);
  }
}

export function roundToStep(value: number, step: number, rounding: Rounding): number {
  return roundToInteger(value / step, rounding) * step;
}

export function isAbove(value: number, limit: number): boolean {
  return value > limit + TOLERANCE;
}

export function isBelow(value: number, limit: number): boolean {
  return value < limit - TOLERANCE;
}

export function isEqual(first: number, second: number): boolean {
  return Math.abs(first - second) <= TOLERANCE;
}

/** Limits are inclusive, and `null` means no limit on that side. */
export function isInRange(value: number, min: number | null, max: number | null): boolean {
  return (min === null || !isBelow(value, min)) && (max === null || !isAbove(value, max));
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
