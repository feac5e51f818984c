import type { BuildingCode } from '../codes/buildingCodes';
import { isBelow } from '../tolerance';
import type { CompleteInput, SiteConditions } from './types';

export const DEFAULT_SITE_CONDITIONS: SiteConditions = {
  topMount: 'belowFloor',
  upperOverhangMm: null,
  lowerFlooringMm: 0,
  upperFlooringMm: 0,
  upperFloorThicknessMm: null,
  openingLengthMm: null,
  availableRunMm: null,
};

/** The line through the nosings, which headroom is measured from. */
export interface NosingLine {
  /** Rise over going. */
  slope: number;
  /** From the header face to where the line meets the upper floor level. */
  topOffsetMm: number;
}

/** Null without a floor thickness, or when the lower ceiling itself is under the code headroom. */
export function calculateMinOpeningLengthMm(
  { totalRiseMm, upperFloorThicknessMm }: CompleteInput,
  code: BuildingCode,
  { slope, topOffsetMm }: NosingLine,
): number | null {
  if (upperFloorThicknessMm === null) return null;
  const descentMm = code.limits.headroom.min + upperFloorThicknessMm;
  return isBelow(totalRiseMm, descentMm) ? null : descentMm / slope + topOffsetMm;
}

/** Vertical distance from the nosing line, or the lower floor, to the far edge of the opening. */
export function calculateOpeningHeadroomMm(
  { totalRiseMm, upperFloorThicknessMm, openingLengthMm }: CompleteInput,
  code: BuildingCode,
  { slope, topOffsetMm }: NosingLine,
): number | null {
  if (openingLengthMm === null) return null;
  const descentMm = Math.min((openingLengthMm - topOffsetMm) * slope, totalRiseMm);
  const headroomMm = Math.max(0, descentMm - (upperFloorThicknessMm ?? 0));
  // Without a floor thickness this is an upper bound, which can prove only a failure.
  const isDecided = upperFloorThicknessMm !== null || isBelow(headroomMm, code.limits.headroom.min);
  return isDecided ? headroomMm : null;
}
