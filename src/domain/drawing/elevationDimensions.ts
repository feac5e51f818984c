import { addOffset, getMidpoint, rotatePoint, type Point } from '../geometry';
import { formatAngle, formatLength, formatMinimum } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getNosingOffsetMm } from '../stair/materials';
import { getRunShortfallMm, hasStringer, isRuleFailing } from '../stair/stairQueries';
import { getFootCutLengthMm, getPlumbCutBottomMm } from '../stair/stringerLayout';
import { getTopNosingOffsetMm } from '../stair/topConnection';
import type { Stair } from '../stair/types';
import type { Dimension } from './dimensions';
import { measureLabel, type Shape } from './drawing';
import type { SiteGeometry } from './elevationSite';
import type { LabelRequest } from './labelLayout';
import type { Projection } from './projection';

export interface ElevationContext {
  stair: Stair;
  site: SiteGeometry;
  projection: Projection;
  format: LengthFormat;
}

/** Vertical distance between the rows of dimension lines above and below the stair. */
export const DIMENSION_ROW_HEIGHT = 23;

/** Horizontal space that the total rise dimension needs to the right of the stair. */
export function measureRiseColumn(stair: Stair, format: LengthFormat): number {
  return measureLabel(formatLength(stair.input.totalRiseMm, format), 'normal').width + 22;
}

/** Lists the dimensions in order of priority for their preferred label positions. */
export function listDimensions(context: ElevationContext): Dimension[] {
  return [
    ...listOverallDimensions(context),
    ...listStepDimensions(context),
    ...listSiteDimensions(context),
  ];
}

/** Lists the two labels under the stringer, which have no dimension line. */
export function listStringerLabels({
  stair,
  projection,
  format,
}: ElevationContext): LabelRequest[] {
  if (!hasStringer(stair)) return [];
  const heel = projection.projectPoint({ x: getFootCutLengthMm(stair), y: 0 });
  const plumbCutBottom = projection.projectPoint({
    x: stair.totalRunMm,
    y: getPlumbCutBottomMm(stair),
  });
  const boardOffset = rotatePoint({ x: 8, y: 16 }, -stair.pitchDeg);
  const pitchOffsetX = 22 + (20 * stair.input.goingMm) / stair.riserMm;
  return [
    {
      helpKey: 'pitch',
      text: formatAngle(stair.pitchDeg),
      tone: isRuleFailing(stair, 'pitch') ? 'fail' : 'plain',
      preferredCenter: addOffset(heel, pitchOffsetX, -10),
    },
    {
      helpKey: 'stringerLength',
      text: `Board ${formatLength(stair.stringerLengthMm, format)}`,
      tone: 'normal',
      preferredCenter: addOffset(getMidpoint(heel, plumbCutBottom), boardOffset.x, boardOffset.y),
      angleDeg: -stair.pitchDeg,
    },
  ];
}

/** Draws the nosing line that headroom is measured from, and the limit of the available run. */
export function drawGuides({ stair, site, projection: { projectPoint } }: ElevationContext): Shape {
  const polylines: Point[][] = [];
  if (site.headroom) {
    const floorX = -getNosingOffsetMm(stair.input) - stair.input.goingMm;
    const topX = stair.totalRunMm - getTopNosingOffsetMm(stair.input, stair.treadCount);
    polylines.push([
      projectPoint({ x: floorX, y: 0 }),
      projectPoint({ x: topX, y: stair.input.totalRiseMm }),
    ]);
  }
  if (site.runLimitX !== null) {
    const foot = projectPoint({ x: site.runLimitX, y: site.bounds.minY });
    const top = projectPoint({ x: site.runLimitX, y: stair.input.totalRiseMm * 0.7 });
    polylines.push([addOffset(foot, 0, 2 * DIMENSION_ROW_HEIGHT), top]);
  }
  return { style: 'guide', polylines };
}

