import { BUILDING_CODES, type CheckRule } from '../codes/buildingCodes';
import type { Check, CheckStatus } from '../codes/checks';
import { fillLengths } from '../length/fillLengths';
import { formatLength } from '../length/formatLength';
import { getGridStepMm, MM_PER_INCH, type LengthFormat } from '../length/units';
import { isHeadroomFromOpening } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { isInRange, roundToInteger } from '../tolerance';

const RULE_LABELS: Record<CheckRule, string> = {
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
  clause: string | null;
  note: string | null;
}

/** A display resolution: values are shown as a whole number of `step`s. */
interface Resolution {
  step: number;
  formatSteps: (stepCount: number) => string;
}

const MAX_DECIMAL_DIGITS = 8;

export function describeCheck(stair: Stair, check: Check, format: LengthFormat): CheckRow {
  const { rule, status } = check;
  const limit = BUILDING_CODES[stair.input.codeId].limits[rule];
  const { step, formatSteps } = selectResolution(check, format);
  const { value, min, max } = countSteps(check, step);
  const isAtOpening = rule === 'headroom' && isHeadroomFromOpening(stair);
  return {
    rule,
    label: isAtOpening ? 'Headroom at the opening' : RULE_LABELS[rule],
    status,
    value: value === null ? null : formatSteps(value),
    limit: formatLimit(min, max, formatSteps),
    clause: limit?.clause ?? null,
    note: limit?.note ? fillLengths(limit.note, format) : null,
  };
}

/** Lists rule labels in running text: `riser, going and 2R+T`. */
export function listRuleLabels(rules: CheckRule[]): string {
  const labels = rules.map((rule) =>
    RULE_LABELS[rule].replace(/^./, (first) => first.toLowerCase()),
  );
  return labels.join(', ').replace(/, ([^,]+)$/, ' and $1');
}

/** Adds decimal digits while the rounded value and limits would contradict the status. */
function selectResolution(check: Check, format: LengthFormat): Resolution {
  if (check.rule === 'flightRiserCount') return { step: 1, formatSteps: String };

  let resolution =
    check.rule === 'pitch' ? createDecimalResolution(1, '°', 1) : createGridResolution(format);
  for (let digits = 2; digits <= MAX_DECIMAL_DIGITS; digits += 1) {
    const { value, min, max } = countSteps(check, resolution.step);
    if (value === null || isInRange(value, min, max) === (check.status !== 'fail')) break;
    if (check.rule === 'pitch') resolution = createDecimalResolution(1, '°', digits);
    else if (format.units === 'metric') resolution = createDecimalResolution(1, ' mm', digits);
    else resolution = createDecimalResolution(MM_PER_INCH, '"', digits);
  }
  return resolution;
}

function createGridResolution(format: LengthFormat): Resolution {
  const step = getGridStepMm(format);
  return { step, formatSteps: (stepCount) => formatLength(stepCount * step, format) };
}

function createDecimalResolution(unitSize: number, suffix: string, digits: number): Resolution {
  const stepsPerUnit = 10 ** digits;
  return {
    step: unitSize / stepsPerUnit,
    formatSteps: (stepCount) => `${stepCount / stepsPerUnit}${suffix}`,
  };
}

/** Rounds the value to the nearest step, and each limit toward the allowed side. */
function countSteps({ value, min, max }: Check, step: number) {
  return {
    value: value === null ? null : roundToInteger(value / step, 'nearest'),
    min: min === null ? null : roundToInteger(min / step, 'up'),
    max: max === null ? null : roundToInteger(max / step, 'down'),
  };
}

function formatLimit(
  min: number | null,
  max: number | null,
  formatSteps: Resolution['formatSteps'],
): string {
  if (min !== null && max !== null) return `${formatSteps(min)} to ${formatSteps(max)}`;
  if (min !== null) return `min ${formatSteps(min)}`;
  if (max !== null) return `max ${formatSteps(max)}`;
  return 'No limit in this code';
}
