import { addOffset } from '../geometry';
import { formatInput } from '../length/formatInput';
import { describeCheck } from '../report/describeCheck';
import { formatFillerStripHeight } from '../report/stairLengths';
import { findCheck, hasStringer, isRuleFailing } from '../stair/stairQueries';
import { getSeatHeightMm } from '../stair/stringerLayout';
import { getTopTreadDepthMm } from '../stair/topConnection';
import { clampValue } from '../tolerance';
import type { Dimension } from './dimensions';
import { getNosingPoint, projectSegment, type ElevationContext } from './elevationContext';

/** Dimensions the tread and the riser of the second step, or of the only one. */
export function listMaterialDimensions(context: ElevationContext): Dimension[] {
  const { stair, format } = context;
  const { input } = stair;
  const stepNumber = clampValue(stair.treadCount, 1, 2);
  const nosing = getNosingPoint(stair, stepNumber);
  const firstNosing = getNosingPoint(stair, 1);
  const dimensions = [getNosingDimension(context, 1), ...listRiserDimensions(context, stepNumber)];
  if (!hasStringer(stair)) return dimensions;

  const depthMm =
    stepNumber === stair.treadCount ? getTopTreadDepthMm(stair) : input.goingMm + input.nosingMm;
  const tread: Dimension = {
    helpKey: 'treads',
    text: `Tread ${formatInput(depthMm, format)}`,
    kind: 'edge',
    line: projectSegment(context, nosing, addOffset(nosing, depthMm, 0)),
    labelOffset: { x: -20, y: -22 },
  };
  const thickness: Dimension = {
    helpKey: 'treadThickness',
    text: `${formatInput(input.treadThicknessMm, format)} thick`,
    kind: 'edge',
    line: projectSegment(context, addOffset(firstNosing, 0, -input.treadThicknessMm), firstNosing),
    labelOffset: { x: -20, y: 0 },
  };
  return [tread, thickness, ...dimensions];
}

export function getNosingDimension(context: ElevationContext, stepNumber: number): Dimension {
  const { stair, format } = context;
  const { nosingMm, treadThicknessMm } = stair.input;
  const underside = addOffset(getNosingPoint(stair, stepNumber), 0, -treadThicknessMm);
  return {
    helpKey: 'nosing',
    text: `Nosing ${formatInput(nosingMm, format)}`,
    isFailing: isRuleFailing(stair, 'nosing'),
    kind: 'edge',
    line: projectSegment(context, underside, addOffset(underside, nosingMm, 0)),
    labelOffset: { x: -24, y: 22 },
  };
}

function listRiserDimensions(context: ElevationContext, stepNumber: number): Dimension[] {
  const { stair, format } = context;
  const { input, fillerStripHeightMm } = stair;
  const faceX = (stepNumber - 1) * input.goingMm - input.riserBoardThicknessMm;
  const seatY = getSeatHeightMm(stair, stepNumber);
  const treadBelowY = (stepNumber - 1) * stair.riserMm;
  const getFaceLine = (bottomY: number, topY: number) =>
    projectSegment(context, { x: faceX, y: bottomY }, { x: faceX, y: topY });
  const labelOffset = { x: -40, y: 0 };

  const gapCheck = findCheck(stair, 'riserGap');
  if (!gapCheck) {
    const text = `Riser board ${formatInput(input.riserBoardThicknessMm, format)}`;
    return [
      {
        helpKey: 'riserBoardThickness',
        text,
        kind: 'edge',
        line: getFaceLine(treadBelowY, seatY),
        labelOffset,
      },
    ];
  }
  if (gapCheck.value === null) return [];
  const gap: Dimension = {
    helpKey: 'riserGap',
    text: `Gap ${describeCheck(stair, gapCheck, format).value}`,
    isFailing: gapCheck.status === 'fail',
    kind: 'line',
    line: getFaceLine(treadBelowY, seatY - fillerStripHeightMm),
    labelOffset,
  };
  const strip: Dimension = {
    helpKey: 'fillerStrips',
    text: `Strip ${formatFillerStripHeight(stair, format)}`,
    kind: 'edge',
    line: getFaceLine(seatY - fillerStripHeightMm, seatY),
    labelOffset,
  };
  return fillerStripHeightMm > 0 ? [gap, strip] : [gap];
}
