import { keepWithinLimits, roundInput } from '../length/formatInput';
import { roundToGrid, type LengthFormat } from '../length/units';
import { isEqual } from '../tolerance';
import type { Stair } from './types';

/**
 * Rounds for display. A length that is one of the inputs keeps its sixteenths, and a passing riser
 * or going never lies beyond its displayed limit.
 */
export function roundStairLength(stair: Stair, valueMm: number, format: LengthFormat): number {
  const { input, code } = stair;
  const inputsMm = [
    input.totalRiseMm,
    input.goingMm,
    input.treadThicknessMm,
    input.nosingMm,
    input.widthMm,
  ];
  const isInput = inputsMm.some((inputMm) => isEqual(inputMm, valueMm));
  const roundedMm = isInput ? roundInput(valueMm, format) : roundToGrid(valueMm, format, 'nearest');
  if (isEqual(valueMm, stair.riserMm))
    return keepWithinLimits(valueMm, roundedMm, code.limits.riser, format);
  if (isEqual(valueMm, input.goingMm))
    return keepWithinLimits(valueMm, roundedMm, code.limits.going, format);
  return roundedMm;
}
