import type { CheckRule } from '../codes/buildingCodes';
import { isAbove, isBelow } from '../tolerance';
import type { Stair } from './types';

export function hasStringer(stair: Stair): boolean {
  return stair.treadCount > 0;
}

export function isRuleFailing(stair: Stair, rule: CheckRule): boolean {
  return stair.checks.some((check) => check.rule === rule && check.status === 'fail');
}

/** True when the flight exceeds the code's maximum rise or maximum riser count. */
export function isLandingRequired(stair: Stair): boolean {
  return stair.checks.some(
    ({ rule, value, max }) =>
      (rule === 'flightRise' || rule === 'flightRiserCount') &&
      value !== null &&
      max !== null &&
      isAbove(value, max),
  );
}

/** Returns how much longer the stair is than the available run, or null if it fits. */
export function getRunShortfallMm(stair: Stair): number | null {
  return stair.spareRunMm !== null && isBelow(stair.spareRunMm, 0) ? -stair.spareRunMm : null;
}

/** Returns the value that the headroom check used, or null if the headroom is unknown. */
export function getCheckedHeadroomMm(stair: Stair): number | null {
  return stair.checks.find((check) => check.rule === 'headroom')?.value ?? null;
}

/** True when the headroom check uses the value at the opening and not a lower typed one. */
export function isHeadroomFromOpening({ openingHeadroomMm, input }: Stair): boolean {
  if (openingHeadroomMm === null) return false;
  return input.headroomMm === null || !isAbove(openingHeadroomMm, input.headroomMm);
}

export function isStockExceeded(stair: Stair): boolean {
  return hasStringer(stair) && stair.stockLengthFt === null;
}
