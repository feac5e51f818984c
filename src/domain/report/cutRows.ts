import type { HelpKey } from '../help/help';
import {
  formatAngle,
  formatCount,
  formatFeetAndInches,
  formatLength,
  formatMaximum,
  formatMinimum,
} from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getRunShortfallMm, hasStringer } from '../stair/stairQueries';
import { getPlumbCutBottomMm } from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { isBelow } from '../tolerance';

/** One labelled figure. The screens and the PDF tables render the same rows. */
export interface CutRow {
  helpKey: HelpKey;
  label: string;
  value: string;
  detail: string | null;
}

export const NO_VALUE = '–';

export type CutRows = ReturnType<typeof getCutRows>;

/** Returns the rows that every stair has. With no stringer, the stringer's rows hold `NO_VALUE`. */
export function getCutRows(stair: Stair, format: LengthFormat) {
  const { totalRiseMm, goingMm, treadThicknessMm } = stair.input;
  const toText = (valueMm: number) => formatLength(valueMm, format);
  const createStringerRow: typeof createRow = (helpKey, label, value, detail) =>
    hasStringer(stair)
      ? createRow(helpKey, label, value, detail)
      : createRow(helpKey, label, NO_VALUE);

  return {
    totalRise: createRow(
      'totalRise',
      'Total rise',
      toText(totalRiseMm),
      formatFeetAndInches(totalRiseMm, format),
    ),
    riser: createRow('riser', 'Riser height', toText(stair.riserMm)),
    going: createStringerRow('going', 'Going', toText(goingMm)),
    riserCount: createRow(
      'riserCount',
      'Risers',
      String(stair.riserCount),
      formatCount(stair.treadCount, 'tread'),
    ),
    stringerLength: createStringerRow(
      'stringerLength',
      'Stringer length',
      toText(stair.stringerLengthMm),
      'board, with waste',
    ),
    totalRun: createStringerRow(
      'totalRun',
      'Total run',
      toText(stair.totalRunMm),
      formatFeetAndInches(stair.totalRunMm, format),
    ),
    firstRiserCut: createStringerRow(
      'firstRiserCut',
      'First riser cut',
      toText(stair.firstRiserCutMm),
      `for ${toText(treadThicknessMm)} treads`,
    ),
    topDrop: createStringerRow(
      'topDrop',
      'Top seat',
      toText(stair.topDropMm),
      'below finished floor',
    ),
    backing: createStringerRow(
      'backing',
      'Backing down to',
      toText(totalRiseMm - getPlumbCutBottomMm(stair)),
      'below finished floor',
    ),
    throat: createStringerRow('throat', 'Throat', toText(stair.throatMm)),
    pitch: createStringerRow('pitch', 'Pitch', formatAngle(stair.pitchDeg)),
    stepCount: createRow('stepCount', 'Steps', String(stair.treadCount)),
    tongue: createRow('tongue', 'Tongue', toText(stair.riserMm)),
    blade: createRow('blade', 'Blade', toText(goingMm)),
  };
}

/** Returns the rows that exist only because a site condition is set. */
export function listSiteRows(stair: Stair, format: LengthFormat): CutRow[] {
  const { lowerFlooringMm, upperFlooringMm } = stair.input;
  const rows: CutRow[] = [];

  if (lowerFlooringMm > 0 || upperFlooringMm > 0) {
    const value = formatLength(stair.subfloorRiseMm, format);
    rows.push(createRow('subfloorRise', 'Subfloor rise', value, 'before flooring'));
  }
  if (upperFlooringMm > 0 && hasStringer(stair)) {
    const value = formatLength(Math.abs(stair.subfloorTopDropMm), format);
    const side = isBelow(stair.subfloorTopDropMm, 0) ? 'above' : 'below';
    rows.push(createRow('subfloorTopDrop', 'Top seat', value, `${side} subfloor`));
  }
  if (stair.minOpeningLengthMm !== null) {
    const value = formatMinimum(stair.minOpeningLengthMm, format);
    rows.push(createRow('minOpening', 'Minimum opening', value, 'from the header'));
  }
  if (stair.spareRunMm !== null) {
    const shortfallMm = getRunShortfallMm(stair);
    const label = shortfallMm === null ? 'Spare run' : 'Too long by';
    const value =
      shortfallMm === null
        ? formatMaximum(stair.spareRunMm, format)
        : formatMinimum(shortfallMm, format);
    rows.push(createRow('spareRun', label, value, 'landing not counted'));
  }
  return rows;
}

export function describeRisers(stair: Stair, format: LengthFormat): string {
  return `${formatCount(stair.riserCount, 'riser')} at ${formatLength(stair.riserMm, format)}`;
}

function createRow(
  helpKey: HelpKey,
  label: string,
  value: string,
  detail: string | null = null,
): CutRow {
  return { helpKey, label, value, detail };
}
