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

const ROW_LABELS = {
  totalRise: 'Total rise',
  riser: 'Riser height',
  riserCount: 'Risers',
  going: 'Going',
  stringerLength: 'Stringer length',
  totalRun: 'Total run',
  firstRiserCut: 'First riser cut',
  topDrop: 'Top seat',
  backing: 'Backing down to',
  throat: 'Throat',
  pitch: 'Pitch',
  stepCount: 'Steps',
  tongue: 'Tongue',
  blade: 'Blade',
} satisfies Partial<Record<HelpKey, string>>;

type RowKey = keyof typeof ROW_LABELS;
type RowTexts = Partial<Record<RowKey, [value: string, detail?: string | null]>>;

/** Rows that `stair` has no value for hold `NO_VALUE`: all of them if it is null. */
export function getCutRows(stair: Stair | null, format: LengthFormat): Record<RowKey, CutRow> {
  const texts = stair ? formatRowTexts(stair, format) : {};
  const rows = {} as Record<RowKey, CutRow>;
  for (const key of Object.keys(ROW_LABELS) as RowKey[]) {
    const [value, detail] = texts[key] ?? [NO_VALUE];
    rows[key] = createRow(key, ROW_LABELS[key], value, detail);
  }
  return rows;
}

function formatRowTexts(stair: Stair, format: LengthFormat): RowTexts {
  const { totalRiseMm, goingMm, treadThicknessMm } = stair.input;
  const toText = (valueMm: number) => formatLength(valueMm, format);
  const riserTexts: RowTexts = {
    totalRise: [toText(totalRiseMm), formatFeetAndInches(totalRiseMm, format)],
    riser: [toText(stair.riserMm)],
    riserCount: [String(stair.riserCount), formatCount(stair.treadCount, 'tread')],
  };
  if (!hasStringer(stair)) return riserTexts;
  return {
    ...riserTexts,
    going: [toText(goingMm)],
    stringerLength: [toText(stair.stringerLengthMm), 'board, with waste'],
    totalRun: [toText(stair.totalRunMm), formatFeetAndInches(stair.totalRunMm, format)],
    firstRiserCut: [toText(stair.firstRiserCutMm), `for ${toText(treadThicknessMm)} treads`],
    topDrop: [toText(stair.topDropMm), 'below finished floor'],
    backing: [toText(totalRiseMm - getPlumbCutBottomMm(stair)), 'below finished floor'],
    throat: [toText(stair.throatMm)],
    pitch: [formatAngle(stair.pitchDeg)],
    stepCount: [String(stair.treadCount)],
    tongue: [toText(stair.riserMm)],
    blade: [toText(goingMm)],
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
