import { formatMaximum, formatMinimum } from './formatLength';
import type { LengthFormat } from './units';

/**
 * Replaces each `{min:865}` or `{max:1070}` placeholder, given in millimetres, with that limit in
 * `format`, rounded toward the allowed side.
 */
export function fillLengths(template: string, format: LengthFormat): string {
  return template.replace(/\{(min|max):([\d.]+)\}/g, (_, side, valueMm) =>
    (side === 'min' ? formatMinimum : formatMaximum)(Number(valueMm), format),
  );
}
