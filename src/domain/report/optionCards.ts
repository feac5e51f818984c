import { isBelowMinimum } from '../codes/checks';
import type { LengthFormat } from '../length/units';
import { calculateStair } from '../stair/calculateStair';
import {
  findNearestValidOption,
  getStairOption,
  isValidVariant,
  listRiserCounts,
  type StairOption,
} from '../stair/listStairOptions';
import { getRunShortfallMm } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { isEqual } from '../tolerance';
import { getCutRow } from './cutRows';
import { formatHeadroom, RULE_LABELS } from './describeCheck';
import { getVerdict, type Verdict } from './verdict';

/** One riser count, worded for comparison with its neighbours. */
export interface OptionCard {
  option: StairOption;
  isCurrent: boolean;
  riser: string;
  going: string;
  run: string;
  headroom: string | null;
  verdictKind: Verdict['kind'];
  /** Two or three words on the first problem, or that there is none. */
  summary: string;
}

const CARD_COUNT = 3;

/** The current count and its neighbours. For an invalid stair, the nearest valid option is one. */
export function listOptionCards(stair: Stair, format: LengthFormat): OptionCard[] {
  const nearestValid = isValidVariant(stair, stair) ? null : findNearestValidOption(stair, format);
  const requiredCounts = [stair.riserCount, nearestValid?.riserCount ?? stair.riserCount];
  const getDistance = (count: number) => Math.abs(count - stair.riserCount);
  const nearbyCounts = listRiserCounts(stair).sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return [...new Set([...requiredCounts, ...nearbyCounts])]
    .slice(0, CARD_COUNT)
    .sort((first, second) => first - second)
    .map((count) => createCard(stair, getStairOption(stair, count, format), format));
}

function createCard(stair: Stair, option: StairOption, format: LengthFormat): OptionCard {
  const { riserCount, goingMm } = option;
  const variant = calculateStair({ ...stair.input, riserCount, goingMm });
  return {
    option,
    isCurrent: riserCount === stair.riserCount && isEqual(goingMm, stair.input.goingMm),
    riser: getCutRow(variant, 'riser', format).value,
    going: getCutRow(variant, 'going', format).value,
    run: getCutRow(variant, 'totalRun', format).value,
    headroom: formatHeadroom(variant, format),
    verdictKind: getVerdict(variant, format).kind,
    summary: summarizeStair(variant),
  };
}

function summarizeStair(stair: Stair): string {
  const failure = stair.checks.find((check) => check.status === 'fail');
  if (failure?.rule === 'riser') return isBelowMinimum(failure) ? 'Too low' : 'Too tall';
  if (failure?.rule === 'headroom') return 'Low headroom';
  if (failure) return `${RULE_LABELS[failure.rule]} fails`;
  if (getRunShortfallMm(stair) !== null) return 'Too long';
  return stair.spareRunMm === null ? 'Passes' : 'Passes, fits';
}
