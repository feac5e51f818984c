import type { HelpKey } from '../help/help';
import { formatInput, formatRounded } from '../length/formatInput';
import { formatCount, formatLength } from '../length/formatLength';
import { MM_PER_FOOT, type LengthFormat } from '../length/units';
import {
  isTread,
  listParts,
  MIN_PART_SIZE_MM,
  roundBoardWidth,
  type Part,
  type PartKind,
} from '../stair/parts';
import { getStringerPurchase, listPurchases, type Purchase } from '../stair/purchases';
import { hasStringer } from '../stair/stairQueries';
import { BOARD_THICKNESS_MM, BOARD_WIDTH_MM, findNominalName } from '../stair/stock';
import type { Stair } from '../stair/types';
import { isBelow } from '../tolerance';
import { formatStairLength } from './stairLengths';

export const EXCEEDS_STOCK = 'Exceeds standard stock';

/** One line of a list that a lumber yard can fill. */
export interface BuyRow {
  count: number;
  /** Such as `16 ft 2×12`, or `4.8 m, 38 × 286 mm`. Null when no standard board is long enough. */
  board: string | null;
  use: string;
}

export interface CutPartRow {
  helpKey: HelpKey;
  count: number;
  label: string;
  detail: string;
}

const PART_NOUNS: Record<PartKind | 'stringer', string> = {
  stringer: 'Stringer',
  tread: 'Tread',
  topTread: 'Top tread',
  riserBoard: 'Riser board',
  firstRiserBoard: 'First riser board',
  fillerStrip: 'Filler strip',
  landingNosing: 'Landing nosing',
};

/** Each row lists an ordinary kind of part, with the one piece of that kind that differs. */
const PART_ROWS: { helpKey: HelpKey; kind: PartKind; odd?: { kind: PartKind; name: string } }[] = [
  { helpKey: 'treads', kind: 'tread', odd: { kind: 'topTread', name: 'The top one' } },
  {
    helpKey: 'riserBoards',
    kind: 'riserBoard',
    odd: { kind: 'firstRiserBoard', name: 'The first one' },
  },
  { helpKey: 'fillerStrips', kind: 'fillerStrip' },
  { helpKey: 'landingNosing', kind: 'landingNosing' },
];

export function listBuyRows(stair: Stair, format: LengthFormat): BuyRow[] {
  return listPurchases(stair, format).map((purchase) => {
    const { partKinds, boardCount, pieceCount, piecesPerBoard } = purchase;
    const noun = PART_NOUNS[partKinds[0] ?? 'stringer'];
    const isOddPart = partKinds[0] === 'topTread' || partKinds[0] === 'firstRiserBoard';
    const name = pieceCount === 1 || isOddPart ? noun : `${noun}s`;
    const board = describeBoard(purchase, format);
    if (board === null) {
      const size = `${formatStairLength(stair, stair.stringerLengthMm, format)} of ${describeSection(purchase, format)}`;
      return {
        count: boardCount,
        board,
        use: `${name} of ${size}. Split the stair with a landing, or order engineered lumber`,
      };
    }
    const pieces = `${formatCount(piecesPerBoard, 'piece')} from ${boardCount === 1 ? 'it' : 'each board'}`;
    return { count: boardCount, board, use: pieceCount === 1 ? name : `${name}, ${pieces}` };
  });
}

export function listCutPartRows(stair: Stair, format: LengthFormat): CutPartRow[] {
  const parts = listParts(stair);
  const purchases = listPurchases(stair, format);
  const rows = hasStringer(stair) ? [getStringerRow(stair, format)] : [];

  for (const { helpKey, kind, odd } of PART_ROWS) {
    const rowParts = parts.filter((part) => part.kind === kind || part.kind === odd?.kind);
    const count = rowParts.reduce((sum, part) => sum + part.count, 0);
    const details = rowParts.map((part, index) => {
      const purchase = purchases.find(({ partKinds }) => partKinds.includes(part.kind));
      const text = describePart(stair, part, purchase?.widthMm ?? 0, format);
      return index === 0 ? text : `${odd?.name}: ${text}`;
    });
    if (kind === 'riserBoard' && count < stair.riserCount)
      details.push('The header itself is the top riser');
    if (count > 0)
      rows.push({ helpKey, count, label: formatPartName(kind, count), detail: details.join('\n') });
  }
  return rows;
}

/** Names the stringer's board, or says that no standard one is long enough. */
export function describeStringerBoard(stair: Stair, format: LengthFormat): string {
  return describeBoard(getStringerPurchase(stair, format), format) ?? EXCEEDS_STOCK;
}

