import type { HelpKey } from '../help/help';
import { formatInput } from '../length/formatInput';
import {
  formatAngle,
  formatCount,
  formatFeetAndInches,
  formatMaximum,
  formatMinimum,
} from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { roundStairLength } from '../stair/roundStairLength';
import { getRunShortfallMm, hasNotch, hasStringer, isTopSeatAdjusted } from '../stair/stairQueries';
import { getFootCutLengthMm, getHeaderX, getPlumbCutBottomMm } from '../stair/stringerLayout';
import type { Stair } from '../stair/types';
import { isBelow } from '../tolerance';
import { formatStairLength, formatThroat } from './stairLengths';

/** One labelled figure. The screens, the PDF tables and shared text render the same rows. */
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
  topSeatLength: 'Top seat length',
  subfloorTopDrop: 'Top seat',
  subfloorRise: 'Subfloor rise',
  backing: 'Backing down to',
  throat: 'Throat',
  pitch: 'Pitch',
  stepCount: 'Treads',
  tongue: 'Tongue',
  blade: 'Blade',
  minOpening: 'Minimum opening',
  spareRun: 'Spare run',
  heel: 'Pad starts',
  firstNosing: 'First nosing',
  landingEnd: 'Landing ends',
} satisfies Partial<Record<HelpKey, string>>;

export type RowKey = keyof typeof ROW_LABELS;

/** The value and the detail, or null where the stair has no such figure. */
type RowText = [value: string, detail?: string | null] | null;

/** The numbers that a builder cuts and hangs from, after the four on top of the cut sheet. */
export const CUT_LIST_KEYS: RowKey[] = [
  'totalRise',
  'totalRun',
  'firstRiserCut',
  'topSeatLength',
  'topDrop',
  'subfloorTopDrop',
  'backing',
  'subfloorRise',
  'throat',
  'pitch',
];

export const MAIN_FIGURE_KEYS: RowKey[] = ['riser', 'going', 'riserCount', 'stringerLength'];

/** Measured from the header face. */
export const LANDING_KEYS: RowKey[] = ['heel', 'firstNosing', 'landingEnd'];

/** The value is `NO_VALUE` if `stair` is null or has no such figure. */
export function getCutRow(stair: Stair | null, key: RowKey, format: LengthFormat): CutRow {
  const [value, detail = null] = (stair && formatRowText(stair, key, format)) ?? [NO_VALUE];
  return { helpKey: key, label: ROW_LABELS[key], value, detail };
}

/** Leaves out the figures that `stair` lacks. */
export function listCutRows(stair: Stair, keys: RowKey[], format: LengthFormat): CutRow[] {
  return keys.map((key) => getCutRow(stair, key, format)).filter((row) => row.value !== NO_VALUE);
}

function formatRowText(stair: Stair, key: RowKey, format: LengthFormat): RowText {
  const { totalRiseMm, lowerFlooringMm, upperFlooringMm } = stair.input;
  const toText = (valueMm: number) => formatStairLength(stair, valueMm, format);
  switch (key) {
    case 'totalRise':
      return [toText(totalRiseMm), formatStairFeet(stair, totalRiseMm, format)];
    case 'riser':
      return [toText(stair.riserMm)];
    case 'riserCount':
      return [String(stair.riserCount), formatCount(stair.treadCount, 'tread')];
    case 'subfloorRise':
      return lowerFlooringMm + upperFlooringMm > 0
        ? [toText(stair.subfloorRiseMm), 'before flooring']
        : null;
    case 'minOpening':
      return stair.minOpeningLengthMm === null
        ? null
        : [formatMinimum(stair.minOpeningLengthMm, format), 'from the header'];
    case 'spareRun':
      return stair.spareRunMm === null || getRunShortfallMm(stair) !== null
        ? null
        : [formatMaximum(stair.spareRunMm, format), 'landing not counted'];
    case 'firstNosing':
      return [toText(stair.footprintLengthMm)];
    case 'landingEnd':
      return [
        formatMinimum(stair.footprintLengthMm + stair.landingDepthMm, format),
        `${formatInput(stair.landingDepthMm, format, 'up')} deep`,
      ];
    default:
      return hasStringer(stair) ? formatStringerRowText(stair, key, format) : null;
  }
}

function formatStringerRowText(stair: Stair, key: RowKey, format: LengthFormat): RowText {
  const { totalRiseMm, goingMm, upperFlooringMm } = stair.input;
  const toText = (valueMm: number) => formatStairLength(stair, valueMm, format);
  switch (key) {
    case 'tongue':
      return [toText(stair.riserMm)];
    case 'going':
    case 'blade':
      return [toText(goingMm)];
    case 'stringerLength':
      return [toText(stair.stringerLengthMm), 'board, with waste'];
    case 'totalRun':
      return [toText(stair.totalRunMm), formatStairFeet(stair, stair.totalRunMm, format)];
    case 'firstRiserCut':
      return [toText(stair.firstRiserCutMm), describeFirstRiserCut(stair, format)];
    case 'topDrop':
      return [toText(stair.topDropMm), 'below finished floor'];
    case 'topSeatLength':
      return isTopSeatAdjusted(stair) ? [toText(stair.topSeatLengthMm), 'for the overhang'] : null;
    case 'subfloorTopDrop': {
      const side = isBelow(stair.subfloorTopDropMm, 0) ? 'above' : 'below';
      return upperFlooringMm > 0
        ? [toText(Math.abs(stair.subfloorTopDropMm)), `${side} subfloor`]
        : null;
    }
    case 'backing':
      return [toText(totalRiseMm - getPlumbCutBottomMm(stair)), 'below finished floor'];
    case 'throat':
      return hasNotch(stair) ? [formatThroat(stair, format)] : null;
    case 'pitch':
      return [formatAngle(stair.pitchDeg)];
    case 'stepCount':
      return [String(stair.treadCount), formatCount(stair.riserCount, 'riser')];
    case 'heel':
      return [toText(getHeaderX(stair) - getFootCutLengthMm(stair)), 'at the heel'];
    default:
      return null;
  }
}

/** Names everything that makes the cut differ from a riser, so that nobody "corrects" it. */
function describeFirstRiserCut({ input }: Stair, format: LengthFormat): string {
  const treads = `for ${formatInput(input.treadThicknessMm, format)} treads`;
  return input.lowerFlooringMm > 0
    ? `${treads} and ${formatInput(input.lowerFlooringMm, format)} flooring`
    : treads;
}

function formatStairFeet(stair: Stair, valueMm: number, format: LengthFormat): string | null {
  return formatFeetAndInches(roundStairLength(stair, valueMm, format), {
    ...format,
    fractionDenominator: 16,
  });
}
