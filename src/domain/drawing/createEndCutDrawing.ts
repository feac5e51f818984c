import { addOffset, type Point, type Size } from '../geometry';
import type { HelpKey } from '../help/help';
import { formatLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { BOARD_WIDTH_MM } from '../stair/stock';
import {
  getFootCutLengthMm,
  getPlumbCutBottomMm,
  getSeatHeightMm,
  getStringerOutline,
  toBoardPoint,
} from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { drawDimensions, type Dimension } from './dimensions';
import { measureLabel, type Drawing } from './drawing';
import { createLabelLayout } from './labelLayout';
import { fitProjection } from './projection';

export type StringerEnd = 'bottom' | 'top';

/** One end cut, in stair coordinates. */
interface EndCut {
  helpKey: HelpKey;
  name: string;
  start: Point;
  end: Point;
}

const VERTICAL_MARGIN = 26;
const END_MARGIN = 118;

/** Draws one end of the stringer lying flat, enlarged, with its two cuts dimensioned. */
export function createEndCutDrawing(
  stair: Stair,
  stringerEnd: StringerEnd,
  format: LengthFormat,
  frame: Size,
): Drawing {
  const isBottom = stringerEnd === 'bottom';
  const endMarkNumber = isBottom ? 0 : stair.treadCount + 1;
  const endMarkX = endMarkNumber * stair.stepDiagonalMm;
  // Zero-width bounds put the end mark at `x` and take the scale from the board width alone.
  const { projectPoint } = fitProjection(
    { minX: endMarkX, maxX: endMarkX, minY: -BOARD_WIDTH_MM, maxY: 0 },
    {
      x: isBottom ? END_MARGIN : frame.width - END_MARGIN,
      y: VERTICAL_MARGIN,
      width: 1,
      height: frame.height - 1.3 * VERTICAL_MARGIN,
    },
  );
  const toFrame = (point: Point) => projectPoint(toBoardPoint(stair, point));

  const layout = createLabelLayout(frame);
  const ticks: Point[][] = [];
  for (let number = 0; number <= stair.treadCount + 1; number += 1) {
    const position = projectPoint({ x: number * stair.stepDiagonalMm, y: 0 });
    const text = String(number);
    const margin = measureLabel(text, 'plain').width;
    if (position.x < margin || position.x > frame.width - margin) continue;
    ticks.push([position, addOffset(position, 0, -6)]);
    layout.addLabel({
      helpKey: 'tapeMark',
      text,
      tone: 'plain',
      preferredCenter: addOffset(position, 0, -15),
    });
  }

  const cuts = isBottom ? listBottomCuts(stair) : listTopCuts(stair);
  const dimensions = cuts.map(({ helpKey, name, start, end }): Dimension => ({
    helpKey,
    text: `${name} ${formatLength(Math.hypot(end.x - start.x, end.y - start.y), format)}`,
    kind: 'edge',
    start: toFrame(start),
    end: toFrame(end),
    labelOffset: { x: isBottom ? -26 : 26, y: 0 },
  }));

  const farX = isBottom ? frame.width : 0;
  const topCorner = projectPoint({ x: endMarkX, y: 0 });
  const bottomCorner = projectPoint({ x: endMarkX, y: -BOARD_WIDTH_MM });
  const boardEdges = [
    { x: farX, y: topCorner.y },
    topCorner,
    bottomCorner,
    { x: farX, y: bottomCorner.y },
  ];
  return {
    ...frame,
    shapes: [
      { style: 'guide', polylines: [boardEdges] },
      { style: 'stringer', polylines: [getStringerOutline(stair).map(toFrame)] },
      { style: 'dimension', polylines: ticks },
      ...drawDimensions(dimensions, layout),
    ],
    labels: layout.labels,
  };
}

function listBottomCuts(stair: Stair): EndCut[] {
  const toe = { x: 0, y: -stair.input.lowerFlooringMm };
  return [
    {
      helpKey: 'firstRiserCut',
      name: 'First riser',
      start: toe,
      end: { x: 0, y: getSeatHeightMm(stair, 1) },
    },
    {
      helpKey: 'footCut',
      name: 'Foot',
      start: toe,
      end: addOffset(toe, getFootCutLengthMm(stair), 0),
    },
  ];
}

function listTopCuts(stair: Stair): EndCut[] {
  const corner = { x: stair.totalRunMm, y: getSeatHeightMm(stair, stair.treadCount) };
  return [
    {
      helpKey: 'going',
      name: 'Seat',
      start: addOffset(corner, -stair.input.goingMm, 0),
      end: corner,
    },
    {
      helpKey: 'plumbCut',
      name: 'Plumb cut',
      start: corner,
      end: { x: corner.x, y: getPlumbCutBottomMm(stair) },
    },
  ];
}
