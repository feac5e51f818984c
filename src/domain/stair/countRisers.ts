import type { BuildingCode } from '../codes/buildingCodes';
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
