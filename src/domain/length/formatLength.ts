import { roundToInteger } from '../tolerance';
import { getGridStepMm, roundToGrid, type LengthFormat } from './units';

const MIN_FEET_SHOWN = 3;

/** Formats a non-negative length on the display grid: `7 1/2"`, `3/4"` or `200 mm`. */
export function formatLength(valueMm: number, format: LengthFormat): string {
  const stepCount = countGridSteps(valueMm, format);
  return format.units === 'metric'
    ? `${stepCount} mm`
    : formatInches(stepCount, format.fractionDenominator);
}

/** Rounds up, so that the displayed value meets the minimum. */
export function formatMinimum(valueMm: number, format: LengthFormat): string {
  return formatLength(roundToGrid(valueMm, format, 'up'), format);
}

/** Rounds down, so that the displayed value meets the maximum. */
export function formatMaximum(valueMm: number, format: LengthFormat): string {
  return formatLength(roundToGrid(valueMm, format, 'down'), format);
}

/** Returns secondary text such as `8' 9"`, or null in metric and below 3 ft. */
export function formatFeetAndInches(valueMm: number, format: LengthFormat): string | null {
  if (format.units === 'metric') return null;
  const stepCount = countGridSteps(valueMm, format);
  const stepsPerFoot = 12 * format.fractionDenominator;
  const feet = Math.floor(stepCount / stepsPerFoot);
  if (feet < MIN_FEET_SHOWN) return null;
  return `${feet}' ${formatInches(stepCount % stepsPerFoot, format.fractionDenominator)}`;
}

export function formatAngle(angleDeg: number): string {
  return `${roundToInteger(angleDeg * 10, 'nearest') / 10}°`;
}

/** Formats `1 riser` or `14 risers`. `noun` must take a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function countGridSteps(valueMm: number, format: LengthFormat): number {
  return roundToInteger(valueMm / getGridStepMm(format), 'nearest');
}

function formatInches(stepCount: number, stepsPerInch: number): string {
  const inches = Math.floor(stepCount / stepsPerInch);
  let numerator = stepCount % stepsPerInch;
  let denominator = stepsPerInch;
  if (numerator === 0) return `${inches}"`;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  const fraction = `${numerator}/${denominator}"`;
  return inches === 0 ? fraction : `${inches} ${fraction}`;
}
