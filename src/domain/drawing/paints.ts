import type { Point } from '../geometry';
import type { Label, Shape } from './drawing';

export type DrawingColor =
  | 'surface'
  | 'hairline'
  | 'mutedText'
  | 'accent'
  | 'fail'
  | 'failFill'
  | 'timber'
  | 'timberEdge'
  | 'timberWaste'
  | 'offcut'
  | 'tread'
  | 'floor'
  | 'steel';

export type DrawingColors = Record<DrawingColor, string>;

interface Paint {
  fill?: DrawingColor;
  stroke?: DrawingColor;
  strokeWidth?: number;
  isDashed?: boolean;
}

const SHAPE_PAINTS = {
  floor: { fill: 'floor' },
  floorLine: { stroke: 'mutedText' },
  flooring: { fill: 'timberWaste' },
  stringer: { fill: 'timber', stroke: 'timberEdge' },
  tread: { fill: 'tread', stroke: 'tread', strokeWidth: 0.6 },
  outlinedBoard: { fill: 'tread', stroke: 'timberEdge' },
  offcut: { fill: 'offcut', stroke: 'mutedText', strokeWidth: 0.6 },
  tape: { stroke: 'accent', strokeWidth: 4 },
  uncutLine: { stroke: 'fail', strokeWidth: 1.5, isDashed: true },
  handrail: { stroke: 'timberEdge', strokeWidth: 2.5 },
  waste: { fill: 'timberWaste', stroke: 'timberEdge' },
  pencilLine: { stroke: 'timberEdge', isDashed: true },
  guide: { stroke: 'mutedText', isDashed: true },
  square: { fill: 'steel', stroke: 'mutedText' },
  dimension: { stroke: 'accent' },
  failedDimension: { stroke: 'fail' },
  highlight: { stroke: 'accent', strokeWidth: 2.5 },
  failedHighlight: { stroke: 'fail', strokeWidth: 2.5 },
  markPoint: { stroke: 'accent', strokeWidth: 9 },
} satisfies Record<string, Paint>;

export type ShapeStyle = keyof typeof SHAPE_PAINTS;

const LABEL_PAINTS = {
  normal: { text: 'accent', box: { fill: 'surface', stroke: 'hairline' } },
  fail: { text: 'fail', box: { fill: 'failFill', stroke: 'fail' } },
  plain: { text: 'mutedText', box: null },
} as const;

/** Returns SVG path attributes. Dividing by `zoom` keeps line widths constant on screen. */
export function getPathAttributes(shape: Shape, colors: DrawingColors, zoom = 1) {
  const paint: Paint = SHAPE_PAINTS[shape.style];
  const closeCommand = paint.fill ? 'Z' : '';
  return {
    d: shape.polylines
      .map((points) => `M${points.map(formatPoint).join('L')}${closeCommand}`)
      .join(''),
    fill: paint.fill ? colors[paint.fill] : 'none',
    stroke: paint.stroke ? colors[paint.stroke] : 'none',
    strokeWidth: (paint.strokeWidth ?? 1) / zoom,
    strokeDasharray: paint.isDashed ? `${4 / zoom} ${4 / zoom}` : undefined,
  };
}

export function getLabelColors(tone: Label['tone'], colors: DrawingColors) {
  const { text, box } = LABEL_PAINTS[tone];
  return { text: colors[text], box: box && { fill: colors[box.fill], stroke: colors[box.stroke] } };
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}
