import type { CheckRule } from '../codes/buildingCodes';
import type { Check } from '../codes/checks';
import { isAbove, isBelow, isEqual } from '../tolerance';
import { countFewestRisers } from './countRisers';
import type { Stair } from './types';

export function hasStringer(stair: Stair): boolean {
  return stair.treadCount > 0;
}

/** A stringer with one seat has no notch, and so no throat. */
export function hasNotch(stair: Stair): boolean {
  return stair.treadCount > 1;
}

/** True when an existing overhang makes the top seat differ from the going. */
export function isTopSeatAdjusted(stair: Stair): boolean {
  return !isEqual(stair.topSeatLengthMm, stair.input.goingMm);
}

export function findCheck(stair: Stair, rule: CheckRule): Check | undefined {
  return stair.checks.find((check) => check.rule === rule);
}

export function isRuleFailing(stair: Stair, rule: CheckRule): boolean {
  return findCheck(stair, rule)?.status === 'fail';
}

/** True when the flight is over the code's maximum, and fewer risers would not pass. */
export function isLandingRequired(stair: Stair): boolean {
  if (isRuleFailing(stair, 'flightRise')) return true;
  const maxCount = findCheck(stair, 'flightRiserCount')?.max ?? Infinity;
  const fewestCount = countFewestRisers(stair.input.totalRiseMm, stair.code);
  return Math.min(stair.riserCount, fewestCount) > maxCount;
}

/** Returns how much longer the stair is than the available run, or null if it fits. */
export function getRunShortfallMm(stair: Stair): number | null {
  return stair.spareRunMm !== null && isBelow(stair.spareRunMm, 0) ? -stair.spareRunMm : null;
}

/** Returns the value that the headroom check used, or null if the headroom is unknown. */
export function getCheckedHeadroomMm(stair: Stair): number | null {
  return findCheck(stair, 'headroom')?.value ?? null;
}

/** True when the headroom check uses the value at the opening and not a lower typed one. */
export function isHeadroomFromOpening({ openingHeadroomMm, input }: Stair): boolean {
  if (openingHeadroomMm === null) return false;
  return input.headroomMm === null || !isAbove(openingHeadroomMm, input.headroomMm);
}

export function isOpeningTooShort({ openingHeadroomMm, code }: Stair): boolean {
  return openingHeadroomMm !== null && isBelow(openingHeadroomMm, code.limits.headroom.min);
}
