import { getRectangleCorners, type Point, type Segment, type Size } from '../geometry';
import {
  getNosingOffsetMm,
  getRiserBoardOffsetMm,
  listTreadBoardWidthsMm,
} from '../stair/materials';
import { hasStringer } from '../stair/stairQueries';
import { BOARD_THICKNESS_MM } from '../stair/stock';
import {
  getFootCutLengthMm,
  getHeaderX,
  getPlumbCutBottomMm,
  getSeatHeightMm,
  getStringerOutline,
} from '../stair/stringerLayout';
import {
  getHeaderBoardThicknessMm,
  getOverhangMm,
  getTopTreadDepthMm,
} from '../stair/topConnection';
import type { Stair } from '../stair/types';
import type { Shape } from './drawing';
import type { Projection } from './projection';

const LOWER_FLOOR_DEPTH = 5;
/** Drawn when the user has not entered the upper floor thickness. */
const TYPICAL_FLOOR_THICKNESS_MM = 250;

/** With `openingEdgeX`, also draws the upper floor beyond the stairwell. */
export function drawFloors(
  stair: Stair,
  { projectPoint }: Projection,
  frame: Size,
  openingEdgeX: number | null = null,
): Shape[] {
  const { totalRiseMm, lowerFlooringMm, upperFlooringMm, upperFloorThicknessMm } = stair.input;
  const toFrameY = (y: number) => projectPoint({ x: 0, y }).y;
  const toFrameX = (x: number) => projectPoint({ x, y: 0 }).x;
  const headerX = toFrameX(getHeaderX(stair));
  const subfloorY = toFrameY(-lowerFlooringMm);
  const upperY = toFrameY(totalRiseMm);
  const thicknessMm = upperFloorThicknessMm ?? TYPICAL_FLOOR_THICKNESS_MM;
  const ceilingY = toFrameY(Math.max(0, totalRiseMm - thicknessMm));
  const backingX = toFrameX(getHeaderX(stair) + 2 * BOARD_THICKNESS_MM);

  const floors = [
    getRectangleCorners(0, subfloorY, frame.width, subfloorY + LOWER_FLOOR_DEPTH),
    getRectangleCorners(headerX, upperY, frame.width, ceilingY),
    getRectangleCorners(headerX, upperY, backingX, toFrameY(getPlumbCutBottomMm(stair))),
  ];
  const floorLines = [
    getHorizontalLine(0, frame.width, subfloorY),
    getHorizontalLine(headerX, frame.width, upperY),
  ];
  if (openingEdgeX !== null && toFrameX(openingEdgeX) > 0) {
    // Until the user enters a thickness, the opening is checked as if the floor had none.
    const farCeilingY = upperFloorThicknessMm === null ? upperY : ceilingY;
    floors.push(getRectangleCorners(0, upperY, toFrameX(openingEdgeX), farCeilingY));
    floorLines.push(getHorizontalLine(0, toFrameX(openingEdgeX), upperY));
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

export function drawStringer(stair: Stair, { projectPoint }: Projection): Shape {
  return {
    style: 'stringer',
    polylines: hasStringer(stair) ? [getStringerOutline(stair).map(projectPoint)] : [],
  };
}

/** Returns the section of every riser board, filler strip and tread board, from the bottom up. */
export function listBoardSections(stair: Stair, { projectPoint }: Projection): Point[][] {
  const { input, riserCount, treadCount } = stair;
  const { goingMm, riserBoardThicknessMm, treadThicknessMm } = input;
  const sections: Point[][] = [];
  const addSection = (x1: number, y1: number, x2: number, y2: number) =>
    sections.push(getRectangleCorners(x1, y1, x2, y2).map(projectPoint));

  for (let stepNumber = 1; stepNumber <= riserCount; stepNumber += 1) {
    const isAtHeader = stepNumber > treadCount;
    const cutX = isAtHeader ? getHeaderX(stair) : (stepNumber - 1) * goingMm;
    const seatY = getSeatHeightMm(stair, stepNumber);
    const bottomY = stepNumber === 1 ? -input.lowerFlooringMm : seatY - stair.riserMm;
    const boardMm = isAtHeader
      ? getHeaderBoardThicknessMm(input, treadCount)
      : getRiserBoardOffsetMm(input);
    if (boardMm > 0) addSection(cutX - boardMm, bottomY, cutX, seatY);
    if (stair.fillerStripHeightMm > 0) {
      addSection(cutX - riserBoardThicknessMm, seatY - stair.fillerStripHeightMm, cutX, seatY);
    }

    if (isAtHeader) {
      addSection(cutX - getOverhangMm(input, treadCount), seatY, cutX, seatY + treadThicknessMm);
      break;
    }
    const depthMm =
      stepNumber === treadCount ? getTopTreadDepthMm(stair) : goingMm + input.nosingMm;
    let frontX = cutX - getNosingOffsetMm(input);
    for (const widthMm of listTreadBoardWidthsMm(input, depthMm)) {
      addSection(frontX, seatY, frontX + widthMm, seatY + treadThicknessMm);
      frontX += widthMm + input.treadBoardGapMm;
    }
  }
  return sections;
}

/** Returns a convex polygon around the flight, for labels to stay clear of. */
export function getFlightHull(stair: Stair, { projectPoint }: Projection): Point[] {
  const { input, treadCount } = stair;
  const firstNosingX = -Math.max(getNosingOffsetMm(input), input.riserBoardThicknessMm);
  const headerX = getHeaderX(stair);
  const floorY = -input.lowerFlooringMm;
  return [
    { x: firstNosingX, y: floorY },
    { x: firstNosingX, y: stair.riserMm },
    { x: firstNosingX + (stair.riserCount - 1) * input.goingMm, y: input.totalRiseMm },
    { x: headerX, y: input.totalRiseMm },
    { x: headerX, y: treadCount > 0 ? getPlumbCutBottomMm(stair) : floorY },
    { x: getFootCutLengthMm(stair), y: floorY },
  ].map(projectPoint);
}

export function getHorizontalLine(startX: number, endX: number, y: number): Segment {
  return [
    { x: startX, y },
    { x: endX, y },
  ];
}
