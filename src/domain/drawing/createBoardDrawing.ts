import { addOffset, getRectangleCorners } from '../geometry';
import type { LengthFormat } from '../length/units';
import { selectStockBoard } from '../report/lumberList';
import { BOARD_WIDTH_MM } from '../stair/stock';
import { getStringerOutline, listTapeMarks, toBoardPoint } from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { measureLabel, type Drawing, type Label } from './drawing';
import { fitProjection } from './projection';

const SIDE_MARGIN = 12;
const NUMBER_ROW_HEIGHT = 26;
const BOTTOM_MARGIN = 6;
const MAX_BOARD_HEIGHT = 48;
const TICK_LENGTH = 6;

/** Draws the whole stringer flat on its board, with numbered marks. The height fits the board. */
export function createBoardDrawing(stair: Stair, format: LengthFormat, width: number): Drawing {
  const boardLengthMm = selectStockBoard(stair, format)?.lengthMm ?? stair.stringerLengthMm;
  const areaWidth = width - 2 * SIDE_MARGIN;
  const boardHeight = Math.min(MAX_BOARD_HEIGHT, (areaWidth * BOARD_WIDTH_MM) / boardLengthMm);
  const { projectPoint, scale } = fitProjection(
    { minX: 0, maxX: boardLengthMm, minY: -BOARD_WIDTH_MM, maxY: 0 },
    { x: SIDE_MARGIN, y: NUMBER_ROW_HEIGHT, width: areaWidth, height: boardHeight },
  );

  const marks = [{ number: 0, distanceMm: 0 }, ...listTapeMarks(stair)].map((mark) => ({
    text: String(mark.number),
    position: projectPoint({ x: mark.distanceMm, y: 0 }),
  }));
  // Where two-digit numbers would touch, only every nth mark is numbered.
  const numberPitch = measureLabel('00', 'plain').width + 4;
  const numberInterval = Math.ceil(numberPitch / (stair.stepDiagonalMm * scale));
  const labels = marks
    .filter((_, index) => index % numberInterval === 0)
    .map(({ text, position }): Label => ({
      helpKey: 'tapeMark',
      text,
      tone: 'plain',
      center: addOffset(position, 0, -TICK_LENGTH - 8),
      angleDeg: 0,
      ...measureLabel(text, 'plain'),
    }));

  const board = getRectangleCorners(0, 0, boardLengthMm, -BOARD_WIDTH_MM).map(projectPoint);
  const outline = getStringerOutline(stair).map((point) =>
    projectPoint(toBoardPoint(stair, point)),
  );
  const ticks = marks.map(({ position }) => [position, addOffset(position, 0, -TICK_LENGTH)]);
  return {
    width,
    height: NUMBER_ROW_HEIGHT + boardHeight + BOTTOM_MARGIN,
    shapes: [
      { style: 'guide', polylines: [[...board, ...board.slice(0, 1)]] },
      { style: 'stringer', polylines: [outline] },
      { style: 'dimension', polylines: ticks },
    ],
    labels,
  };
}
