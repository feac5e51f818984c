import type { Point, Segment } from '../geometry';
import type { LengthFormat } from '../length/units';
import { getNosingOffsetMm } from '../stair/materials';
import type { Stair } from '../stair/types';
import { getHorizontalLine } from './elevationShapes';
import type { Projection } from './projection';

/** What each list of elevation dimensions is built from. */
export interface ElevationContext {
  stair: Stair;
  projection: Projection;
  format: LengthFormat;
}

/** Vertical distance between the rows of dimension lines under the lower floor. */
export const DIMENSION_ROW_HEIGHT = 23.5;

/** Returns a horizontal line in row `rowNumber` under the lower floor, counted from 1. */
export function getRowLine(
  { stair, projection }: ElevationContext,
  startX: number,
  endX: number,
  rowNumber: number,
): Segment {
  const start = projection.projectPoint({ x: startX, y: -stair.input.lowerFlooringMm });
  const end = projection.projectPoint({ x: endX, y: 0 });
  // A start beyond the frame is moved just outside it, to keep the label on the visible part.
  return getHorizontalLine(
    Math.max(start.x, -10),
    end.x,
    start.y + rowNumber * DIMENSION_ROW_HEIGHT - 4,
  );
}

/** Returns the segment between two points given in stair coordinates. */
export function projectSegment(
  { projection }: ElevationContext,
  start: Point,
  end: Point,
): Segment {
  return [projection.projectPoint(start), projection.projectPoint(end)];
}

/** Returns the top front corner of step `stepNumber`, in stair coordinates. */
export function getNosingPoint(stair: Stair, stepNumber: number): Point {
  return {
    x: (stepNumber - 1) * stair.input.goingMm - getNosingOffsetMm(stair.input),
    y: stepNumber * stair.riserMm,
  };
}
