import { isObject } from '../json';
import type { Validator } from './validators';

export const SCHEMA_VERSION = 2;

export type DecodeFailure = 'damaged' | 'newerFormat';

export type DecodeResult<Value> = { ok: true; value: Value } | { ok: false; reason: DecodeFailure };

export interface RecordFormat {
  isValid: Validator;
  /** Converts a valid record to the next format. The current format has none. */
  migrate?: (record: never) => unknown;
}

/** Validates `value` against its own format, and migrates it through each later one. */
export function decodeVersioned<Value>(
  value: unknown,
  formats: Record<number, RecordFormat>,
): DecodeResult<Value> {
  const version = isObject(value) ? value.schemaVersion : undefined;
  if (typeof version !== 'number') return { ok: false, reason: 'damaged' };
  if (version > SCHEMA_VERSION) return { ok: false, reason: 'newerFormat' };
  const format = formats[version];
  if (!format?.isValid(value)) return { ok: false, reason: 'damaged' };
  return format.migrate
    ? decodeVersioned(format.migrate(value as never), formats)
    : { ok: true, value: value as Value };
}
