import type { HelpKey } from '../help/help';
import { formatLength } from '../length/formatLength';
import { roundToGrid, type LengthFormat } from '../length/units';
import { listTapeMarks } from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { isEqual } from '../tolerance';
import type { Advisory } from './advisories';
import { getCutRows, listSiteRows, NO_VALUE } from './cutRows';

export interface MarkingStep {
  helpKey: HelpKey;
  text: string;
}

export interface MarkRow {
  number: number;
  distance: string;
  stepHeight: string;
}

export const MARK_TABLE_HEADINGS = ['Mark', 'Along the edge', 'Top of tread'] as const;

export function describeSquareSetting(stair: Stair, format: LengthFormat): string {
  const { tongue, blade } = getCutRows(stair, format);
  return `Set tongue at ${tongue.value}, blade at ${blade.value}`;
}

export function listMarkingSteps(stair: Stair, format: LengthFormat): MarkingStep[] {
  const { firstRiserCut, topDrop, backing } = getCutRows(stair, format);
  const subfloorRow = listSiteRows(stair, format).find((row) => row.helpKey === 'subfloorTopDrop');
  const subfloorNote = subfloorRow ? ` (${subfloorRow.value} ${subfloorRow.detail})` : '';
  return [
    {
      helpKey: 'tapeMark',
      text: 'Hook your tape on the bottom end of the board. That corner is mark 0. Tick every mark in the table along the top edge.',
    },
    {
      helpKey: 'blade',
      text: 'Lay the square on each pair of marks, starting with 0 and 1: blade (long arm) on the lower mark, tongue (short arm) on the higher. Draw along both outside edges.',
    },
    {
      helpKey: 'firstRiserCut',
      text: `From mark 1, measure ${firstRiserCut.value} down the first riser line (${firstRiserCut.detail}). Draw the foot line square to it, right across the board.`,
    },
    {
      helpKey: 'plumbCut',
      text: `Extend the last riser line, from mark ${stair.treadCount + 1}, down across the board. This is the plumb cut.`,
    },
    {
      helpKey: 'throat',
      text: 'Stop the saw at each inside corner and finish by hand. Test-fit one stringer before you copy it.',
    },
    {
      helpKey: 'backing',
      text: `Hang it with the top seat ${topDrop.value} below the finished upper floor${subfloorNote}. It needs solid backing from ${topDrop.value} to ${backing.value} below the finished floor.`,
    },
  ];
}

export function listMarkRows(stair: Stair, format: LengthFormat): MarkRow[] {
  return listTapeMarks(stair).map(({ number, distanceMm, stepHeightMm }) => ({
    number,
    distance: formatLength(distanceMm, format),
    stepHeight: stepHeightMm === null ? NO_VALUE : formatLength(stepHeightMm, format),
  }));
}

/** Returns null when the square's two settings are exact, so that stepping off cannot drift. */
export function getRoundingAdvisory(stair: Stair, format: LengthFormat): Advisory | null {
  const isOnGrid = (valueMm: number) => isEqual(valueMm, roundToGrid(valueMm, format, 'nearest'));
  if (isOnGrid(stair.riserMm) && isOnGrid(stair.input.goingMm)) return null;
  const roundedName = isOnGrid(stair.riserMm) ? 'going' : 'riser';
  return {
    kind: 'information',
    title: 'The marks, not the square, set the spacing',
    text: `The ${roundedName} falls between two lines on your tape, so stepping off with the square alone would drift.`,
  };
}
