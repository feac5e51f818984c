import { isEqual } from '../tolerance';
import { hasStraySuperscript, normalizeLengthText } from './normalizeLengthText';
import { MM_PER_FOOT, MM_PER_INCH, roundForStorage, type Units } from './units';

export const MAX_LENGTH_TEXT_LENGTH = 40;

export type ParseFailureReason =
  | 'empty'
  | 'tooLong'
  | 'negative'
  | 'zeroDenominator'
  | 'unusualDenominator'
  | 'straySuperscript'
  | 'improperFraction'
  | 'twoNumbers'
  | 'fractionalMillimetres'
  | 'finerThanMillimetre'
  | 'ambiguousComma'
  | 'unreadable';

export interface ParseFailure {
  ok: false;
  reason: ParseFailureReason;
  /** The mixed number that an improper fraction becomes when a space is inserted. */
  suggestion?: string;
}

export type ParseResult = { ok: true; valueMm: number } | ParseFailure;

type NumberResult = { ok: true; value: number } | ParseFailure;

const METRIC_LENGTH = /^(.+?) ?(mm|cm|m)$/;
const IMPERIAL_LENGTH = /^(?:([^'"]+)'(?:-(?=.))?)?(?:([^'"]+)"?)?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const TWO_NUMBERS = /^[\d.,]+[ -][\d.,]+(?: \d+\/\d+)?$/;
/** Three zero decimals are excluded, because `2.000` could mean 2000. */
const WHOLE_NUMBER = /^\d+(?:\.0{0,2})?$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:[, ]\d{3})+$/;

/** Reads a typed length. A bare number is inches or whole millimetres, according to `units`. */
export function parseLength(text: string, units: Units): ParseResult {
  if (text.length > MAX_LENGTH_TEXT_LENGTH) return createFailure('tooLong');
  if (hasStraySuperscript(text)) return createFailure('straySuperscript');
  const normalized = normalizeLengthText(text);
  if (normalized === '') return createFailure('empty');
  if (normalized.startsWith('-')) return createFailure('negative');

  const [, metricNumber, metricUnit] = METRIC_LENGTH.exec(normalized) ?? [];
  if (metricNumber) return parseMetric(metricNumber, metricUnit);
  if (units === 'metric' && !/['"]/.test(normalized)) {
    return parseMillimetres(normalized, 'fractionalMillimetres');
  }
  return parseImperial(normalized);
}

function parseImperial(text: string): ParseResult {
  const match = IMPERIAL_LENGTH.exec(text);
  if (!match) return createFailure('unreadable');
  const feet = parseUngroupedNumber(match[1] ?? '0');
  if (!feet.ok) return feet;
  const inches = parseUngroupedNumber(match[2] ?? '0');
  if (!inches.ok) return inches;
  return createSuccess(feet.value * MM_PER_FOOT + inches.value * MM_PER_INCH);
}

function parseMetric(text: string, unit: string | undefined): ParseResult {
  if (unit === 'mm') return parseMillimetres(text, 'finerThanMillimetre');
  // `2,600 m` can only be a decimal comma, because 2600 m is not a stair dimension.
  const number = unit === 'm' ? parseNumber(text) : parseUngroupedNumber(text);
  if (!number.ok) return number;
  const valueMm = number.value * (unit === 'm' ? 1000 : 10);
  if (!isEqual(valueMm, Math.round(valueMm))) return createFailure('finerThanMillimetre');
  return createSuccess(valueMm);
}

function parseMillimetres(text: string, fractionReason: ParseFailureReason): ParseResult {
  if (WHOLE_NUMBER.test(text)) return createSuccess(Number(text));
  if (GROUPED_DIGITS.test(text)) return createSuccess(Number(text.replace(/\D/g, '')));
  const number = parseNumber(text);
  return number.ok ? createFailure(fractionReason) : number;
}

/** Rejects `2,600`, which could mean 2.6 or 2600. A zero integer part, as in `0,625`, is clear. */
function parseUngroupedNumber(text: string): NumberResult {
  if (text.includes(',') && GROUPED_DIGITS.test(text)) return createFailure('ambiguousComma');
  return parseNumber(text);
}

function parseNumber(text: string): NumberResult {
  if (DECIMAL.test(text)) return { ok: true, value: Number(text.replace(',', '.')) };

  const [, whole, numerator, denominator] = FRACTION.exec(text) ?? [];
  if (numerator === undefined || denominator === undefined) {
    return createFailure(TWO_NUMBERS.test(text) ? 'twoNumbers' : 'unreadable');
  }
  if (denominator.startsWith('0')) return createFailure('zeroDenominator');
  if (!isTapeDenominator(Number(denominator))) return createFailure('unusualDenominator');
  if (Number(numerator) >= Number(denominator)) {
    const suggestion = whole ? undefined : suggestMixedNumber(numerator, denominator);
    return { ok: false, reason: 'improperFraction', suggestion };
  }
  return { ok: true, value: Number(whole ?? 0) + Number(numerator) / Number(denominator) };
}

/** Any other denominator is taken for a stray digit, as in `105 1/26`. */
function isTapeDenominator(denominator: number): boolean {
  return denominator <= 16 || denominator === 32 || denominator === 64;
}

/** Splits `numerator` at the first index that leaves a proper fraction: `11/4` gives `1 1/4`. */
function suggestMixedNumber(numerator: string, denominator: string): string | undefined {
  for (let index = 1; index < numerator.length; index += 1) {
    const remainder = numerator.slice(index);
    if (!remainder.startsWith('0') && Number(remainder) < Number(denominator)) {
      return `${numerator.slice(0, index)} ${remainder}/${denominator}`;
    }
  }
  return undefined;
}

function createSuccess(valueMm: number): ParseResult {
  return { ok: true, valueMm: roundForStorage(valueMm) };
}

function createFailure(reason: ParseFailureReason): ParseFailure {
  return { ok: false, reason };
}
