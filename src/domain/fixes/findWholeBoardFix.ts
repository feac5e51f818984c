import { roundToGrid } from '../length/units';
import { formatTreadRip } from '../report/lumberList';
import { calculateStair } from '../stair/calculateStair';
import { GOING_RANGE_MM, isValidVariant } from '../stair/listStairOptions';
import { isAbove, isInRange } from '../tolerance';
import { createFieldFix, offerFix, type FixContext, type FixOffer } from './fixOffer';

/** Offers the nearest going that needs no ripped tread board, if that going is valid. */
export function findWholeBoardFix(context: FixContext): FixOffer | null {
  const { stair, format } = context;
  const { input, boardsPerTread } = stair;
  if (input.treadBoardWidthMm === null || boardsPerTread === null) return null;
  if (formatTreadRip(stair, format) === null) return null;

  // Whole boards cover a depth from their own width up to that width plus one gap at the back.
  const gapMm = input.treadBoardGapMm;
  const pitchMm = input.treadBoardWidthMm + gapMm;
  const longerMm = boardsPerTread * pitchMm - gapMm - input.nosingMm;
  const shorterMm = (boardsPerTread - 1) * pitchMm - input.nosingMm;
  const isLongerNearer = !isAbove(longerMm - input.goingMm, input.goingMm - shorterMm);
  const exactMm = isLongerNearer ? longerMm : shorterMm;
  const gridMm = roundToGrid(exactMm, format, isLongerNearer ? 'up' : 'down');
  const goingMm = isAbove(Math.abs(gridMm - exactMm), gapMm) ? exactMm : gridMm;

  const isValid =
    isInRange(goingMm, GOING_RANGE_MM.minMm, GOING_RANGE_MM.maxMm) &&
    isValidVariant(stair, calculateStair({ ...input, goingMm }));
  if (!isValid) return null;
  const fix = createFieldFix(context, 'goingMm', goingMm);
  return offerFix(context, { ...fix, label: `${fix.label} for whole boards` });
}
