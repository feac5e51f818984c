import type { Point, Size } from '../geometry';
import { formatInput } from '../length/formatInput';
import { formatMinimum } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getCutRow, type RowKey } from '../report/cutRows';
import { formatHeadroom } from '../report/describeCheck';
import { getNosingOffsetMm } from '../stair/materials';
import { getRunShortfallMm, hasStringer, isRuleFailing } from '../stair/stairQueries';
import {
  getFootCutLengthMm,
  getHeaderX,
  getPlumbCutBottomMm,
  getSeatHeightMm,
} from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import type { Dimension } from './dimensions';
import type { Shape } from './drawing';
import {
  getNosingPoint,
  getRowLine,
  projectSegment,
  type ElevationContext,
} from './elevationContext';
import { getHorizontalLine } from './elevationShapes';
import { getNosingLineY, type SiteGeometry } from './elevationSite';

/** A lower frame shows either where the stair lands or what limits it, so that the stair stays legible. */
const MIN_HEIGHT_FOR_ALL_ROWS = 220;

/** A horizontal distance from the header face, drawn in its own row under the lower floor. */
export interface SiteRow extends Pick<Dimension, 'helpKey' | 'text' | 'isFailing'> {
  startX: number;
}

export function listSiteRows(
  stair: Stair,
  site: SiteGeometry,
  format: LengthFormat,
  frame: Size,
): SiteRow[] {
  const createRow = (key: RowKey, startX: number): SiteRow => {
    const { label, value } = getCutRow(stair, key, format);
    return { helpKey: key, text: `${label} ${value}`, startX };
  };
  const isLimited = site.opening !== null || site.runLimitX !== null;
  const rows =
    isLimited && frame.height < MIN_HEIGHT_FOR_ALL_ROWS
      ? []
      : [
          createRow('firstNosing', -getNosingOffsetMm(stair.input)),
          createRow('landingEnd', site.landingEdgeX),
        ];
  if (stair.input.availableRunMm !== null && site.runLimitX !== null) {
    rows.push({
      helpKey: 'availableRun',
      text: `Available ${formatInput(stair.input.availableRunMm, format)}`,
      isFailing: getRunShortfallMm(stair) !== null,
      startX: site.runLimitX,
    });
  }
  return rows;
}

/** The opening, the headroom, the rows from `firstRowNumber` down, the heel and the backing. */
export function listSiteDimensions(
  context: ElevationContext,
  site: SiteGeometry,
  rows: SiteRow[],
  firstRowNumber: number,
): Dimension[] {
  const rowDimensions = rows.map(({ startX, ...row }, index): Dimension => ({
    ...row,
    kind: 'line',
    line: getRowLine(context, startX, getHeaderX(context.stair), firstRowNumber + index),
  }));
  return [
    ...rowDimensions,
    ...listOpeningDimensions(context, site),
    ...listBearingDimensions(context),
  ];
}

/** Draws the nosing line that headroom is measured from, and the limit of the available run. */
export function drawSiteGuides(context: ElevationContext, site: SiteGeometry): Shape {
  const { stair } = context;
  const polylines: Point[][] = [];
  if (site.headroomLine) {
    polylines.push(
      projectSegment(context, getNosingPoint(stair, 0), getNosingPoint(stair, stair.riserCount)),
    );
  }
  if (site.runLimitX !== null) {
    const x = site.runLimitX;
    const topY = Math.max(getNosingLineY(stair, x) + stair.riserMm, stair.input.totalRiseMm * 0.3);
    polylines.push(projectSegment(context, { x, y: 0 }, { x, y: topY }));
  }
  return { style: 'guide', polylines };
}

function listOpeningDimensions(
  context: ElevationContext,
  { opening, headroomLine }: SiteGeometry,
): Dimension[] {
  const { stair, format } = context;
  const dimensions: Dimension[] = [];
  if (opening) {
    const isMinimum = stair.input.openingLengthMm === null;
    const y = stair.input.totalRiseMm;
    const [start, end] = projectSegment(
      context,
      { x: opening.edgeX, y },
      { x: getHeaderX(stair), y },
    );
    dimensions.push({
      helpKey: isMinimum ? 'minOpening' : 'openingLength',
      text: isMinimum
        ? `Min opening ${formatMinimum(opening.lengthMm, format)}`
        : `Opening ${formatInput(opening.lengthMm, format)}`,
      kind: 'line',
      line: getHorizontalLine(Math.max(start.x, -10), end.x, end.y - 13),
    });
  }
  if (headroomLine) {
    dimensions.push({
      helpKey: 'headroom',
      text: `Headroom ${formatHeadroom(stair, format)}`,
      shortText: formatHeadroom(stair, format) ?? undefined,
      isFailing: isRuleFailing(stair, 'headroom'),
      kind: 'line',
      line: projectSegment(context, ...headroomLine),
    });
  }
  return dimensions;
}

/** Where the stringer bears: the heel on the floor, and the plumb cut on its backing. */
function listBearingDimensions(context: ElevationContext): Dimension[] {
  const { stair, format } = context;
  if (!hasStringer(stair)) return [];
  const headerX = getHeaderX(stair);
  const floorY = -stair.input.lowerFlooringMm;
  const [heel, header] = projectSegment(
    context,
    { x: getFootCutLengthMm(stair), y: floorY },
    { x: headerX, y: floorY },
  );
  return [
    {
      helpKey: 'heel',
      text: `Heel ${getCutRow(stair, 'heel', format).value}`,
      kind: 'line',
      line: [heel, header],
      labelOffset: { x: 0, y: -14 },
    },
    getBackingDimension(context),
  ];
}

export function getBackingDimension(context: ElevationContext): Dimension {
  const { stair } = context;
  const x = getHeaderX(stair);
  const topY = getSeatHeightMm(stair, stair.treadCount);
  return {
    helpKey: 'backing',
    text: 'Backing',
    kind: 'edge',
    line: projectSegment(context, { x, y: topY }, { x, y: getPlumbCutBottomMm(stair) }),
    labelOffset: { x: 8, y: 0 },
  };
}
