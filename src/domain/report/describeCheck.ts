import type { CheckRule } from '../codes/buildingCodes';
import { isWithinLimits, type Check, type CheckStatus } from '../codes/checks';
import { fillLengths } from '../length/fillLengths';
import { formatRounded, roundInput } from '../length/formatInput';
import { formatMaximum } from '../length/formatLength';
import { MM_PER_INCH, roundToGrid, type LengthFormat } from '../length/units';
import { roundStairLength } from '../stair/roundStairLength';
import { findCheck, isHeadroomFromOpening } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { roundToInteger, type Rounding } from '../tolerance';

export const RULE_LABELS: Record<CheckRule, string> = {
  riser: 'Riser',
  going: 'Going',
  twoRPlusT: '2R+T',
  headroom: 'Headroom',
  pitch: 'Pitch',
  nosing: 'Nosing',
  width: 'Width',
  flightRise: 'Flight height',
  flightRiserCount: 'Risers in flight',
  topNosing: 'Top nosing',
  riserGap: 'Riser gap',
};

export const STATUS_LABELS: Record<CheckStatus, string> = { pass: 'Pass', fail: 'Fail', na: 'N/A' };

export interface CheckRow {
  rule: CheckRule;
  label: string;
  status: CheckStatus;
  /** Null when the stair has no such value. */
  value: string | null;
  limit: string;
  /** The clause number, or the source of a local limit. */
  clause: string | null;
  isLocal: boolean;
  note: string | null;
}

/** The value and the limits of a check as they are displayed. */
interface RoundedCheck extends Pick<Check, 'value' | 'min' | 'max'> {
  formatNumber: (rounded: number) => string;
}

const MAX_DECIMAL_DIGITS = 8;

export function describeCheck(stair: Stair, check: Check, format: LengthFormat): CheckRow {
  const { rule, status, source } = check;
  const rounded = roundCheck(stair, check, format);
  const isAtOpening = rule === 'headroom' && isHeadroomFromOpening(stair);
  const notes = [rule === 'headroom' && describeUnknownFloor(stair), source?.note].filter(Boolean);
  return {
    rule,
    label: isAtOpening ? 'Headroom at the opening' : RULE_LABELS[rule],
    status,
    value: rounded.value === null ? null : rounded.formatNumber(rounded.value),
    limit: formatLimit(stair, rule, rounded, format),
    clause: source?.clause ?? null,
    isLocal: source?.isLocal ?? false,
    note: notes.length > 0 ? fillLengths(notes.join(' '), format) : null,
  };
}

/** Returns the headroom as its check shows it, or null if it is unknown. */
export function formatHeadroom(stair: Stair, format: LengthFormat): string | null {
  const check = findCheck(stair, 'headroom');
  const value = check && describeCheck(stair, check, format).value;
  const isUpperBound = isHeadroomFromOpening(stair) && stair.input.upperFloorThicknessMm === null;
  return value ? `${isUpperBound ? 'at most ' : ''}${value}` : null;
}

/** Lists rule labels in running text: `riser, going and 2R+T`. */
export function listRuleLabels(rules: CheckRule[]): string {
  const labels = rules.map((rule) =>
    RULE_LABELS[rule].replace(/^./, (first) => first.toLowerCase()),
  );
  return labels.join(', ').replace(/, ([^,]+)$/, ' and $1');
}

function describeUnknownFloor(stair: Stair): string | null {
  const { openingLengthMm, upperFloorThicknessMm } = stair.input;
  if (openingLengthMm === null || upperFloorThicknessMm !== null) return null;
  return isHeadroomFromOpening(stair)
    ? 'It is at most this: the upper floor thickness is not counted yet.'
    : 'Add the upper floor thickness to check the opening.';
}

/** Adds decimal digits while the rounded value and limits would contradict the status. */
function roundCheck(stair: Stair, check: Check, format: LengthFormat): RoundedCheck {
  const { rule, status } = check;
  if (rule === 'flightRiserCount') return { ...check, formatNumber: String };

  let rounded =
    rule === 'pitch' ? roundToDecimals(check, 1, format) : roundLengths(stair, check, format);
  for (let digits = 2; digits <= MAX_DECIMAL_DIGITS; digits += 1) {
    const { value, min, max } = rounded;
    if (value === null || isWithinLimits(rule, value, min, max) === (status !== 'fail')) break;
    rounded = roundToDecimals(check, digits, format);
  }
  return rounded;
}

/** Rounds each limit toward the allowed side. */
function roundLengths(
  stair: Stair,
  { rule, value, min, max }: Check,
  format: LengthFormat,
): RoundedCheck {
  function roundValue(valueMm: number) {
    if (rule !== 'headroom') return roundStairLength(stair, valueMm, format);
    return (isHeadroomFromOpening(stair) ? roundToGrid : roundInput)(valueMm, format, 'down');
  }
  return {
    value: value === null ? null : roundValue(value),
    min: min === null ? null : roundInput(min, format, 'up'),
    max: max === null ? null : roundInput(max, format, 'down'),
    formatNumber: (roundedMm) => formatRounded(roundedMm, format),
  };
}

/** The results are in display units: degrees, inches or millimetres. */
function roundToDecimals(
  { rule, value, min, max }: Check,
  digits: number,
  format: LengthFormat,
): RoundedCheck {
  const isInches = rule !== 'pitch' && format.units === 'imperial';
  const lengthSuffix = isInches ? '"' : ' mm';
  const roundNumber = (number: number | null, rounding: Rounding) =>
    number === null
      ? null
      : roundToInteger((number / (isInches ? MM_PER_INCH : 1)) * 10 ** digits, rounding) /
        10 ** digits;
  return {
    value: roundNumber(value, rule === 'headroom' ? 'down' : 'nearest'),
    min: roundNumber(min, 'up'),
    max: roundNumber(max, 'down'),
    formatNumber: (number) => `${number}${rule === 'pitch' ? '°' : lengthSuffix}`,
  };
}

function formatLimit(
  { code }: Stair,
  rule: CheckRule,
  { min, max, formatNumber }: RoundedCheck,
  format: LengthFormat,
): string {
  if (min !== null && max !== null) return `${formatNumber(min)} to ${formatNumber(max)}`;
  if (min !== null) return `min ${formatNumber(min)}`;
  if (max !== null) return `${rule === 'riserGap' ? 'under' : 'max'} ${formatNumber(max)}`;
  return rule === 'riserGap' && code.openRisers
    ? `No limit up to a rise of ${formatMaximum(code.openRisers.aboveRiseMm, format)}`
    : 'No limit in this code';
}
