import { clampValue, isEqual, isInRange, type Rounding } from '../tolerance';
import { formatLength } from './formatLength';
import { roundToGrid, type LengthFormat } from './units';

// Typed lengths and limits keep their sixteenths at either precision, so that a 1 1/16 in tread is
// never listed as 1 1/8 in stock.

export function roundInput(
  valueMm: number,
  format: LengthFormat,
  rounding: Rounding = 'nearest',
): number {
  const isOnFinestGrid = isEqual(valueMm, roundToGrid(valueMm, toFinestFormat(format), 'nearest'));
  return isOnFinestGrid ? valueMm : roundToGrid(valueMm, format, rounding);
}

export function formatInput(valueMm: number, format: LengthFormat, rounding?: Rounding): string {
  return formatRounded(roundInput(valueMm, format, rounding), format);
}

/** Formats a length that is already rounded for display, without rounding it further. */
export function formatRounded(roundedMm: number, format: LengthFormat): string {
  return formatLength(roundedMm, toFinestFormat(format));
}

/** If `valueMm` meets the limits, moves `roundedMm` so that it meets them as they are displayed. */
export function keepWithinLimits(
  valueMm: number,
  roundedMm: number,
  { min, max }: { min: number | null; max: number | null },
  format: LengthFormat,
): number {
  if (!isInRange(valueMm, min, max)) return roundedMm;
  const lowestMm = min === null ? 0 : roundInput(min, format, 'up');
  return clampValue(roundedMm, lowestMm, max === null ? Infinity : roundInput(max, format, 'down'));
}

function toFinestFormat({ units }: LengthFormat): LengthFormat {
  return { units, fractionDenominator: 16 };
}
