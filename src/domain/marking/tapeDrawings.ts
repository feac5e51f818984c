import { drawDimensions, type Dimension } from '../drawing/dimensions';
import type { Drawing } from '../drawing/drawing';
import { getHorizontalLine } from '../drawing/elevationShapes';
import { createLabelLayout } from '../drawing/labelLayout';
import { addOffset, type Segment, type Size } from '../geometry';
import { hasNotch } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { drawBoardSection, drawMarkPoints } from './boardSection';

/** Draws the whole stringer on its board, with every mark. */
export function createBoardDrawing(stair: Stair, frame: Size): Drawing {
  const { shapes, layout } = drawBoardSection(stair, frame, {
    startMm: 0,
    endMm: stair.stringerLengthMm,
  });
  return { ...frame, shapes, labels: layout.labels };
}

/** Draws the tape from the bottom corner of the board to mark `markNumber`, which may be 0. */
export function createMarkDrawing(
  stair: Stair,
  markNumber: number,
  text: string,
  frame: Size,
): Drawing {
  const startMm = Math.max(0, markNumber - 1.4) * stair.stepDiagonalMm;
  const endMm = startMm + 2.3 * stair.stepDiagonalMm;
  const { shapes, layout, projectMark } = drawBoardSection(stair, frame, { startMm, endMm });
  const mark = projectMark(markNumber);
  const tapeEnd = markNumber === 0 ? projectMark(stair.treadCount + 1) : mark;
  const line: Segment = [mark, addOffset(mark, 0, 1)];
  const labelShapes = drawDimensions(
    [{ helpKey: 'tapeMark', text, kind: 'edge', line, labelOffset: { x: 0, y: 34 } }],
    layout,
  );
  return {
    ...frame,
    shapes: [
      ...shapes,
      { style: 'tape', polylines: [[projectMark(0), tapeEnd]] },
      ...labelShapes,
      drawMarkPoints([mark]),
    ],
    labels: layout.labels,
  };
}

/** Draws the cut stringer, measured from its first tooth to its last. */
export function createPointToPointDrawing(stair: Stair, text: string, frame: Size): Drawing {
  const boardFrame = { ...frame, height: frame.height - 22 };
  const { shapes, projectMark } = drawBoardSection(stair, boardFrame, {
    startMm: 0,
    endMm: stair.stringerLengthMm,
  });
  const tips: Segment = [projectMark(1), projectMark(stair.treadCount)];
  const layout = createLabelLayout(frame);
  const line = getHorizontalLine(tips[0].x, tips[1].x, tips[0].y - 15);
  const dimensions: Dimension[] = hasNotch(stair)
    ? [{ helpKey: 'pointToPoint', text, kind: 'line', line }]
    : [];
  return {
    ...frame,
    shapes: [
      ...shapes.filter(({ style }) => style === 'stringer'),
      ...drawDimensions(dimensions, layout),
      drawMarkPoints(tips),
    ],
    labels: layout.labels,
  };
}
