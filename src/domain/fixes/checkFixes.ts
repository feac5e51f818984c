import type { CheckRule } from '../codes/buildingCodes';
import type { Check } from '../codes/checks';
import { formatLength, formatMinimum } from '../length/formatLength';
import { roundToGrid } from '../length/units';
import { chooseRiserCount } from '../project/projectEdits';
import { describeRisers } from '../report/stairLengths';
import { describeCodeName } from '../report/verdict';
import { calculateStair } from '../stair/calculateStair';
import { countFewestRisers } from '../stair/countRisers';
import { findLegalGoing } from '../stair/listStairOptions';
import { getNosingOffsetMm } from '../stair/materials';
import { isOpeningTooShort, isRuleFailing } from '../stair/stairQueries';
import { clampValue } from '../tolerance';
import { createFieldFix, offerFix, type Fix, type FixContext, type FixOffer } from './fixOffer';
import { findSiteFix } from './siteFixes';

/** Returns the offer for a failing `check` of the stair in `context`. */
export function findCheckFix(context: FixContext, check: Check): FixOffer {
  const { stair, format } = context;
  switch (check.rule) {
    case 'riser':
    case 'flightRiserCount':
      return findRiserFix(context, check.rule);
    case 'going':
    case 'twoRPlusT':
    case 'pitch':
      return findGoingFix(context);
    case 'nosing':
      return offerFix(context, createLimitFix(context, 'nosingMm', check));
    case 'width':
      return offerFix(context, createLimitFix(context, 'widthMm', check));
    case 'riserGap':
      return offerFix(context, {
        label: 'Add filler strips',
        edit: (project) => ({ ...project, riserStyle: 'fillerStrips' }),
      });
    case 'headroom':
      return isOpeningTooShort(stair) ? findOpeningFix(context) : { fix: null, note: null };
    case 'topNosing':
      return {
        fix: null,
        note: `Trim or extend the floor edge. An overhang of ${formatLength(getNosingOffsetMm(stair.input), format)} matches the treads.`,
      };
    case 'flightRise':
      return { fix: null, note: 'Split the rise into two flights with a landing between them.' };
  }
}

function findRiserFix(context: FixContext, rule: CheckRule): FixOffer {
  const { stair, format } = context;
  const riserCount = countFewestRisers(stair.input.totalRiseMm, stair.code);
  const fixed = calculateStair({ ...stair.input, riserCount });
  if (isRuleFailing(fixed, rule) || isRuleFailing(fixed, 'riser')) {
    const codeName = describeCodeName(stair.code);
    return { fix: null, note: `No number of equal risers meets ${codeName} for this total rise.` };
  }
  return offerFix(context, {
    label: `Recalculate: ${describeRisers(fixed, format)}`,
    edit: (project) => chooseRiserCount(project, riserCount),
  });
}

/** Beside a different stair, gives the opening that this one would need. */
function findOpeningFix(context: FixContext): FixOffer {
  const { stair, format } = context;
  const { fix, note } = findSiteFix(context);
  if (!fix || stair.minOpeningLengthMm === null) return { fix, note };
  const alternative = `Or lengthen the opening to at least ${formatMinimum(stair.minOpeningLengthMm, format)}.`;
  return { fix, note: note ? `${note} ${alternative}` : alternative };
}

function findGoingFix(context: FixContext): FixOffer {
  const goingMm = findLegalGoing(context.stair.input, context.format);
  return goingMm === null
    ? { fix: null, note: 'No going passes with this riser height. Change the risers first.' }
    : offerFix(context, createFieldFix(context, 'goingMm', goingMm));
}

function createLimitFix(
  context: FixContext,
  fieldId: 'nosingMm' | 'widthMm',
  { min, max }: Check,
): Fix {
  const { project, format } = context;
  const lowestMm = min === null ? 0 : roundToGrid(min, format, 'up');
  const highestMm = max === null ? Infinity : roundToGrid(max, format, 'down');
  return createFieldFix(context, fieldId, clampValue(project[fieldId], lowestMm, highestMm));
}
