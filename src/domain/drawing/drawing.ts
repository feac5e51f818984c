import type { Point, Segment, Size } from '../geometry';
import type { HelpKey } from '../help/help';
import type { ShapeStyle } from './paints';

// A drawing is plain data in frame coordinates: points, y down. The screen, the PDF and tap
// hit-testing all read it.

export interface Shape {
  style: ShapeStyle;
  /** Closed if the style has a fill. */
  polylines: Point[][];
}

export interface Label extends Size {
  helpKey: HelpKey;
  text: string;
  center: Point;
  angleDeg: number;
  /** The segment that the label measures. A tap on it opens the same help. */
  line?: Segment;
  /** A `plain` label has no box. */
  tone: 'normal' | 'fail' | 'plain';
}

export interface Drawing extends Size {
  /** In paint order. */
  shapes: Shape[];
  labels: Label[];
}

export const LABEL_FONT_SIZE = 11.5;
export const LABEL_CORNER_RADIUS = 6;
/** From the centre of a label down to its text baseline. */
export const LABEL_BASELINE_OFFSET = 4;

/** Advance width of every monospace glyph, as a fraction of the font size. */
export const MONO_GLYPH_WIDTH = 0.6;

export function measureLabel(text: string, tone: Label['tone']): Size {
  const textWidth = text.length * MONO_GLYPH_WIDTH * LABEL_FONT_SIZE;
  return tone === 'plain'
    ? { width: textWidth, height: 13 }
    : { width: textWidth + 10, height: 20 };
}
