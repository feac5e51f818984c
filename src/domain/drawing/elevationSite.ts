import type { Point } from '../geometry';
import { getNosingOffsetMm } from '../stair/materials';
import { getCheckedHeadroomMm, isHeadroomFromOpening } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { clampValue } from '../tolerance';
import type { Bounds } from './projection';

/** Where the surroundings of the stair lie, in stair coordinates. */
export interface SiteGeometry {
  ceilingY: number;
  /** The typed opening, or else the minimum one. */
  opening: { lengthMm: number; edgeX: number } | null;
  runLimitX: number | null;
  headroom: { valueMm: number; bottom: Point; top: Point } | null;
  bounds: Bounds;
}

/** Drawn when the user has not entered the upper floor thickness. */
const TYPICAL_FLOOR_THICKNESS_MM = 250;
const MIN_BOUNDS_SIZE_MM = 300;
/** The bounds grow no further than these for a distant limit, or the stair would be a speck. */
const MAX_EXTRA_LENGTH_MM = 2500;
const MAX_HEADROOM_DRAWN_MM = 2600;

export function getSiteGeometry(stair: Stair): SiteGeometry {
  const { totalRiseMm, upperFloorThicknessMm, openingLengthMm, availableRunMm } = stair.input;
  const firstNosingX = -getNosingOffsetMm(stair.input);
  const ceilingY = Math.max(0, totalRiseMm - (upperFloorThicknessMm ?? TYPICAL_FLOOR_THICKNESS_MM));

  const lengthMm = openingLengthMm ?? stair.minOpeningLengthMm;
  const opening = lengthMm === null ? null : { lengthMm, edgeX: stair.totalRunMm - lengthMm };
  const runLimitX = availableRunMm === null ? null : stair.totalRunMm - availableRunMm;
  const minX = Math.max(
    firstNosingX - MAX_EXTRA_LENGTH_MM,
    Math.min(firstNosingX, opening?.edgeX ?? 0, runLimitX ?? 0),
  );

  const headroom = getHeadroomLine(stair, Math.max(opening?.edgeX ?? minX, minX));

  const bounds = {
    minX: Math.min(minX, stair.totalRunMm - MIN_BOUNDS_SIZE_MM),
    maxX: stair.totalRunMm,
    minY: -stair.input.lowerFlooringMm,
    maxY: Math.max(totalRiseMm, headroom?.top.y ?? 0, MIN_BOUNDS_SIZE_MM),
  };
  return { ceilingY, opening, runLimitX, headroom, bounds };
}

/** Headroom from the opening stands under its edge. A typed one stands on the first nosing. */
function getHeadroomLine(stair: Stair, openingEdgeX: number): SiteGeometry['headroom'] {
  const valueMm = getCheckedHeadroomMm(stair);
  if (valueMm === null) return null;
  const isAtOpening = isHeadroomFromOpening(stair);
  const x = isAtOpening ? openingEdgeX : -getNosingOffsetMm(stair.input);
  const y = getNosingLineY(stair, x);
  const drawnMm = isAtOpening ? valueMm : Math.min(valueMm, MAX_HEADROOM_DRAWN_MM);
  return { valueMm, bottom: { x, y }, top: { x, y: y + drawnMm } };
}

/** Height of the line through the nosings, limited to the two floors. */
function getNosingLineY(stair: Stair, x: number): number {
  const { goingMm, totalRiseMm } = stair.input;
  const y = stair.riserMm * (1 + (x + getNosingOffsetMm(stair.input)) / goingMm);
  return clampValue(y, 0, totalRiseMm);
}
