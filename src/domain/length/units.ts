import { roundToStep, type Rounding } from '../tolerance';

export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;

export const UNITS = ['imperial', 'metric'] as const;
export type Units = (typeof UNITS)[number];

export const UNITS_NAMES: Record<Units, string> = { imperial: 'Imperial', metric: 'Metric' };

export const FRACTION_DENOMINATORS = [16, 8] as const;
export type FractionDenominator = (typeof FRACTION_DENOMINATORS)[number];

export interface LengthFormat {
  units: Units;
  fractionDenominator: FractionDenominator;
}

/** The display grid is the set of lengths that `format` shows exactly. */
export function getGridStepMm(format: LengthFormat): number {
  return format.units === 'metric' ? 1 : MM_PER_INCH / format.fractionDenominator;
}

export function roundToGrid(valueMm: number, format: LengthFormat, rounding: Rounding): number {
  return roundToStep(valueMm, getGridStepMm(format), rounding);
}

/** Rounds to a nanometre, so that 105 in is stored as 2667 and not as 2666.9999999999995. */
export function roundForStorage(valueMm: number): number {
  return Math.round(valueMm * 1e6) / 1e6;
}
