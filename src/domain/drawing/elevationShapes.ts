import { getRectangleCorners, type Point, type Size } from '../geometry';
import { getNosingOffsetMm } from '../stair/materials';
import { BOARD_THICKNESS_MM } from '../stair/stock';
import {
  getFootCutLengthMm,
  getPlumbCutBottomMm,
  getSeatHeightMm,
  getStringerOutline,
} from '../stair/stringerLayout';
import { getTopNosingOffsetMm } from '../stair/topConnection';
import type { Stair } from '../stair/types';
import type { Shape } from './drawing';
import type { SiteGeometry } from './elevationSite';
import type { Projection } from './projection';

const LOWER_FLOOR_DEPTH = 5;

export function drawFloors(
  stair: Stair,
  site: SiteGeometry,
  { projectPoint }: Projection,
  frame: Size,
): Shape[] {
  const { totalRiseMm, lowerFlooringMm, upperFlooringMm } = stair.input;
  const toFrameY = (y: number) => projectPoint({ x: 0, y }).y;
  const toFrameX = (x: number) => projectPoint({ x, y: 0 }).x;
  const headerX = toFrameX(stair.totalRunMm);
  const subfloorY = toFrameY(-lowerFlooringMm);
  const upperY = toFrameY(totalRiseMm);
  const ceilingY = toFrameY(site.ceilingY);
  const backingY = toFrameY(getPlumbCutBottomMm(stair));

  const floors = [
    getRectangleCorners(0, subfloorY, frame.width, subfloorY + LOWER_FLOOR_DEPTH),
    getRectangleCorners(headerX, upperY, frame.width, ceilingY),
    getRectangleCorners(
      headerX,
      upperY,
      toFrameX(stair.totalRunMm + 2 * BOARD_THICKNESS_MM),
      backingY,
    ),
  ];
  const floorLines = [
    getHorizontalLine(0, frame.width, subfloorY),
    getHorizontalLine(headerX, frame.width, upperY),
  ];
  if (site.opening && toFrameX(site.opening.edgeX) > 0) {
    const edgeX = toFrameX(site.opening.edgeX);
    floors.push(getRectangleCorners(0, upperY, edgeX, ceilingY));
    floorLines.push(getHorizontalLine(0, edgeX, upperY));
  }
  const floorings = [
    getRectangleCorners(0, toFrameY(0), toFrameX(0), subfloorY),
    getRectangleCorners(headerX, upperY, frame.width, toFrameY(totalRiseMm - upperFlooringMm)),
  ];
  return [
    { style: 'floor', polylines: floors },
    { style: 'flooring', polylines: floorings },
    { style: 'floorLine', polylines: floorLines },
  ];
}

/** Draws the stringer, then the riser boards and treads that cover its cuts. */
export function drawFlight(stair: Stair, { projectPoint }: Projection): Shape[] {
  const { goingMm, lowerFlooringMm, treadThicknessMm } = stair.input;
  const boards: Point[][] = [];

  for (let stepNumber = 1; stepNumber <= stair.riserCount; stepNumber += 1) {
    const cutX = (stepNumber - 1) * goingMm;
    const faceX = cutX - stair.input.riserBoardThicknessMm;
    const nosingX = cutX - getNosingOffsetMm(stair.input);
    const bottomY = stepNumber === 1 ? -lowerFlooringMm : getSeatHeightMm(stair, stepNumber - 1);
    const seatY = getSeatHeightMm(stair, stepNumber);
    const topY = seatY + treadThicknessMm;
    // The last step ends at the header: it is the landing nosing, or the flush top tread.
    const backX = stepNumber === stair.riserCount ? stair.totalRunMm : faceX + goingMm;
    boards.push(
      getRectangleCorners(faceX, bottomY, cutX, seatY).map(projectPoint),
      getRectangleCorners(nosingX, seatY, backX, topY).map(projectPoint),
    );
  }
  const outline = getStringerOutline(stair).map(projectPoint);
  return [
    { style: 'stringer', polylines: outline.length > 0 ? [outline] : [] },
    { style: 'tread', polylines: boards },
  ];
}

/** Returns a convex polygon around the flight, for labels to stay clear of. */
export function getFlightHull(stair: Stair, { projectPoint }: Projection): Point[] {
  const { totalRiseMm } = stair.input;
  const firstNosingX = -getNosingOffsetMm(stair.input);
  return [
    { x: firstNosingX, y: 0 },
    { x: firstNosingX, y: stair.riserMm },
    { x: stair.totalRunMm - getTopNosingOffsetMm(stair.input, stair.treadCount), y: totalRiseMm },
    { x: stair.totalRunMm, y: totalRiseMm },
    { x: stair.totalRunMm, y: getPlumbCutBottomMm(stair) },
    { x: getFootCutLengthMm(stair), y: 0 },
  ].map(projectPoint);
}

function getHorizontalLine(startX: number, endX: number, y: number): Point[] {
  return [
    { x: startX, y },
    { x: endX, y },
  ];
}
