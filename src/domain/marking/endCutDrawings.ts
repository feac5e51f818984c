import { drawDimensions, type Dimension } from '../drawing/dimensions';
import type { Drawing, Shape } from '../drawing/drawing';
import { projectSegment } from '../drawing/elevationContext';
import { drawFloors, drawStringer } from '../drawing/elevationShapes';
import { createLabelLayout } from '../drawing/labelLayout';
import { fitProjection } from '../drawing/projection';
import { getBackingDimension } from '../drawing/siteDimensions';
import { addOffset, getMidpoint, type Segment, type Size } from '../geometry';
import type { LengthFormat } from '../length/units';
import { getCutRow } from '../report/cutRows';
import { formatStairLength } from '../report/stairLengths';
import { isTopSeatAdjusted } from '../stair/stairQueries';
import {
  getFootCutLengthMm,
  getHeaderX,
  getPlumbCutBottomMm,
  getSeatHeightMm,
} from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { isEqual } from '../tolerance';
import { drawBoardSection } from './boardSection';

const SECTION_LENGTH_IN_STEPS = 2.3;

/** Draws the first riser line and the foot line, and marks the guide line that is not cut. */
export function createFootCutDrawing(stair: Stair, format: LengthFormat, frame: Size): Drawing {
  const endMm = SECTION_LENGTH_IN_STEPS * stair.stepDiagonalMm;
  const section = drawBoardSection(stair, frame, { startMm: 0, endMm });
  const { projectStairPoint, projectMark } = section;
  const toe = { x: 0, y: -stair.input.lowerFlooringMm };
  const guideEnd = projectStairPoint({ x: 0, y: getSeatHeightMm(stair, 0) });
  const cuts: Dimension[] = [
    {
      helpKey: 'firstRiserCut',
      text: getCutRow(stair, 'firstRiserCut', format).value,
      kind: 'edge',
      line: [projectStairPoint(toe), projectMark(1)],
      labelOffset: { x: 22, y: 0 },
    },
    {
      helpKey: 'footCut',
      text: 'Foot line',
      kind: 'edge',
      line: [
        projectStairPoint(toe),
        projectStairPoint(addOffset(toe, getFootCutLengthMm(stair), 0)),
      ],
      labelOffset: { x: -22, y: 0 },
    },
  ];
  const guide: Segment | null = isFootGuideSeparate(stair) ? [projectMark(0), guideEnd] : null;
  return finishDrawing(section, frame, cuts, guide);
}

/** Draws the top seat and the plumb line, and marks a last riser line that is not cut. */
export function createPlumbCutDrawing(stair: Stair, format: LengthFormat, frame: Size): Drawing {
  const endMm = (stair.treadCount + 1.3) * stair.stepDiagonalMm;
  const startMm = endMm - SECTION_LENGTH_IN_STEPS * stair.stepDiagonalMm;
  const section = drawBoardSection(stair, frame, { startMm, endMm });
  const { projectStairPoint, projectMark } = section;
  const seatY = getSeatHeightMm(stair, stair.treadCount);
  const corner = projectStairPoint({ x: getHeaderX(stair), y: seatY });
  const cuts: Dimension[] = [
    {
      helpKey: 'topSeatLength',
      text: formatStairLength(stair, stair.topSeatLengthMm, format),
      kind: 'edge',
      line: [projectMark(stair.treadCount), corner],
      labelOffset: { x: -22, y: 0 },
    },
    {
      helpKey: 'plumbCut',
      text: 'Plumb line',
      kind: 'edge',
      line: [corner, projectStairPoint({ x: getHeaderX(stair), y: getPlumbCutBottomMm(stair) })],
      labelOffset: { x: 22, y: 0 },
    },
  ];
  const lastRiser: Segment = [
    projectMark(stair.treadCount + 1),
    projectStairPoint({ x: stair.totalRunMm, y: seatY }),
  ];
  return finishDrawing(section, frame, cuts, isTopSeatAdjusted(stair) ? lastRiser : null);
}

/** False when the flooring equals the tread thickness, so that the guide is the foot line itself. */
export function isFootGuideSeparate(stair: Stair): boolean {
  return !isEqual(stair.firstRiserCutMm, stair.riserMm);
}

/** Draws the top of the stringer against the header, with the depth of its top seat. */
export function createHangingDrawing(stair: Stair, format: LengthFormat, frame: Size): Drawing {
  const { totalRiseMm, goingMm } = stair.input;
  const headerX = getHeaderX(stair);
  const projection = fitProjection(
    {
      minX: headerX - 1.6 * goingMm,
      maxX: headerX + goingMm,
      minY: getPlumbCutBottomMm(stair),
      maxY: totalRiseMm,
    },
    { x: 8, y: 16, width: frame.width - 16, height: frame.height - 36 },
  );
  const context = { stair, projection, format };
  const x = headerX - stair.topSeatLengthMm / 2;
  const topDrop: Dimension = {
    helpKey: 'topDrop',
    text: getCutRow(stair, 'topDrop', format).value,
    kind: 'line',
    line: projectSegment(context, { x, y: totalRiseMm }, { x, y: totalRiseMm - stair.topDropMm }),
    labelOffset: { x: -14, y: 0 },
  };
  const floorLevel = projectSegment(
    context,
    { x: x - 30, y: totalRiseMm },
    { x: headerX, y: totalRiseMm },
  );
  const layout = createLabelLayout(frame);
  const shapes: Shape[] = [
    ...drawFloors(stair, projection, frame),
    drawStringer(stair, projection),
    { style: 'guide', polylines: [floorLevel] },
    ...drawDimensions([topDrop, getBackingDimension(context)], layout),
  ];
  return { ...frame, shapes, labels: layout.labels };
}

function finishDrawing(
  { shapes, layout }: ReturnType<typeof drawBoardSection>,
  frame: Size,
  cuts: Dimension[],
  uncutLine: Segment | null,
): Drawing {
  if (uncutLine) layout.addObstacle(uncutLine);
  const cutShapes = drawDimensions(cuts, layout);
  if (!uncutLine) return { ...frame, shapes: [...shapes, ...cutShapes], labels: layout.labels };

  const preferredCenter = getMidpoint(...uncutLine);
  const leader = layout.addLabel({
    helpKey: 'uncutLine',
    text: 'Do not cut',
    tone: 'fail',
    preferredCenter,
    line: uncutLine,
  });
  const uncutShapes: Shape[] = [
    { style: 'uncutLine', polylines: [uncutLine] },
    { style: 'failedDimension', polylines: leader ? [leader] : [] },
  ];
  return { ...frame, shapes: [...shapes, ...uncutShapes, ...cutShapes], labels: layout.labels };
}
