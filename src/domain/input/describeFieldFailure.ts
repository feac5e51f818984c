import { formatMaximum, formatMinimum } from '../length/formatLength';
import { MAX_LENGTH_TEXT_LENGTH } from '../length/parseLength';
import type { LengthFormat } from '../length/units';
import type { FieldFailure } from './applyFieldText';
import { FIELDS, type FieldId } from './fields';

/** A lone point, or a digit followed by a slash, a hyphen or the start of a unit word. */
const UNFINISHED_ENDING = /^\s*[.,]$|[\d'"]\s*(?:[/.,-]|[fimc][a-z]*)\s*$/i;

/** True when more typing may make `text` valid, as with `1` or `96 1/` but not `9/0`. */
export function isCompletable(text: string, { reason }: FieldFailure): boolean {
  switch (reason) {
    case 'outOfRange':
    case 'improperFraction':
    case 'twoNumbers':
    case 'fractionalMillimetres':
    case 'ambiguousComma':
      return true;
    case 'unreadable':
      return UNFINISHED_ENDING.test(text);
    default:
      return false;
  }
}

export function describeFieldFailure(
  fieldId: FieldId,
  failure: FieldFailure,
  format: LengthFormat,
): string {
  const { label } = FIELDS[fieldId];
  const isMetric = format.units === 'metric';
  switch (failure.reason) {
    case 'invalidText':
      return failure.message;
    case 'outOfRange':
      return `${label} must be from ${formatMinimum(failure.minMm, format)} to ${formatMaximum(failure.maxMm, format)}.`;
    case 'aboveCodeMaximum':
      return `${label} can't be above the ${failure.codeName} maximum of ${formatMaximum(failure.maxMm, format)}.`;
    case 'tooLong':
      return `That is too long for a length. Use ${MAX_LENGTH_TEXT_LENGTH} characters or fewer.`;
    case 'negative':
      return "A length can't be negative. Remove the minus sign.";
    case 'zeroDenominator':
      return "A fraction can't have 0 after the slash.";
    case 'unusualDenominator':
      return 'No tape has that fraction. Check for a stray digit at its end.';
    case 'straySuperscript':
      return 'That small digit is not part of a fraction. Remove it.';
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
    case 'finerThanMillimetre':
      return 'That is not a whole number of millimetres. Round it to the nearest one.';
    case 'ambiguousComma':
      return 'That comma could mean thousands or decimals. Leave it out, or use a point.';
    case 'empty':
    case 'unreadable':
      return isMetric
        ? "That isn't a length. Enter a number of millimetres."
        : `That isn't a length. Write it like 10", 10 1/2" or 8' 9".`;
  }
}