function listOverallDimensions(context: ElevationContext): Dimension[] {
  const { stair, projection, format } = context;
  const { totalRiseMm } = stair.input;
  const riseOffsetX = measureRiseColumn(stair, format) / 2 + 6;
  const totalRise: Dimension = {
    helpKey: 'totalRise',
    text: formatLength(totalRiseMm, format),
    isFailing: isRuleFailing(stair, 'flightRise') || isRuleFailing(stair, 'flightRiserCount'),
    kind: 'line',
    start: addOffset(projection.projectPoint({ x: stair.totalRunMm, y: 0 }), riseOffsetX, 0),
    end: addOffset(
      projection.projectPoint({ x: stair.totalRunMm, y: totalRiseMm }),
      riseOffsetX,
      0,
    ),
  };
  if (!hasStringer(stair)) return [totalRise];
  const text = formatLength(stair.totalRunMm, format);
  return [totalRise, { helpKey: 'totalRun', text, ...getLineToHeader(context, 0, 1) }];
}

function listSiteDimensions(context: ElevationContext): Dimension[] {
  const { stair, site, projection, format } = context;
  const { availableRunMm, openingLengthMm } = stair.input;
  const dimensions: Dimension[] = [];

  if (availableRunMm !== null && site.runLimitX !== null) {
    dimensions.push({
      helpKey: 'availableRun',
      text: `Available ${formatLength(availableRunMm, format)}`,
      isFailing: getRunShortfallMm(stair) !== null,
      ...getLineToHeader(context, site.runLimitX, 2),
    });
  }
  if (site.opening) {
    const isMinimum = openingLengthMm === null;
    dimensions.push({
      helpKey: isMinimum ? 'minOpening' : 'openingLength',
      text: isMinimum
        ? `Min opening ${formatMinimum(site.opening.lengthMm, format)}`
        : `Opening ${formatLength(site.opening.lengthMm, format)}`,
      ...getLineToHeader(context, site.opening.edgeX, -1),
    });
  }
  if (site.headroom) {
    dimensions.push({
      helpKey: 'headroom',
      text: `Headroom ${formatLength(site.headroom.valueMm, format)}`,
      isFailing: isRuleFailing(stair, 'headroom'),
      kind: 'line',
      start: projection.projectPoint(site.headroom.bottom),
      end: projection.projectPoint(site.headroom.top),
    });
  }
  return dimensions;
}

function listStepDimensions({ stair, projection, format }: ElevationContext): Dimension[] {
  const { goingMm } = stair.input;
  const getNosingPoint = (stepNumber: number, heightInRisers: number) =>
    projection.projectPoint({
      x: (stepNumber - 1) * goingMm - getNosingOffsetMm(stair.input),
      y: heightInRisers * stair.riserMm,
    });

  const riserNumber = Math.ceil(stair.riserCount * 0.3);
  const riser: Dimension = {
    helpKey: 'riser',
    text: `Riser ${formatLength(stair.riserMm, format)}`,
    isFailing: isRuleFailing(stair, 'riser'),
    kind: 'edge',
    start: getNosingPoint(riserNumber, riserNumber - 1),
    end: getNosingPoint(riserNumber, riserNumber),
    labelOffset: { x: -26, y: 0 },
  };
  if (!hasStringer(stair)) return [riser];

  const treadNumber = Math.ceil(stair.treadCount * 0.65);
  const going: Dimension = {
    helpKey: 'going',
    text: `Going ${formatLength(goingMm, format)}`,
    isFailing: isRuleFailing(stair, 'going') || isRuleFailing(stair, 'twoRPlusT'),
    kind: 'edge',
    start: getNosingPoint(treadNumber, treadNumber),
    end: getNosingPoint(treadNumber + 1, treadNumber),
    labelOffset: { x: -14, y: -16 - (stair.riserMm * projection.scale) / 4 },
  };
  return [going, riser];
}

/** Positive rows count down from the lower floor; row -1 lies above the upper floor. */
function getLineToHeader(
  { stair, site, projection }: ElevationContext,
  startX: number,
  row: number,
): Pick<Dimension, 'kind' | 'start' | 'end'> {
  const y = row > 0 ? site.bounds.minY : stair.input.totalRiseMm;
  const offsetY = row > 0 ? row * DIMENSION_ROW_HEIGHT - 3 : -6;
  const start = addOffset(projection.projectPoint({ x: startX, y }), 0, offsetY);
  const end = addOffset(projection.projectPoint({ x: stair.totalRunMm, y }), 0, offsetY);
  // A start beyond the frame is moved just outside it, to keep the label on the visible part.
  return { kind: 'line', start: { x: Math.max(start.x, -10), y: start.y }, end };
}