/** Returns the width that the back board of an ordinary tread is ripped to, or null for no rip. */
export function formatTreadRip(stair: Stair, format: LengthFormat): string | null {
  const stockMm = stair.input.treadBoardWidthMm;
  const tread = getOrdinaryTread(stair);
  if (!tread || stockMm === null) return null;
  const lastWidth = formatPartWidth(stair, tread, format);
  return lastWidth === formatInput(stockMm, format) ? null : lastWidth;
}

export function describeTreadBoards(stair: Stair, format: LengthFormat): string | null {
  const tread = getOrdinaryTread(stair);
  if (!tread) return null;
  if (stair.input.treadBoardWidthMm === null)
    return `One piece, ${formatPartWidth(stair, tread, format)} deep`;
  const boards = formatCount(tread.boardWidthsMm.length, 'board');
  const rip = formatTreadRip(stair, format);
  if (!rip) return `${boards} each, no ripping`;
  return `${boards} each, ${tread.boardWidthsMm.length === 1 ? 'ripped' : 'rip one'} to ${rip}`;
}

function getOrdinaryTread(stair: Stair): Part | undefined {
  return listParts(stair).find(isTread);
}

function getStringerRow(stair: Stair, format: LengthFormat): CutPartRow {
  const { stringerCount, stringerLengthMm, input } = stair;
  const size = [
    formatStairLength(stair, stringerLengthMm, format),
    formatInput(BOARD_WIDTH_MM, format),
    formatInput(BOARD_THICKNESS_MM, format),
  ].join(' × ');
  const spacing = formatLength((input.widthMm - BOARD_THICKNESS_MM) / (stringerCount - 1), format);
  const detail = `${size} of board each, ${spacing} on centre`;
  return {
    helpKey: 'stringers',
    count: stringerCount,
    label: formatPartName('stringer', stringerCount),
    detail,
  };
}

/** Gives the length, width and thickness, and any rip from a board of `stockWidthMm`. */
function describePart(
  stair: Stair,
  part: Part,
  stockWidthMm: number,
  format: LengthFormat,
): string {
  const { widthMm, treadBoardGapMm } = stair.input;
  const stockWidth = formatInput(stockWidthMm, format);
  const lastWidth = formatPartWidth(stair, part, format);
  const formatSize = (boardWidth: string) =>
    [formatInput(widthMm, format), boardWidth, formatThickness(part.thicknessMm, format)]
      .filter(Boolean)
      .join(' × ');

  const boardCount = part.boardWidthsMm.length;
  if (boardCount === 1)
    return formatSize(lastWidth) + (lastWidth === stockWidth ? '' : `, ripped from ${stockWidth}`);
  const total = part.count > 1 ? ` each, ${part.count * boardCount} in all` : '';
  const gap = treadBoardGapMm > 0 ? `, gap ${formatInput(treadBoardGapMm, format)}` : '';
  const rip = lastWidth === stockWidth ? '' : `, the back one ripped to ${lastWidth}`;
  return `${boardCount} boards${total}, ${formatSize(stockWidth)}${gap}${rip}`;
}

/** The width of the part's only or last board. */
function formatPartWidth(stair: Stair, part: Part, format: LengthFormat): string {
  return formatRounded(roundBoardWidth(stair, part, -1, format), format);
}

function formatThickness(thicknessMm: number, format: LengthFormat): string | null {
  return isBelow(thicknessMm, MIN_PART_SIZE_MM) ? null : formatInput(thicknessMm, format);
}

function describeBoard(purchase: Purchase, format: LengthFormat): string | null {
  const { lengthMm } = purchase;
  if (lengthMm === null) return null;
  const section = describeSection(purchase, format);
  if (format.units === 'metric') return `${(lengthMm / 1000).toFixed(1)} m, ${section}`;
  const separator = section.includes('"') ? ', ' : ' ';
  return `${Math.round(lengthMm / MM_PER_FOOT)} ft${separator}${section}`;
}

function describeSection(
  { thicknessMm, widthMm }: Pick<Purchase, 'thicknessMm' | 'widthMm'>,
  format: LengthFormat,
): string {
  const nominalName = format.units === 'imperial' ? findNominalName(thicknessMm, widthMm) : null;
  const thickness = formatThickness(thicknessMm, format)?.replace(' mm', '');
  const width = formatInput(widthMm, format);
  return nominalName ?? (thickness ? `${thickness} × ${width}` : `${width} wide`);
}

function formatPartName(kind: PartKind | 'stringer', count: number): string {
  return count === 1 ? PART_NOUNS[kind] : `${PART_NOUNS[kind]}s`;
}
