import { clipPolygon, rotatePoint, type Point } from '../geometry';
import { clampValue } from '../tolerance';
import { hasStringer } from './stairQueries';
import { BOARD_WIDTH_MM } from './stock';
import type { Stair } from './types';

/*
 * Stair coordinates, in millimetres: x from the first riser cut toward the upper floor, y up from
 * the finished lower floor. The vertices of a stringer with two seats:
 *
 *             3------4     1 and 3 are tooth tips, on the top edge of the board
 *             |      |     4-5 is the plumb cut, at the header face
 *      1------2      5     5-6 is the bottom edge of the board
 *      |           /       6-0 is the foot cut, at y = -lowerFlooringMm
 *      0--------6
 */

export interface TapeMark {
  number: number;
  /** From the bottom end of the board, along its top edge. */
  distanceMm: number;
  /** From the finished lower floor to the top of the tread. Null for a mark that has no step. */
  stepHeightMm: number | null;
}

/** Height of the cut that carries tread `treadNumber`, counted from 1. */
export function getSeatHeightMm(stair: Stair, treadNumber: number): number {
  return treadNumber * stair.riserMm - stair.input.treadThicknessMm;
}

/** The x coordinate of the header face, which the plumb cut bears against. */
export function getHeaderX(stair: Stair): number {
  return stair.totalRunMm - stair.input.goingMm + stair.topSeatLengthMm;
}

export function getStringerOutline(stair: Stair): Point[] {
  if (!hasStringer(stair)) return [];
  const { goingMm, lowerFlooringMm } = stair.input;
  const floorY = 0 - lowerFlooringMm;

  const profile: Point[] = [{ x: 0, y: floorY }];
  for (let treadNumber = 1; treadNumber <= stair.treadCount; treadNumber += 1) {
    const y = getSeatHeightMm(stair, treadNumber);
    const backX = treadNumber === stair.treadCount ? getHeaderX(stair) : treadNumber * goingMm;
    profile.push({ x: (treadNumber - 1) * goingMm, y }, { x: backX, y });
  }
  profile.push({ x: getHeaderX(stair), y: floorY });
  return clipPolygon(profile, (point) => point.y - getBottomEdgeY(stair, point.x));
}

/** Height of the lower end of the plumb cut. */
export function getPlumbCutBottomMm(stair: Stair): number {
  const topSeatY = getSeatHeightMm(stair, stair.treadCount);
  const bottomEdgeY = Math.min(getBottomEdgeY(stair, getHeaderX(stair)), topSeatY);
  return Math.max(bottomEdgeY, -stair.input.lowerFlooringMm);
}

export function getFootCutLengthMm(stair: Stair): number {
  const depthBelowFloorMm = -stair.input.lowerFlooringMm - getBottomEdgeY(stair, 0);
  const heelX = (depthBelowFloorMm * stair.input.goingMm) / stair.riserMm;
  return clampValue(heelX, 0, getHeaderX(stair));
}

/** Each value is an exact multiple, so that display rounding does not accumulate. */
export function listTapeMarks(stair: Stair): TapeMark[] {
  if (!hasStringer(stair)) return [];
  return Array.from({ length: stair.treadCount + 1 }, (_, index) => {
    const number = index + 1;
    return {
      number,
      distanceMm: number * stair.stepDiagonalMm,
      stepHeightMm: number <= stair.riserCount ? number * stair.riserMm : null,
    };
  });
}

/** Converts to board coordinates: x along the top edge from mark 0, y negative into the board. */
export function toBoardPoint(stair: Stair, point: Point): Point {
  const fromMarkZero = { x: point.x + stair.input.goingMm, y: point.y - getSeatHeightMm(stair, 0) };
  return rotatePoint(fromMarkZero, -stair.pitchDeg);
}

function getBottomEdgeY(stair: Stair, x: number): number {
  const { goingMm } = stair.input;
  const topEdgeY = getSeatHeightMm(stair, 1) + (x * stair.riserMm) / goingMm;
  return topEdgeY - (BOARD_WIDTH_MM * stair.stepDiagonalMm) / goingMm;
}
