import type { CheckRule } from '../codes/buildingCodes';
import { isBelowMinimum, type Check } from '../codes/checks';
import { getGridStepMm, roundForStorage, type LengthFormat } from '../length/units';
import { roundToInteger } from '../tolerance';
import { calculateStair } from './calculateStair';
import { getRunShortfallMm, isOpeningTooShort, isRuleFailing } from './stairQueries';
import type { Stair, StairInput } from './types';

export interface StairOption {
  riserCount: number;
  goingMm: number;
  isValid: boolean;
}

export const RISER_RANGE_MM = { minMm: 100, maxMm: 300 };
export const GOING_RANGE_MM = { minMm: 150, maxMm: 450 };

/** The rules that the going alone can make pass. */
const GOING_RULES: CheckRule[] = ['going', 'twoRPlusT', 'pitch'];
const RISER_RULES: CheckRule[] = ['riser', 'flightRiserCount'];
const NOSING_RULES: CheckRule[] = ['nosing', 'topNosing'];

/** Returns one option for every count whose riser is in range, in ascending order. */
export function listStairOptions(input: StairInput, format: LengthFormat): StairOption[] {
  const stair = calculateStair(input);
  return listRiserCounts(stair).map((riserCount) => getStairOption(stair, riserCount, format));
}

export function listRiserCounts({ input: { totalRiseMm } }: Stair): number[] {
  const firstCount = roundToInteger(totalRiseMm / RISER_RANGE_MM.maxMm, 'up');
  const lastCount = roundToInteger(totalRiseMm / RISER_RANGE_MM.minMm, 'down');
  return Array.from({ length: lastCount - firstCount + 1 }, (_, index) => firstCount + index);
}

/** Keeps the going of `stair` if that is valid with `riserCount`, or if no going is. */
export function getStairOption(
  stair: Stair,
  riserCount: number,
  format: LengthFormat,
): StairOption {
  const goingMm = findValidGoing(stair, { ...stair.input, riserCount }, format);
  return { riserCount, goingMm: goingMm ?? stair.input.goingMm, isValid: goingMm !== null };
}

/** Returns the valid option with the closest count, the higher on a tie. */
export function findNearestValidOption(stair: Stair, format: LengthFormat): StairOption | null {
  const getDistance = (count: number) => Math.abs(count - stair.riserCount);
  const counts = listRiserCounts(stair).sort(
    (first, second) => getDistance(first) - getDistance(second) || second - first,
  );
  for (const riserCount of counts) {
    const option = getStairOption(stair, riserCount, format);
    if (option.isValid) return option;
  }
  return null;
}

/** True when `candidate`, a variant of `stair`, meets the code and fits the site. */
export function isValidVariant(stair: Stair, candidate: Stair): boolean {
  return (
    listBlockingChecks(stair, candidate).length === 0 &&
    !isOpeningTooShort(candidate) &&
    getRunShortfallMm(candidate) === null
  );
}

/** Returns the valid going nearest to that of `input`, which is a variant of `stair`. */
export function findValidGoing(
  stair: Stair,
  input: StairInput,
  format: LengthFormat,
): number | null {
  const variant = calculateStair(input);
  if (RISER_RULES.some((rule) => isRuleFailing(variant, rule))) return null;
  return findNearestGoing(input, format, {
    isAccepted: (candidate) => isValidVariant(stair, candidate),
    isTooShort: (candidate) => listBlockingChecks(stair, candidate).some(needsLongerGoing),
  });
}

/** Returns the nearest going that passes `GOING_RULES`, whatever the site. */
export function findLegalGoing(input: StairInput, format: LengthFormat): number | null {
  const listFailures = ({ checks }: Stair) =>
    checks.filter(({ rule, status }) => status === 'fail' && GOING_RULES.includes(rule));
  return findNearestGoing(input, format, {
    isAccepted: (candidate) => listFailures(candidate).length === 0,
    isTooShort: (candidate) => listFailures(candidate).some(needsLongerGoing),
  });
}

/** A nosing that already fails for `stair` does not count against its variants. */
function listBlockingChecks(stair: Stair, candidate: Stair): Check[] {
  return candidate.checks.filter(({ rule, status }) => {
    if (status !== 'fail') return false;
    if (NOSING_RULES.includes(rule)) return !isRuleFailing(stair, rule);
    return RISER_RULES.includes(rule) || GOING_RULES.includes(rule);
  });
}

function needsLongerGoing(check: Check): boolean {
  return check.rule === 'pitch' || isBelowMinimum(check);
}

interface GoingCriteria {
  isAccepted: (candidate: Stair) => boolean;
  isTooShort: (candidate: Stair) => boolean;
}

/**
 * Every check is monotonic in the going, so the accepted goings form one interval. A binary search
 * of the display grid finds the end of it that faces the going of `input`.
 */
function findNearestGoing(
  input: StairInput,
  format: LengthFormat,
  { isAccepted, isTooShort }: GoingCriteria,
): number | null {
  if (isAccepted(calculateStair(input))) return input.goingMm;

  const stepMm = getGridStepMm(format);
  let lowStep = roundToInteger(GOING_RANGE_MM.minMm / stepMm, 'up');
  let highStep = roundToInteger(GOING_RANGE_MM.maxMm / stepMm, 'down');
  let nearestMm: number | null = null;
  while (lowStep <= highStep) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    const goingMm = roundForStorage(middleStep * stepMm);
    const candidate = calculateStair({ ...input, goingMm });
    const isCandidateAccepted = isAccepted(candidate);
    if (isCandidateAccepted) nearestMm = goingMm;
    const isNearestAbove = isCandidateAccepted ? goingMm < input.goingMm : isTooShort(candidate);
    if (isNearestAbove) lowStep = middleStep + 1;
    else highStep = middleStep - 1;
  }
  return nearestMm;
}
