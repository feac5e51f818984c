import { addOffset, type Point } from '../geometry';
import { formatMaximum, formatMinimum } from '../length/formatLength';
import type { Stair } from '../stair/types';
import type { Dimension } from './dimensions';
import type { Shape } from './drawing';
import { getNosingPoint, projectSegment, type ElevationContext } from './elevationContext';

// The handrail is drawn at the code's lowest height, and only when its reminder applies.

function hasHandrail(stair: Stair): boolean {
  return stair.reminders.includes('handrail');
}

/** Height of the upper end of the handrail above the lower floor, or 0 without one. */
export function getHandrailTopMm(stair: Stair): number {
  return hasHandrail(stair) ? stair.input.totalRiseMm + stair.code.handrail.minHeightMm : 0;
}

export function drawHandrail(context: ElevationContext): Shape {
  const { stair } = context;
  const rail = projectSegment(
    context,
    getRailPoint(stair, 1),
    getRailPoint(stair, stair.riserCount),
  );
  return { style: 'handrail', polylines: hasHandrail(stair) ? [rail] : [] };
}

export function listHandrailDimensions(context: ElevationContext): Dimension[] {
  const { stair, format } = context;
  if (!hasHandrail(stair)) return [];
  const { minHeightMm, maxHeightMm } = stair.code.handrail;
  const minimum = formatMinimum(minHeightMm, format);
  const height =
    maxHeightMm === null ? `min ${minimum}` : `${minimum} to ${formatMaximum(maxHeightMm, format)}`;
  const line = projectSegment(
    context,
    getNosingPoint(stair, stair.riserCount),
    getRailPoint(stair, stair.riserCount),
  );
  return [
    {
      helpKey: 'handrail',
      text: `Handrail ${height}`,
      kind: 'line',
      line,
      labelOffset: { x: 12, y: 0 },
    },
  ];
}

function getRailPoint(stair: Stair, stepNumber: number): Point {
  return addOffset(getNosingPoint(stair, stepNumber), 0, stair.code.handrail.minHeightMm);
}
