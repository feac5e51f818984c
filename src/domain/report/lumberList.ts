import type { HelpKey } from '../help/help';
import { formatLength } from '../length/formatLength';
import { MM_PER_FOOT, type LengthFormat } from '../length/units';
import { hasStringer } from '../stair/stairQueries';
import { BOARD_THICKNESS_MM, findMetricStockLengthMm } from '../stair/stock';
import type { Stair } from '../stair/types';

export const EXCEEDS_STOCK = 'Exceeds standard stock';

export interface StockBoard {
  lengthMm: number;
  /** Such as `16 ft 2×12`, or `4.8 m` in metric. */
  name: string;
  /** In metric, the section and the equivalent imperial board. */
  detail: string | null;
}

export interface LumberRow {
  helpKey: HelpKey;
  count: number;
  label: string;
  detail: string;
}

/** Returns the board to buy, or null if none is long enough or the stair has no stringer. */
export function selectStockBoard(stair: Stair, format: LengthFormat): StockBoard | null {
  if (stair.stockLengthFt === null) return null;
  const imperialName = `${stair.stockLengthFt} ft 2×12`;
  const metricLengthMm = findMetricStockLengthMm(stair.stringerLengthMm);
  if (format.units === 'imperial' || metricLengthMm === null) {
    return { lengthMm: stair.stockLengthFt * MM_PER_FOOT, name: imperialName, detail: null };
  }
  return {
    lengthMm: metricLengthMm,
    name: `${(metricLengthMm / 1000).toFixed(1)} m`,
    detail: `38 mm × 286 mm, or ${imperialName}`,
  };
}

export function listLumberRows(stair: Stair, format: LengthFormat): LumberRow[] {
  const { widthMm, goingMm, nosingMm, treadThicknessMm, topMount } = stair.input;
  const toText = (...valuesMm: number[]) =>
    valuesMm.map((valueMm) => formatLength(valueMm, format)).join(' × ');
  const isFlush = topMount === 'flush';
  const rows: LumberRow[] = [];

  if (hasStringer(stair)) {
    const board = selectStockBoard(stair, format)?.name ?? `${toText(stair.stringerLengthMm)} long`;
    const spacingMm = (widthMm - BOARD_THICKNESS_MM) / (stair.stringerCount - 1);
    rows.push(
      createRow(
        'stringers',
        stair.stringerCount,
        'Stringer',
        `${board}, ${toText(spacingMm)} on centre`,
      ),
    );

    // A flush top tread has no riser board behind it, so it also spans that board's thickness.
    const topTreadNote = isFlush
      ? `, the top one deeper by a riser board (${toText(stair.input.riserBoardThicknessMm)})`
      : '';
    const treadSize = toText(widthMm, goingMm + nosingMm, treadThicknessMm);
    rows.push(createRow('treads', stair.treadCount, 'Tread', treadSize + topTreadNote));
  }

  const riserBoardSize =
    stair.riserCount === 1
      ? toText(widthMm, stair.firstRiserCutMm)
      : `${toText(widthMm, stair.riserMm)}, the first one ${toText(stair.firstRiserCutMm)}`;
  rows.push(createRow('riserBoards', stair.riserCount, 'Riser board', riserBoardSize));

  if (!isFlush) {
    const detail = `${toText(widthMm)} long, projecting ${toText(nosingMm)}`;
    rows.push(createRow('landingNosing', 1, 'Landing nosing', detail));
  }
  return rows;
}

function createRow(helpKey: HelpKey, count: number, noun: string, detail: string): LumberRow {
  return { helpKey, count, label: count === 1 ? noun : `${noun}s`, detail };
}

/** Titles the drawing of the stringer lying on its board. */
export function describeBoardLayout(stair: Stair, format: LengthFormat): string {
  const board = selectStockBoard(stair, format);
  return `On the board · ${board?.name ?? EXCEEDS_STOCK}`;
}
