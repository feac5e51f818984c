import { BUILDING_CODES } from '../codes/buildingCodes';
import { isBelow } from '../tolerance';
import { RISER_BOARD_THICKNESS_MM } from './stock';
import type { SiteConditions, StairInput } from './types';

export const STRINGER_SPACINGS_MM = [406.4, 304.8, 228.6] as const;

export const DEFAULT_SITE_CONDITIONS: SiteConditions = {
  topMount: 'belowFloor',
  lowerFlooringMm: 0,
  upperFlooringMm: 0,
  upperFloorThicknessMm: null,
  openingLengthMm: null,
  availableRunMm: null,
  maxStringerSpacingMm: STRINGER_SPACINGS_MM[0],
};

/** How far each nosing stands in front of its riser cut. */
export function getNosingOffsetMm(input: StairInput): number {
  return input.nosingMm + RISER_BOARD_THICKNESS_MM;
}

/** Horizontal distance from the header face to the nosing that is level with the upper floor. */
export function getTopNosingOffsetMm(input: StairInput): number {
  return getNosingOffsetMm(input) + (input.topMount === 'flush' ? input.goingMm : 0);
}

/** Null without a floor thickness, or when the lower ceiling itself is under the code headroom. */
export function calculateMinOpeningLengthMm(
  input: Required<StairInput>,
  riserMm: number,
): number | null {
  const floorThicknessMm = input.upperFloorThicknessMm;
  if (floorThicknessMm === null) return null;
  const codeHeadroomMm = BUILDING_CODES[input.codeId].limits.headroom.min;
  if (isBelow(input.totalRiseMm - floorThicknessMm, codeHeadroomMm)) return null;
  const descentMm = codeHeadroomMm + floorThicknessMm;
  return (descentMm * input.goingMm) / riserMm + getTopNosingOffsetMm(input);
}

/** Vertical distance from the nosing line, or the lower floor, to the far edge of the opening. */
export function calculateOpeningHeadroomMm(
  input: Required<StairInput>,
  riserMm: number,
): number | null {
  if (input.upperFloorThicknessMm === null || input.openingLengthMm === null) return null;
  const descentMm =
    ((input.openingLengthMm - getTopNosingOffsetMm(input)) * riserMm) / input.goingMm;
  return Math.max(0, Math.min(descentMm, input.totalRiseMm) - input.upperFloorThicknessMm);
}

export function calculateSpareRunMm(
  input: Required<StairInput>,
  totalRunMm: number,
): number | null {
  if (input.availableRunMm === null) return null;
  return input.availableRunMm - (totalRunMm + getNosingOffsetMm(input));
}
