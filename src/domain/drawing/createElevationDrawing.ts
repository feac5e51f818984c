import { getRectangleCorners, type Rectangle, type Size } from '../geometry';
import type { LengthFormat } from '../length/units';
import type { Stair } from '../stair/types';
import { drawDimensions } from './dimensions';
import type { Drawing } from './drawing';
import {
  DIMENSION_ROW_HEIGHT,
  drawGuides,
  listDimensions,
  listStringerLabels,
  measureRiseColumn,
} from './elevationDimensions';
import { drawFlight, drawFloors, getFlightHull } from './elevationShapes';
import { getSiteGeometry, type SiteGeometry } from './elevationSite';
import { createLabelLayout } from './labelLayout';
import { fitProjection } from './projection';

/** A lower or narrower frame has no room for dimensions, and shows the stair alone. */
export const MIN_DIMENSIONED_HEIGHT = 170;
const MIN_DIMENSIONED_WIDTH = 250;

const NO_RESERVED_CORNER: Size = { width: 0, height: 0 };

/** Draws the side elevation. No label enters `reservedCorner`, at the top left of the frame. */
export function createElevationDrawing(
  stair: Stair,
  format: LengthFormat,
  frame: Size,
  reservedCorner = NO_RESERVED_CORNER,
): Drawing {
  const site = getSiteGeometry(stair);
  const isDimensioned =
    frame.height >= MIN_DIMENSIONED_HEIGHT && frame.width >= MIN_DIMENSIONED_WIDTH;
  const area = isDimensioned
    ? getDimensionedArea(stair, site, format, frame, reservedCorner)
    : { x: 12, y: 8, width: frame.width - 36, height: frame.height - 18 };
  const projection = fitProjection(site.bounds, area);
  const shapes = [...drawFloors(stair, site, projection, frame), ...drawFlight(stair, projection)];
  if (!isDimensioned) return { ...frame, shapes, labels: [] };

  const context = { stair, site, projection, format };
  const layout = createLabelLayout(frame, [
    getRectangleCorners(0, 0, reservedCorner.width, reservedCorner.height),
  ]);
  layout.avoidArea(getFlightHull(stair, projection));
  shapes.push(drawGuides(context), ...drawDimensions(listDimensions(context), layout));
  const floorY = projection.projectPoint({ x: 0, y: 0 }).y;
  layout.avoidArea(getRectangleCorners(0, floorY, frame.width, frame.height));
  listStringerLabels(context).forEach(layout.addLabelIfClear);
  return { ...frame, shapes, labels: layout.labels };
}

function getDimensionedArea(
  stair: Stair,
  site: SiteGeometry,
  format: LengthFormat,
  frame: Size,
  reservedCorner: Size,
): Rectangle {
  // On a phone, the left margin leaves room for the riser and going labels.
  const left = Math.max(frame.width * 0.12, 46);
  const right = measureRiseColumn(stair, format);
  // A flight alone leaves the top left corner empty; a ceiling or a headroom line does not.
  const isCornerUsed = site.opening !== null || site.headroom !== null;
  const top = 18 + (isCornerUsed ? reservedCorner.height : 0);
  const bottom = (site.runLimitX === null ? 1 : 2) * DIMENSION_ROW_HEIGHT + 14;
  return {
    x: left,
    y: top,
    width: frame.width - left - right,
    height: frame.height - top - bottom,
  };
}
