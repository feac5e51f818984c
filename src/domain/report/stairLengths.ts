import { formatRounded } from '../length/formatInput';
import { formatCount, formatMaximum, formatMinimum } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { roundStairLength } from '../stair/roundStairLength';
import type { Stair } from '../stair/types';

// One quantity has one text on every screen and page, so each is formatted in one function.

export function formatStairLength(stair: Stair, valueMm: number, format: LengthFormat): string {
  return formatRounded(roundStairLength(stair, valueMm, format), format);
}

export function formatThroat(stair: Stair, format: LengthFormat): string {
  return formatMaximum(stair.throatMm, format);
}

export function formatFillerStripHeight(stair: Stair, format: LengthFormat): string {
  return formatMinimum(stair.fillerStripHeightMm, format);
}

export function describeRisers(stair: Stair, format: LengthFormat): string {
  return `${formatCount(stair.riserCount, 'riser')} at ${formatStairLength(stair, stair.riserMm, format)}`;
}
