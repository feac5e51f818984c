import { getRectangleCorners, type Point, type Size } from '../geometry';
import type { LengthFormat } from '../length/units';
import { getNosingOffsetMm } from '../stair/materials';
import type { Stair } from '../stair/types';
import { drawDimensions, type Dimension } from './dimensions';
import type { Drawing, Shape } from './drawing';
import { DIMENSION_ROW_HEIGHT, type ElevationContext } from './elevationContext';
import { drawFloors, drawStringer, getFlightHull, listBoardSections } from './elevationShapes';
import { getFlightBounds, getSiteGeometry, type SiteGeometry } from './elevationSite';
import { drawHandrail, getHandrailTopMm, listHandrailDimensions } from './handrail';
import { createLabelLayout } from './labelLayout';
import { getNosingDimension, listMaterialDimensions } from './materialDimensions';
import type { ShapeStyle } from './paints';
import { fitProjection, type Bounds } from './projection';
import { drawSiteGuides, listSiteDimensions, listSiteRows, type SiteRow } from './siteDimensions';
import { listStairDimensions, listStringerLabels, measureRiseColumn } from './stairDimensions';

/** Each page of the calculator has its own dimensions. `print` has those that a permit desk needs. */
export type ElevationView = 'stair' | 'materials' | 'site' | 'print';

/** A lower or narrower frame has no room for dimensions, and shows the stair alone. */
export const MIN_DIMENSIONED_HEIGHT = 170;
const MIN_DIMENSIONED_WIDTH = 250;

const NO_RESERVED_CORNER: Size = { width: 0, height: 0 };
const BACKING_COLUMN_WIDTH = 74;

/** Draws the side elevation. No label enters `reservedCorner`, at the top left of the frame. */
export function createElevationDrawing(
  stair: Stair,
  format: LengthFormat,
  frame: Size,
  view: ElevationView = 'stair',
  reservedCorner = NO_RESERVED_CORNER,
): Drawing {
  const site = view === 'site' || view === 'print' ? getSiteGeometry(stair) : null;
  const siteRows = site ? listSiteRows(stair, site, format, frame) : [];
  const isDimensioned =
    frame.height >= MIN_DIMENSIONED_HEIGHT && frame.width >= MIN_DIMENSIONED_WIDTH;
  const margins = isDimensioned
    ? getMargins(stair, format, view, site, siteRows.length, reservedCorner)
    : { left: reservedCorner.width / 2 + 12, top: 8, right: 24, bottom: 10 };
  const projection = fitProjection(getViewBounds(stair, view, site), {
    x: margins.left,
    y: margins.top,
    width: frame.width - margins.left - margins.right,
    height: frame.height - margins.top - margins.bottom,
  });
  const floors = drawFloors(stair, projection, frame, site?.opening?.edgeX);
  const shapes: Shape[] = [
    ...floors,
    drawStringer(stair, projection),
    {
      style: view === 'materials' ? 'outlinedBoard' : 'tread',
      polylines: listBoardSections(stair, projection),
    },
  ];
  if (!isDimensioned) return { ...frame, shapes, labels: [] };

  const context = { stair, projection, format };
  const guides = [site && drawSiteGuides(context, site), view === 'print' && drawHandrail(context)];
  shapes.push(...guides.filter((shape) => !!shape));

  const layout = createLabelLayout(frame);
  layout.addObstacle(getRectangleCorners(0, 0, reservedCorner.width, reservedCorner.height));
  layout.addObstacle(getFlightHull(stair, projection));
  listPolylines(shapes, 'floorLine', 'guide', 'handrail').forEach(layout.addObstacle);
  shapes.push(...drawDimensions(listDimensions(context, view, site, siteRows), layout));

  if (view === 'stair' || view === 'print') {
    const floorY = projection.projectPoint({ x: 0, y: 0 }).y;
    layout.addObstacle(getRectangleCorners(0, floorY, frame.width, frame.height));
    listPolylines(floors, 'floor').forEach(layout.addObstacle);
    listStringerLabels(context).forEach(layout.addLabel);
  }
  return { ...frame, shapes, labels: layout.labels };
}

function listDimensions(
  context: ElevationContext,
  view: ElevationView,
  site: SiteGeometry | null,
  siteRows: SiteRow[],
): Dimension[] {
  if (view === 'materials') return listMaterialDimensions(context);
  if (!site) return listStairDimensions(context);
  if (view === 'site') return listSiteDimensions(context, site, siteRows, 1);
  return [
    ...listSiteDimensions(context, site, siteRows, 2),
    ...listStairDimensions(context, BACKING_COLUMN_WIDTH),
    getNosingDimension(context, 1),
    ...listHandrailDimensions(context),
  ];
}

function getViewBounds(stair: Stair, view: ElevationView, site: SiteGeometry | null): Bounds {
  const bounds = site?.bounds ?? getFlightBounds(stair);
  if (view === 'print') return { ...bounds, maxY: Math.max(bounds.maxY, getHandrailTopMm(stair)) };
  if (view !== 'materials') return bounds;
  // A close-up of the first two steps. The rest of the flight runs out of the frame.
  return {
    ...bounds,
    minX: -getNosingOffsetMm(stair.input),
    maxX: 2 * stair.input.goingMm,
    maxY: 2 * stair.riserMm,
  };
}

function getMargins(
  stair: Stair,
  format: LengthFormat,
  view: ElevationView,
  site: SiteGeometry | null,
  siteRowCount: number,
  reservedCorner: Size,
) {
  const getBottom = (rowCount: number) => rowCount * DIMENSION_ROW_HEIGHT + 12;
  if (view === 'materials') return { left: 140, top: 64, right: 4, bottom: 14 };
  // The left margin leaves room for the riser and going labels.
  if (!site)
    return { left: 52, top: 18, right: measureRiseColumn(stair, format), bottom: getBottom(1) };

  // A flight alone leaves the top left corner empty; a ceiling or a headroom line does not.
  const top =
    site.opening || site.headroomLine ? reservedCorner.height + (site.opening ? 26 : 6) : 14;
  return view === 'site'
    ? { left: 14, top, right: BACKING_COLUMN_WIDTH, bottom: getBottom(siteRowCount) }
    : {
        left: 60,
        top,
        right: measureRiseColumn(stair, format) + BACKING_COLUMN_WIDTH,
        bottom: getBottom(siteRowCount + 1),
      };
}

function listPolylines(shapes: Shape[], ...styles: ShapeStyle[]): Point[][] {
  return shapes.filter(({ style }) => styles.includes(style)).flatMap(({ polylines }) => polylines);
}
