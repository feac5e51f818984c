import { formatCount, formatLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import type { LengthFieldId } from '../project/lengthFields';
import { calculateStair } from '../stair/calculateStair';
import { getNosingOffsetMm } from '../stair/materials';
import { hasStringer, isRuleFailing } from '../stair/stairQueries';
import { getExistingOverhangMm } from '../stair/topConnection';
import type { Stair } from '../stair/types';
import { listCutRows, type RowKey } from './cutRows';
import { formatHeadroom } from './describeCheck';
import { describeTreadBoards } from './lumberList';
import { describeRunFit } from './siteReport';
import { describeRisers, formatStairLength } from './stairLengths';
import { getVerdict } from './verdict';

/** Says in a few words what the value of a field leads to, or returns null if nothing yet. */
export function describeFieldOutcome(
  stair: Stair,
  fieldId: LengthFieldId,
  format: LengthFormat,
): string | null {
  const describeRow = (key: RowKey) =>
    listCutRows(stair, [key], format).map(({ label, value }) => `${label} ${value}`)[0] ?? null;
  const { input } = stair;

  switch (fieldId) {
    case 'totalRiseMm':
    case 'targetRiserMm':
      return describeRisers(stair, format);
    case 'goingMm':
      return describeRunFit(stair, format) ?? describeRow('totalRun');
    case 'treadBoardWidthMm':
    case 'treadBoardGapMm':
    case 'nosingMm':
      return describeTreadBoards(stair, format);
    case 'treadThicknessMm':
    case 'lowerFlooringMm':
      return describeRow('firstRiserCut');
    case 'widthMm':
      return hasStringer(stair) ? formatCount(stair.stringerCount, 'stringer') : null;
    case 'riserBoardThicknessMm':
      return describeRunFit(stair, format) ?? describeRow('firstNosing');
    case 'upperOverhangMm':
      return getExistingOverhangMm(input, stair.treadCount) === null
        ? `None yet: build ${formatLength(getNosingOffsetMm(input), format)} past the header`
        : `Top seat length ${formatStairLength(stair, stair.topSeatLengthMm, format)}`;
    case 'upperFlooringMm':
      return describeRow('subfloorRise');
    case 'upperFloorThicknessMm':
      return describeRow('minOpening');
    case 'openingLengthMm':
      return describeOpeningOutcome(stair, format);
    case 'headroomMm':
      return describeHeadroom(stair, format);
    case 'availableRunMm':
      return describeRunFit(stair, format);
    case 'riserMaxMm':
    case 'goingMinMm':
    case 'headroomMinMm':
      return getVerdict(stair, format).title;
  }
}

function describeOpeningOutcome(stair: Stair, format: LengthFormat): string | null {
  if (stair.input.openingLengthMm === null) return null;
  if (stair.openingHeadroomMm === null) return 'Add the floor thickness';
  return describeHeadroom(calculateStair({ ...stair.input, headroomMm: null }), format);
}

function describeHeadroom(stair: Stair, format: LengthFormat): string | null {
  const headroom = formatHeadroom(stair, format);
  return headroom && `Headroom ${headroom}${isRuleFailing(stair, 'headroom') ? ', too low' : ''}`;
}
