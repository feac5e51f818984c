import type { Size } from '@/domain/geometry';

export const SAW_MARGIN = 16;
export const SAW_GAP = 14;

/** The labels, the step line and the mark stepper, which share a column with the two figures. */
const DETAILS_HEIGHT = 196;
export const FIGURE_LINE_HEIGHT = 1.08;
const MAX_FIGURE_SIZE = 180;

/** The figures come first. The diagram takes the space that they leave. */
export function getSawLayout({ width, height }: Size) {
  const isLandscape = width > height;
  const contentWidth = width - 2 * SAW_MARGIN;
  const figuresWidth = isLandscape
    ? Math.min(contentWidth * 0.68, Math.max(358, contentWidth / 2))
    : contentWidth;
  const figuresHeight = isLandscape ? height : height * 0.58;
  const maxFigureSize = Math.min(
    MAX_FIGURE_SIZE,
    Math.floor((figuresHeight - DETAILS_HEIGHT) / 2 / FIGURE_LINE_HEIGHT),
  );
  const diagram = isLandscape
    ? { width: contentWidth - figuresWidth - SAW_GAP, height }
    : { width: contentWidth, height: height - figuresHeight };
  return { isLandscape, figuresWidth, maxFigureSize, diagram };
}
