import type { BuildingCode } from '../codes/buildingCodes';
import { runCheck } from '../codes/checks';
import { isAbove, isBelow, roundToInteger } from '../tolerance';

export function countRisers(
  totalRiseMm: number,
  targetRiserMm: number,
  code: BuildingCode,
): number {
  const { min, max } = code.limits.riser;
  const count = roundToInteger(totalRiseMm / targetRiserMm, 'up');
  const isRiserTooShort = min !== null && isBelow(totalRiseMm / count, min);
  const canRemoveRiser = count > 1 && !isAbove(totalRiseMm / (count - 1), max);
  return isRiserTooShort && canRemoveRiser ? count - 1 : count;
}

/** The count for the code's maximum riser. */
export function countFewestRisers(totalRiseMm: number, code: BuildingCode): number {
  return countRisers(totalRiseMm, code.limits.riser.max, code);
}

/** The count for the default target, or the fewest risers if only those meet the code. */
export function countAutomaticRisers(totalRiseMm: number, code: BuildingCode): number {
  const defaultCount = countRisers(totalRiseMm, code.defaults.targetRiserMm, code);
  const candidates = [defaultCount, countFewestRisers(totalRiseMm, code)];
  return candidates.find((count) => isRiserCountLegal(totalRiseMm, count, code)) ?? defaultCount;
}

export function isRiserLegal(riserMm: number, code: BuildingCode): boolean {
  return runCheck('riser', riserMm, code.limits.riser).status === 'pass';
}

/** True when neither the riser nor the riser-count check fails. */
function isRiserCountLegal(totalRiseMm: number, count: number, code: BuildingCode): boolean {
  const countCheck = runCheck('flightRiserCount', count, code.limits.flightRiserCount);
  return isRiserLegal(totalRiseMm / count, code) && countCheck.status !== 'fail';
}
