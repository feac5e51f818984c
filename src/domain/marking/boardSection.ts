import { measureLabel, type Shape } from '../drawing/drawing';
import { createLabelLayout } from '../drawing/labelLayout';
import { fitProjection } from '../drawing/projection';
import { addOffset, getRectangleCorners, type Point, type Size } from '../geometry';
import { BOARD_WIDTH_MM } from '../stair/stock';
import { getStringerOutline, toBoardPoint } from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { isInRange } from '../tolerance';

const NUMBER_ROW_HEIGHT = 26;
const BOTTOM_MARGIN = 8;
const TICK_LENGTH = 6;

/** The part of the board that a drawing shows, in millimetres from mark 0. */
interface BoardRange {
  startMm: number;
  endMm: number;
}

/**
 * Starts a drawing of the stringer lying flat on its board, with numbered marks. `range` is fitted
 * into the frame, and any more of the board that the frame has room for is shown too.
 */
export function drawBoardSection(stair: Stair, frame: Size, { startMm, endMm }: BoardRange) {
  const { projectPoint, scale } = fitProjection(
    { minX: startMm, maxX: endMm, minY: -BOARD_WIDTH_MM, maxY: 0 },
    {
      x: 12,
      y: NUMBER_ROW_HEIGHT,
      width: frame.width - 24,
      height: frame.height - NUMBER_ROW_HEIGHT - BOTTOM_MARGIN,
    },
  );
  const projectMark = (number: number) => projectPoint({ x: number * stair.stepDiagonalMm, y: 0 });
  const projectStairPoint = (point: Point) => projectPoint(toBoardPoint(stair, point));

  // Where two-digit numbers would touch, only every nth mark is numbered.
  const numberPitch = measureLabel('00', 'plain').width + 6;
  const numberInterval = Math.ceil(numberPitch / (stair.stepDiagonalMm * scale));
  const layout = createLabelLayout(frame);
  const ticks: Point[][] = [];
  for (let number = 0; number <= stair.treadCount + 1; number += 1) {
    const position = projectMark(number);
    if (!isInRange(position.x, 10, frame.width - 10)) continue;
    ticks.push([position, addOffset(position, 0, -TICK_LENGTH)]);
    if (number % numberInterval !== 0) continue;
    const preferredCenter = addOffset(position, 0, -TICK_LENGTH - 9);
    layout.addLabel({ helpKey: 'tapeMark', text: String(number), tone: 'plain', preferredCenter });
  }

  const board = getRectangleCorners(0, 0, stair.stringerLengthMm, -BOARD_WIDTH_MM).map(
    projectPoint,
  );
  const shapes: Shape[] = [
    { style: 'offcut', polylines: [board] },
    { style: 'stringer', polylines: [getStringerOutline(stair).map(projectStairPoint)] },
    { style: 'dimension', polylines: ticks },
  ];
  return { shapes, layout, projectMark, projectStairPoint };
}

export function drawMarkPoints(points: Point[]): Shape {
  return {
    style: 'markPoint',
    polylines: points.map((point) => [point, addOffset(point, 0.01, 0)]),
  };
}
