import { addOffset, getMidpoint, type Point, type Segment } from '../geometry';
import type { HelpKey } from '../help/help';
import { measureLabel, type Shape } from './drawing';
import type { LabelLayout, LabelRequest } from './labelLayout';

/** A measured segment of a drawing, in frame coordinates. */
export interface Dimension {
  helpKey: HelpKey;
  text: string;
  /** Used where `text` has no room. */
  shortText?: string;
  isFailing?: boolean;
  line: Segment;
  /** `line` is a dimension line with end ticks; `edge` highlights an edge of the object. */
  kind: 'line' | 'edge';
  /** From the middle of the segment to the nearest side of the label. On the line if omitted. */
  labelOffset?: Point;
}

const TICK_SIZE = 3;

/**
 * Adds each dimension's label to `layout`, and returns the lines, ticks and leaders. A dimension
 * whose label has no free position is left out, so the first ones have priority.
 */
export function drawDimensions(dimensions: Dimension[], layout: LabelLayout): Shape[] {
  const lines: Shape = { style: 'dimension', polylines: [] };
  const failedLines: Shape = { style: 'failedDimension', polylines: [] };
  const edges: Shape = { style: 'highlight', polylines: [] };
  const failedEdges: Shape = { style: 'failedHighlight', polylines: [] };
  dimensions.forEach(({ line }) => layout.addObstacle(line));

  for (const dimension of dimensions) {
    const { text, shortText, isFailing, line, kind } = dimension;
    const leader =
      layout.addLabel(toLabelRequest(dimension, text)) ??
      (shortText ? layout.addLabel(toLabelRequest(dimension, shortText)) : null);
    if (!leader) continue;

    const thinLines = (isFailing ? failedLines : lines).polylines;
    if (leader.length > 0) thinLines.push(leader);
    if (kind === 'line') thinLines.push(line, ...line.map(getTick));
    else (isFailing ? failedEdges : edges).polylines.push(line);
  }
  return [lines, failedLines, edges, failedEdges];
}

function toLabelRequest(
  { helpKey, isFailing, line, labelOffset }: Dimension,
  text: string,
): LabelRequest {
  const tone = isFailing ? 'fail' : 'normal';
  const { x, y } = labelOffset ?? { x: 0, y: 0 };
  const halfWidth = measureLabel(text, tone).width / 2;
  const preferredCenter = addOffset(getMidpoint(...line), x + Math.sign(x) * halfWidth, y);
  return { helpKey, text, tone, preferredCenter, line, isInline: !labelOffset };
}

function getTick(point: Point): Point[] {
  return [addOffset(point, -TICK_SIZE, TICK_SIZE), addOffset(point, TICK_SIZE, -TICK_SIZE)];
}
