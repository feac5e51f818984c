import { isBelow } from '../tolerance';
import { getNosingOffsetMm, getRiserBoardOffsetMm } from './materials';
import type { CompleteInput, Stair } from './types';

// Where the stair meets the upper floor. Distances are horizontal, from the header face.

/** Returns the overhang of an existing floor edge, or null if there is none or it does not apply. */
export function getExistingOverhangMm(input: CompleteInput, treadCount: number): number | null {
  return input.topMount === 'belowFloor' && treadCount > 0 ? input.upperOverhangMm : null;
}

/** The existing overhang, or else the one to build, which matches the treads. */
export function getOverhangMm(input: CompleteInput, treadCount: number): number {
  return getExistingOverhangMm(input, treadCount) ?? getNosingOffsetMm(input);
}

/** The distance to the nosing that is level with the upper floor. */
export function getTopNosingOffsetMm(input: CompleteInput, treadCount: number): number {
  return getOverhangMm(input, treadCount) + (input.topMount === 'flush' ? input.goingMm : 0);
}

/**
 * The thickness of the riser board fixed to the header, or zero. Under a short existing overhang
 * the header itself is the top riser, because a board would leave too little nosing.
 */
export function getHeaderBoardThicknessMm(input: CompleteInput, treadCount: number): number {
  if (input.topMount === 'flush') return 0;
  const boardMm = getRiserBoardOffsetMm(input);
  const minOverhangMm = Math.max(boardMm, input.nosingMm + boardMm / 2);
  return isBelow(getOverhangMm(input, treadCount), minOverhangMm) ? 0 : boardMm;
}

export function getTopTreadDepthMm({ input, treadCount }: Stair): number {
  return (
    input.goingMm + getOverhangMm(input, treadCount) - getHeaderBoardThicknessMm(input, treadCount)
  );
}
