import { BUILDING_CODES, type CheckRule } from '../codes/buildingCodes';
import { getFailingRules, type Check } from '../codes/checks';
import { formatLength } from '../length/formatLength';
import { getGridStepMm, roundToGrid, type LengthFormat } from '../length/units';
import { calculateProjectStair } from '../project/calculateProjectStair';
import { LENGTH_FIELDS } from '../project/lengthFields';
import type { Project } from '../project/project';
import { recalculateRisers, setFieldValue, type ProjectEdit } from '../project/projectEdits';
import { describeRisers } from '../report/cutRows';
import { listRuleLabels } from '../report/describeCheck';
import { describePassingOpening } from '../report/siteReport';
import { calculateStair } from '../stair/calculateStair';
import { getRunShortfallMm, isRuleFailing } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { clampValue, isBelow, isInRange, roundToInteger } from '../tolerance';

export interface Fix {
  /** States the outcome, such as `Set going to 11"`. */
  label: string;
  edit: ProjectEdit;
}

/** A one-tap fix, a note on its side effect or on why there is no fix, or both. */
export interface FixOffer {
  fix: Fix | null;
  note: string | null;
}

const GOING_RULES: CheckRule[] = ['going', 'twoRPlusT', 'pitch'];

/** Returns the offer for a failing `check` of `stair`, which is calculated from `project`. */
export function findCheckFix(
  project: Project,
  stair: Stair,
  check: Check,
  format: LengthFormat,
): FixOffer {
  switch (check.rule) {
    case 'riser':
    case 'flightRiserCount':
      return findRiserFix(project, stair, check.rule, format);
    case 'going':
    case 'twoRPlusT':
    case 'pitch':
      return findGoingFix(project, stair, format);
    case 'nosing':
      return offerFix(project, stair, createLimitFix('nosingMm', project, check, format));
    case 'width':
      return offerFix(project, stair, createLimitFix('widthMm', project, check, format));
    case 'headroom':
      return findHeadroomFix(stair, check, format);
    case 'topNosing':
    case 'riserGap':
      return { fix: null, note: null };
    case 'flightRise':
      return { fix: null, note: 'Split the rise into two flights with a landing between them.' };
  }
}

/** Offers the largest going that fits the available run and fails no check that passes now. */
export function findRunFix(stair: Stair, format: LengthFormat): FixOffer | null {
  if (getRunShortfallMm(stair) === null) return null;
  const largestFittingMm =
    stair.input.goingMm + (stair.spareRunMm ?? 0) / Math.max(stair.treadCount, 1);
  const goingMm = listGridGoings(format)
    .reverse()
    .find((candidateMm) => {
      if (isBelow(largestFittingMm, candidateMm)) return false;
      const candidate = calculateStair({ ...stair.input, goingMm: candidateMm });
      return (
        getRunShortfallMm(candidate) === null && listNewFailures(stair, candidate).length === 0
      );
    });
  if (goingMm !== undefined) return { fix: createFieldFix('goingMm', goingMm, format), note: null };
  const codeName = BUILDING_CODES[stair.input.codeId].name;
  return { fix: null, note: `No going fits this run and still meets ${codeName}.` };
}

function findRiserFix(
  project: Project,
  stair: Stair,
  rule: CheckRule,
  format: LengthFormat,
): FixOffer {
  const fixed = calculateProjectStair(recalculateRisers(project));
  if (!fixed || isRuleFailing(fixed, rule)) {
    const codeName = BUILDING_CODES[project.codeId].name;
    return { fix: null, note: `No number of equal risers meets ${codeName} for this total rise.` };
  }
  const label = `Recalculate: ${describeRisers(fixed, format)}`;
  return offerFix(project, stair, { label, edit: recalculateRisers });
}

function findGoingFix(project: Project, stair: Stair, format: LengthFormat): FixOffer {
  const getDistanceMm = (goingMm: number) => Math.abs(goingMm - stair.input.goingMm);
  const goingMm = listGridGoings(format)
    .sort((first, second) => getDistanceMm(first) - getDistanceMm(second))
    .find((candidateMm) => {
      const candidate = calculateStair({ ...stair.input, goingMm: candidateMm });
      return !GOING_RULES.some((rule) => isRuleFailing(candidate, rule));
    });
  if (goingMm === undefined) {
    return { fix: null, note: 'No going passes with this riser height. Change the risers first.' };
  }
  return offerFix(project, stair, createFieldFix('goingMm', goingMm, format));
}

function findHeadroomFix(stair: Stair, check: Check, format: LengthFormat): FixOffer {
  const isOpeningTooShort =
    stair.openingHeadroomMm !== null && !isInRange(stair.openingHeadroomMm, check.min, check.max);
  return { fix: null, note: isOpeningTooShort ? describePassingOpening(stair, format) : null };
}

function offerFix(project: Project, stair: Stair, fix: Fix): FixOffer {
  const fixed = calculateProjectStair(fix.edit(project));
  const newFailures = fixed ? listNewFailures(stair, fixed) : [];
  const note = newFailures.length > 0 ? `This makes ${listRuleLabels(newFailures)} fail.` : null;
  return { fix, note };
}

function createLimitFix(
  fieldId: 'nosingMm' | 'widthMm',
  project: Project,
  { min, max }: Check,
  format: LengthFormat,
): Fix {
  const lowestMm = min === null ? 0 : roundToGrid(min, format, 'up');
  const highestMm = max === null ? Infinity : roundToGrid(max, format, 'down');
  return createFieldFix(fieldId, clampValue(project[fieldId], lowestMm, highestMm), format);
}

function createFieldFix(
  fieldId: 'goingMm' | 'nosingMm' | 'widthMm',
  valueMm: number,
  format: LengthFormat,
): Fix {
  return {
    label: `Set ${LENGTH_FIELDS[fieldId].label.toLowerCase()} to ${formatLength(valueMm, format)}`,
    edit: (project) => setFieldValue(project, fieldId, valueMm),
  };
}

function listNewFailures(before: Stair, after: Stair): CheckRule[] {
  return getFailingRules(after.checks).filter((rule) => !isRuleFailing(before, rule));
}

/** Lists every going in the field's range that lies on the display grid, in ascending order. */
function listGridGoings(format: LengthFormat): number[] {
  const stepMm = getGridStepMm(format);
  const firstStep = roundToInteger(LENGTH_FIELDS.goingMm.minMm / stepMm, 'up');
  const lastStep = roundToInteger(LENGTH_FIELDS.goingMm.maxMm / stepMm, 'down');
  return Array.from(
    { length: lastStep - firstStep + 1 },
    (_, index) => (firstStep + index) * stepMm,
  );
}
