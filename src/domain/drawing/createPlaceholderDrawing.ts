import type { Size } from '../geometry';
import { drawDimensions } from './dimensions';
import type { Drawing } from './drawing';
import { createLabelLayout } from './labelLayout';
import { fitProjection } from './projection';

// Coordinates in steps: x in goings and y in risers.
const BUILT_PART = [
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 2],
  [2, 2],
  [2, 3],
  [3, 3],
  [3, 1.2],
  [1.8, 0],
] as const;
const PLANNED_PART = [
  [3, 3],
  [3, 4],
  [4, 4],
  [4, 5],
  [5, 5],
  [5, 3.2],
  [3, 1.2],
] as const;
const FLOOR_LINE = [
  [-1, 0],
  [6.4, 0],
] as const;
const RISER_TO_GOING_RATIO = 0.78;

/** Draws a half-built stair with an unknown rise, for screens that have no result to show. */
export function createPlaceholderDrawing(frame: Size, margin: number): Drawing {
  const { projectPoint } = fitProjection(
    { minX: -1, maxX: 6.4, minY: 0, maxY: 5 * RISER_TO_GOING_RATIO },
    { x: margin, y: margin, width: frame.width - 2 * margin, height: frame.height - 2 * margin },
  );
  const toFrame = ([x, y]: readonly [number, number]) =>
    projectPoint({ x, y: y * RISER_TO_GOING_RATIO });
  const layout = createLabelLayout(frame);
  const riseShapes = drawDimensions(
    [
      {
        helpKey: 'totalRise',
        text: '?',
        kind: 'line',
        line: [toFrame([5.8, 0]), toFrame([5.8, 5])],
      },
    ],
    layout,
  );
  return {
    ...frame,
    shapes: [
      { style: 'floorLine', polylines: [FLOOR_LINE.map(toFrame)] },
      { style: 'pencilLine', polylines: [PLANNED_PART.map(toFrame)] },
      { style: 'stringer', polylines: [BUILT_PART.map(toFrame)] },
      ...riseShapes,
    ],
    labels: layout.labels,
  };
}
