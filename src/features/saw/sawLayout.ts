import type { Size } from '@/domain/geometry';

/** The height of a figure, with the descent of a unit word, as a fraction of its size. */
const FIGURE_HEIGHT = 1.2;
const MAX_FIGURE_SIZE = 180;
/** The widest figure, `10 15/16"`, at the smallest size. */
const MIN_LANDSCAPE_FIGURES_WIDTH = 328;
/** The labels and the buttons, which share the landscape column with the two figures. */
const LANDSCAPE_DETAILS_HEIGHT = 106;

export function getSawLayout({ width, height }: Size) {
  const isLandscape = width > height;
  const figuresWidth = isLandscape ? Math.max(MIN_LANDSCAPE_FIGURES_WIDTH, width * 0.45) : width;
  const figuresHeight = isLandscape ? height - LANDSCAPE_DETAILS_HEIGHT : height * 0.27;
  const maxFigureSize = Math.min(MAX_FIGURE_SIZE, Math.floor(figuresHeight / 2 / FIGURE_HEIGHT));
  return { isLandscape, figuresWidth, maxFigureSize };
}
