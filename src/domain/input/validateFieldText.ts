import { formatMaximum, formatMinimum } from '../length/formatLength';
import { MAX_LENGTH_TEXT_LENGTH, parseLength, type ParseFailure } from '../length/parseLength';
import type { LengthFormat, Units } from '../length/units';
import { LENGTH_FIELDS, type LengthFieldId } from '../project/lengthFields';
import { isInRange } from '../tolerance';

export type FieldFailure = ParseFailure | { ok: false; reason: 'outOfRange' };

/** A `valueMm` of null means empty text, which resets the field. */
export type FieldValidation = { ok: true; valueMm: number | null } | FieldFailure;

const NUMBER_ENDINGS = ['0', '00', '000', '0000', '6', '64', '/64', '1/2', '5', '5"', "'", '"'];
const UNIT_ENDINGS = ['mm', 'cm', 'm', '5m', 't', 'et', 'ot', 'n', 'h', 's'];

export function validateFieldText(
  fieldId: LengthFieldId,
  text: string,
  units: Units,
): FieldValidation {
  const parsed = parseLength(text, units);
  if (!parsed.ok) return parsed.reason === 'empty' ? { ok: true, valueMm: null } : parsed;
  const { minMm, maxMm } = LENGTH_FIELDS[fieldId];
  return isInRange(parsed.valueMm, minMm, maxMm) ? parsed : { ok: false, reason: 'outOfRange' };
}

/** True when more typing can make invalid `text` valid, as with `1` or `96 1/` but not `9/0`. */
export function isCompletable(fieldId: LengthFieldId, text: string, units: Units): boolean {
  return [...NUMBER_ENDINGS, ...UNIT_ENDINGS].some(
    (ending) => validateFieldText(fieldId, text + ending, units).ok,
  );
}

export function describeFieldFailure(
  fieldId: LengthFieldId,
  failure: FieldFailure,
  format: LengthFormat,
): string {
  const { label, minMm, maxMm } = LENGTH_FIELDS[fieldId];
  const isMetric = format.units === 'metric';
  switch (failure.reason) {
    case 'outOfRange':
      return `${label} must be from ${formatMinimum(minMm, format)} to ${formatMaximum(maxMm, format)}.`;
    case 'tooLong':
      return `That is too long for a length. Use ${MAX_LENGTH_TEXT_LENGTH} characters or fewer.`;
    case 'negative':
      return "A length can't be negative. Remove the minus sign.";
    case 'zeroDenominator':
      return "A fraction can't have 0 after the slash.";
    case 'improperFraction':
      return failure.suggestion
        ? `Did you mean ${failure.suggestion}? Put a space before the fraction.`
        : 'The top of a fraction must be smaller than the bottom.';
    case 'twoNumbers':
      return isMetric
        ? 'That is two numbers. Enter one length in millimetres.'
        : `That is two numbers. Mark the feet, as in 8' 9", or finish the fraction.`;
    case 'fractionalMillimetres':
      return 'Use whole millimetres, or add a unit, as in 2.6 m.';
    case 'ambiguousComma':
      return 'That comma could mean thousands or decimals. Leave it out, or use a point.';
    case 'empty':
    case 'unreadable':
      return isMetric
        ? "That isn't a length. Enter a number of millimetres."
        : `That isn't a length. Write it like 10", 10 1/2" or 8' 9".`;
  }
}
