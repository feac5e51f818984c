import { drawDimensions, type Dimension } from '../drawing/dimensions';
import type { Drawing, Shape } from '../drawing/drawing';
import { createLabelLayout } from '../drawing/labelLayout';
import { fitProjection, getBounds } from '../drawing/projection';
import { addOffset, getRectangleCorners, rotatePoint, type Point, type Size } from '../geometry';
import { MM_PER_INCH, type LengthFormat } from '../length/units';
import { getCutRow, type RowKey } from '../report/cutRows';
import { hasNotch } from '../stair/stairQueries';
import { BOARD_WIDTH_MM } from '../stair/stock';
import type { Stair } from '../stair/types';
import { drawMarkPoints } from './boardSection';

// A standard framing square: a 24 × 2 in blade and a 16 × 1 1/2 in tongue.
const BLADE = { lengthMm: 609.6, widthMm: 50.8 };
const TONGUE = { lengthMm: 406.4, widthMm: 38.1 };
const GRADUATION_LENGTH_MM = 12;
const MARGIN = 10;

/** Draws the square on the board, to scale. The top edge of the board is at y = 0. */
export function createSquareDrawing(stair: Stair, format: LengthFormat, frame: Size): Drawing {
  const { goingMm } = stair.input;
  const heel = { x: 0, y: stair.throatMm - BOARD_WIDTH_MM };
  const toBoardPoint = (alongBladeMm: number, alongTongueMm: number) => {
    const offset = rotatePoint({ x: -alongBladeMm, y: alongTongueMm }, -stair.pitchDeg);
    return addOffset(heel, offset.x, offset.y);
  };
  const square = [
    toBoardPoint(0, 0),
    toBoardPoint(BLADE.lengthMm, 0),
    toBoardPoint(BLADE.lengthMm, BLADE.widthMm),
    toBoardPoint(TONGUE.widthMm, BLADE.widthMm),
    toBoardPoint(TONGUE.widthMm, TONGUE.lengthMm),
    toBoardPoint(0, TONGUE.lengthMm),
  ];
  const bladeMark = toBoardPoint(goingMm, 0);
  const tongueMark = toBoardPoint(0, stair.riserMm);
  const boardBottom = { x: 0, y: -BOARD_WIDTH_MM };

  const { projectPoint } = fitProjection(getBounds([...square, boardBottom]), {
    x: MARGIN,
    y: MARGIN,
    width: frame.width - 2 * MARGIN,
    height: frame.height - 2 * MARGIN,
  });
  const getNotch = (stepOffset: number) =>
    [bladeMark, heel, tongueMark].map((point) =>
      projectPoint(addOffset(point, stepOffset * stair.stepDiagonalMm, 0)),
    );
  const board = getRectangleCorners(
    -2,
    projectPoint(bladeMark).y,
    frame.width + 2,
    projectPoint(boardBottom).y,
  );
  const graduations = listGraduations(format, toBoardPoint).map((line) => line.map(projectPoint));

  const layout = createLabelLayout(frame);
  layout.addObstacle(getNotch(0));
  const getValue = (key: RowKey) => getCutRow(stair, key, format).value;
  const dimensions: Dimension[] = [
    {
      helpKey: 'blade',
      text: `Blade ${getValue('blade')}`,
      kind: 'edge',
      line: [projectPoint(bladeMark), projectPoint(heel)],
      labelOffset: { x: -14, y: 16 },
    },
    {
      helpKey: 'tongue',
      text: `Tongue ${getValue('tongue')}`,
      kind: 'edge',
      line: [projectPoint(heel), projectPoint(tongueMark)],
      labelOffset: { x: 18, y: 0 },
    },
  ];
  if (hasNotch(stair)) {
    dimensions.push({
      helpKey: 'throat',
      text: `Throat ${getValue('throat')}`,
      kind: 'line',
      line: [projectPoint(heel), projectPoint(boardBottom)],
      labelOffset: { x: 12, y: 0 },
    });
  }

  const shapes: Shape[] = [
    { style: 'stringer', polylines: [board] },
    { style: 'waste', polylines: [-1, -2, -3, -4].map(getNotch) },
    { style: 'pencilLine', polylines: [1, 2, 3, 4].map(getNotch) },
    { style: 'square', polylines: [square.map(projectPoint)] },
    { style: 'floorLine', polylines: graduations },
    ...drawDimensions(dimensions, layout),
    drawMarkPoints([bladeMark, tongueMark].map(projectPoint)),
  ];
  return { ...frame, shapes, labels: layout.labels };
}

function listGraduations(
  format: LengthFormat,
  toBoardPoint: (alongBladeMm: number, alongTongueMm: number) => Point,
): Point[][] {
  const stepMm = format.units === 'metric' ? 25 : MM_PER_INCH;
  const lines: Point[][] = [];
  for (let distanceMm = stepMm; distanceMm < BLADE.lengthMm - 1; distanceMm += stepMm) {
    lines.push([toBoardPoint(distanceMm, 0), toBoardPoint(distanceMm, GRADUATION_LENGTH_MM)]);
    if (distanceMm < TONGUE.lengthMm - 1) {
      lines.push([toBoardPoint(0, distanceMm), toBoardPoint(GRADUATION_LENGTH_MM, distanceMm)]);
    }
  }
  return lines;
}
