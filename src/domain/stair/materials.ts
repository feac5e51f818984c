import type { BuildingCode } from '../codes/buildingCodes';
import { isAbove, isBelow, roundToInteger } from '../tolerance';
import type { CompleteInput, Materials } from './types';

export const STRINGER_SPACINGS_MM = [406.4, 304.8, 228.6] as const;

export const DEFAULT_MATERIALS: Materials = {
  riserStyle: 'closed',
  riserBoardThicknessMm: 19,
  treadBoardWidthMm: null,
  treadBoardGapMm: 0,
  maxStringerSpacingMm: STRINGER_SPACINGS_MM[0],
};

/** The thickness that stands in front of each riser cut. A filler strip does not move the tread. */
export function getRiserBoardOffsetMm(input: CompleteInput): number {
  return input.riserStyle === 'closed' ? input.riserBoardThicknessMm : 0;
}

/** How far each nosing stands in front of its riser cut. */
export function getNosingOffsetMm(input: CompleteInput): number {
  return input.nosingMm + getRiserBoardOffsetMm(input);
}

/** Returns null where the code does not limit the gap of an open riser at this total rise. */
export function getRiserGapLimit(input: CompleteInput, { openRisers }: BuildingCode) {
  return openRisers && isAbove(input.totalRiseMm, openRisers.aboveRiseMm) ? openRisers.gap : null;
}

export function calculateFillerStripHeightMm(
  input: CompleteInput,
  code: BuildingCode,
  riserMm: number,
): number {
  const limit = getRiserGapLimit(input, code);
  const openGapMm = riserMm - input.treadThicknessMm;
  if (input.riserStyle !== 'fillerStrips' || !limit || isBelow(openGapMm, limit.max)) return 0;
  return openGapMm - (limit.max - code.defaults.marginMm);
}

/**
 * Returns the width of each board in a tread of `depthMm`, from the nosing back. The last may be
 * narrower than the stock, and any shortfall is a gap at the back.
 */
export function listTreadBoardWidthsMm(input: CompleteInput, depthMm: number): number[] {
  const widthMm = input.treadBoardWidthMm;
  if (widthMm === null) return [depthMm];
  const pitchMm = widthMm + input.treadBoardGapMm;
  const boardCount = roundToInteger(depthMm / pitchMm, 'up');
  return Array.from({ length: boardCount }, (_, index) =>
    Math.min(widthMm, depthMm - index * pitchMm),
  );
}
