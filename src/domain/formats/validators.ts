import { isObject } from '../json';
import { isInRange } from '../tolerance';

export type Validator = (value: unknown) => boolean;

/** The latest time that `Date` can represent. */
const MAX_TIMESTAMP = 8.64e15;

export const isTimestamp = createNumberValidator(0, MAX_TIMESTAMP);

export function createNumberValidator(min: number, max: number): Validator {
  return (value) => typeof value === 'number' && isInRange(value, min, max);
}

/** The lengths are in code points. */
export function createTextValidator(minLength: number, maxLength: number): Validator {
  return (value) =>
    typeof value === 'string' && isInRange(Array.from(value.trim()).length, minLength, maxLength);
}

export function createEnumValidator(options: readonly unknown[]): Validator {
  return (value) => options.includes(value);
}

export function createObjectValidator(fields: Record<string, Validator>): Validator {
  const entries = Object.entries(fields);
  return (value) => isObject(value) && entries.every(([key, isValid]) => isValid(value[key]));
}

export function allowNull(isValid: Validator): Validator {
  return (value) => value === null || isValid(value);
}
