import { formatLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import type { Advisory } from '../report/advisories';
import { NO_VALUE } from '../report/cutRows';
import { formatStairLength } from '../report/stairLengths';
import { roundStairLength } from '../stair/roundStairLength';
import { listTapeMarks } from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { isEqual } from '../tolerance';

export interface MarkRow {
  number: number;
  distance: string;
  stepHeight: string;
}

export const MARK_TABLE_HEADINGS = ['Mark', 'Along the edge', 'Top of tread'] as const;

export function listMarkRows(stair: Stair, format: LengthFormat): MarkRow[] {
  return listTapeMarks(stair).map(({ number, distanceMm, stepHeightMm }) => ({
    number,
    distance: formatLength(distanceMm, format),
    stepHeight: stepHeightMm === null ? NO_VALUE : formatStairLength(stair, stepHeightMm, format),
  }));
}

/** Returns null when the square's two settings are exact, so that stepping off cannot drift. */
export function getDriftAdvisory(stair: Stair, format: LengthFormat): Advisory | null {
  const isExact = (valueMm: number) => isEqual(valueMm, roundStairLength(stair, valueMm, format));
  if (isExact(stair.riserMm) && isExact(stair.input.goingMm)) return null;
  return {
    kind: 'information',
    title: 'Stepping off would drift',
    text: `The ${isExact(stair.riserMm) ? 'going' : 'riser'} falls between two lines on your tape, so let the marks, not the square, set the spacing.`,
  };
}
