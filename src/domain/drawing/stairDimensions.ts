import { addOffset, getMidpoint, rotatePoint } from '../geometry';
import { formatAngle } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getCutRow, type RowKey } from '../report/cutRows';
import { hasStringer, isRuleFailing } from '../stair/stairQueries';
import { getFootCutLengthMm, getHeaderX, getPlumbCutBottomMm } from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import type { Dimension } from './dimensions';
import { measureLabel } from './drawing';
import {
  getNosingPoint,
  getRowLine,
  projectSegment,
  type ElevationContext,
} from './elevationContext';
import type { LabelRequest } from './labelLayout';

/** Horizontal space that the total rise dimension needs to the right of the stair. */
export function measureRiseColumn(stair: Stair, format: LengthFormat): number {
  return measureLabel(getCutRow(stair, 'totalRise', format).value, 'normal').width + 22;
}

/** The total rise, the total run, the going and the riser. `riseGap` lies left of the rise column. */
export function listStairDimensions(context: ElevationContext, riseGap = 0): Dimension[] {
  const { stair, format } = context;
  const getValue = (key: RowKey) => getCutRow(stair, key, format).value;
  const headerX = getHeaderX(stair);
  const riseX =
    headerX + (measureRiseColumn(stair, format) / 2 + 6 + riseGap) / context.projection.scale;
  const totalRise: Dimension = {
    helpKey: 'totalRise',
    text: getValue('totalRise'),
    isFailing: isRuleFailing(stair, 'flightRise') || isRuleFailing(stair, 'flightRiserCount'),
    kind: 'line',
    line: projectSegment(context, { x: riseX, y: 0 }, { x: riseX, y: stair.input.totalRiseMm }),
  };

  const riserTop = getNosingPoint(stair, Math.ceil(stair.riserCount * 0.3));
  const riser: Dimension = {
    helpKey: 'riser',
    text: `Riser ${getValue('riser')}`,
    shortText: getValue('riser'),
    isFailing: isRuleFailing(stair, 'riser'),
    kind: 'edge',
    line: projectSegment(context, addOffset(riserTop, 0, -stair.riserMm), riserTop),
    labelOffset: { x: -26, y: 0 },
  };
  if (!hasStringer(stair)) return [totalRise, riser];

  const totalRun: Dimension = {
    helpKey: 'totalRun',
    text: getValue('totalRun'),
    kind: 'line',
    line: getRowLine(context, 0, stair.totalRunMm, 1),
  };
  const treadFront = getNosingPoint(stair, Math.ceil(stair.treadCount * 0.65));
  const going: Dimension = {
    helpKey: 'going',
    text: `Going ${getValue('going')}`,
    shortText: getValue('going'),
    isFailing: isRuleFailing(stair, 'going') || isRuleFailing(stair, 'twoRPlusT'),
    kind: 'edge',
    line: projectSegment(context, treadFront, addOffset(treadFront, stair.input.goingMm, 0)),
    labelOffset: { x: -14, y: -16 - (stair.riserMm * context.projection.scale) / 4 },
  };
  return [totalRise, totalRun, going, riser];
}

/** The two labels under the stringer, which have no dimension line. */
export function listStringerLabels({
  stair,
  projection,
  format,
}: ElevationContext): LabelRequest[] {
  if (!hasStringer(stair)) return [];
  const heel = projection.projectPoint({ x: getFootCutLengthMm(stair), y: 0 });
  const plumbCutBottom = projection.projectPoint({
    x: getHeaderX(stair),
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
      text: `Board ${getCutRow(stair, 'stringerLength', format).value}`,
      tone: 'normal',
      preferredCenter: addOffset(getMidpoint(heel, plumbCutBottom), boardOffset.x, boardOffset.y),
      angleDeg: -stair.pitchDeg,
    },
  ];
}
