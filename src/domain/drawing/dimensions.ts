import { addOffset, getMidpoint, type Point } from '../geometry';
import type { HelpKey } from '../help/help';
import { measureLabel, type Shape } from './drawing';
import type { LabelLayout } from './labelLayout';

/** A measured segment of a drawing, in frame coordinates. */
export interface Dimension {
  helpKey: HelpKey;
  text: string;
  isFailing?: boolean;
  start: Point;
  end: Point;
  /** `line` is a dimension line with end ticks; `edge` highlights an edge of the object. */
  kind: 'line' | 'edge';
  /** From the middle of the segment to the nearest side of the label. Centred if omitted. */
  labelOffset?: Point;
}

const TICK_SIZE = 3;

/** Adds each dimension's label to `layout`, and returns the lines, ticks and leaders. */
export function drawDimensions(dimensions: Dimension[], layout: LabelLayout): Shape[] {
  const lines: Shape = { style: 'dimension', polylines: [] };
  const failedLines: Shape = { style: 'failedDimension', polylines: [] };
  const edges: Shape = { style: 'highlight', polylines: [] };
  const failedEdges: Shape = { style: 'failedHighlight', polylines: [] };

  for (const { helpKey, text, isFailing, start, end, kind, labelOffset } of dimensions) {
    const tone = isFailing ? 'fail' : 'normal';
    const anchor = getMidpoint(start, end);
    const { x, y } = labelOffset ?? { x: 0, y: 0 };
    const halfWidth = measureLabel(text, tone).width / 2;
    const preferredCenter = addOffset(anchor, x + Math.sign(x) * halfWidth, y);
    const label = layout.addLabel({ helpKey, text, tone, preferredCenter });

    const thinLines = (isFailing ? failedLines : lines).polylines;
    if (label) thinLines.push([anchor, { x: anchor.x, y: label.center.y }, label.center]);
    if (kind === 'line') thinLines.push([start, end], getTick(start), getTick(end));
    else (isFailing ? failedEdges : edges).polylines.push([start, end]);
  }
  return [lines, failedLines, edges, failedEdges];
}

function getTick(point: Point): Point[] {
  return [addOffset(point, -TICK_SIZE, TICK_SIZE), addOffset(point, TICK_SIZE, -TICK_SIZE)];
}
