import type { Segment } from '../geometry';
import { getNosingOffsetMm } from '../stair/materials';
import { getCheckedHeadroomMm, isHeadroomFromOpening } from '../stair/stairQueries';
import { getHeaderX } from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { clampValue } from '../tolerance';
import type { Bounds } from './projection';

/** Where the surroundings of the stair lie, in stair coordinates. */
export interface SiteGeometry {
  /** The typed opening, or else the minimum one. */
  opening: { lengthMm: number; edgeX: number } | null;
  runLimitX: number | null;
  landingEdgeX: number;
  headroomLine: Segment | null;
  bounds: Bounds;
}

const MIN_BOUNDS_SIZE_MM = 300;
/** The bounds grow no further than these for a distant limit, or the stair would be a speck. */
const MAX_EXTRA_LENGTH_MM = 2500;
const MAX_HEADROOM_DRAWN_MM = 2600;

export function getFlightBounds(stair: Stair): Bounds {
  const headerX = getHeaderX(stair);
  return {
    minX: Math.min(-getNosingOffsetMm(stair.input), headerX - MIN_BOUNDS_SIZE_MM),
    maxX: headerX,
    minY: -stair.input.lowerFlooringMm,
    maxY: Math.max(stair.input.totalRiseMm, MIN_BOUNDS_SIZE_MM),
  };
}

export function getSiteGeometry(stair: Stair): SiteGeometry {
  const { openingLengthMm, availableRunMm } = stair.input;
  const headerX = getHeaderX(stair);
  const firstNosingX = -getNosingOffsetMm(stair.input);
  const lengthMm = openingLengthMm ?? stair.minOpeningLengthMm;
  const opening = lengthMm === null ? null : { lengthMm, edgeX: headerX - lengthMm };
  const runLimitX = availableRunMm === null ? null : headerX - availableRunMm;
  const landingEdgeX = firstNosingX - stair.landingDepthMm;
  const minX = Math.max(
    firstNosingX - MAX_EXTRA_LENGTH_MM,
    Math.min(landingEdgeX, opening?.edgeX ?? 0, runLimitX ?? 0),
  );

  const headroomLine = getHeadroomLine(stair, Math.max(opening?.edgeX ?? minX, minX));
  const flight = getFlightBounds(stair);
  const bounds = { ...flight, minX, maxY: Math.max(flight.maxY, headroomLine?.[1].y ?? 0) };
  return { opening, runLimitX, landingEdgeX, headroomLine, bounds };
}

/** Height of the line through the nosings, limited to the two floors. */
export function getNosingLineY(stair: Stair, x: number): number {
  const { goingMm, totalRiseMm } = stair.input;
  const y = stair.riserMm * (1 + (x + getNosingOffsetMm(stair.input)) / goingMm);
  return clampValue(y, 0, totalRiseMm);
}

/** Headroom from the opening stands under its edge. A typed one stands on the first nosing. */
function getHeadroomLine(stair: Stair, openingEdgeX: number): Segment | null {
  const valueMm = getCheckedHeadroomMm(stair);
  if (valueMm === null) return null;
  const isAtOpening = isHeadroomFromOpening(stair);
  const x = isAtOpening ? openingEdgeX : -getNosingOffsetMm(stair.input);
  const y = getNosingLineY(stair, x);
  const drawnMm = isAtOpening ? valueMm : Math.min(valueMm, MAX_HEADROOM_DRAWN_MM);
  return [
    { x, y },
    { x, y: y + drawnMm },
  ];
}
