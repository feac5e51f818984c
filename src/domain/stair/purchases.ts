import type { LengthFormat } from '../length/units';
import { isBelow } from '../tolerance';
import { isTread, listParts, roundBoardWidth, type Part, type PartKind } from './parts';
import { hasStringer } from './stairQueries';
import {
  BOARD_THICKNESS_MM,
  BOARD_WIDTH_MM,
  countBoards,
  countPiecesPerBoard,
  findEconomicalLengthMm,
  findStandardWidthMm,
  findStockLengthMm,
} from './stock';
import type { Stair } from './types';

/** Boards of one section and length, and the pieces that they give. */
export interface Purchase {
  /** The first part that is cut from these boards names them. */
  partKinds: (PartKind | 'stringer')[];
  thicknessMm: number;
  widthMm: number;
  /** Null when no standard board is long enough. */
  lengthMm: number | null;
  boardCount: number;
  pieceCount: number;
  piecesPerBoard: number;
}

type Stock = Pick<Purchase, 'partKinds' | 'thicknessMm' | 'widthMm' | 'pieceCount'>;

/** An odd piece comes from the boards of its ordinary kind, if they are wide enough. */
const ORDINARY_KINDS: Partial<Record<PartKind, PartKind>> = {
  topTread: 'tread',
  firstRiserBoard: 'riserBoard',
};

export function listPurchases(stair: Stair, format: LengthFormat): Purchase[] {
  const pieceMm = stair.input.widthMm;
  const purchases = listStock(stair, format).map((stock) =>
    createPurchase(stock, pieceMm, findEconomicalLengthMm(pieceMm, stock.pieceCount, format.units)),
  );
  return hasStringer(stair) ? [getStringerPurchase(stair, format), ...purchases] : purchases;
}

export function getStringerPurchase(
  { stringerCount, stringerLengthMm }: Stair,
  format: LengthFormat,
): Purchase {
  const stock: Stock = {
    partKinds: ['stringer'],
    thicknessMm: BOARD_THICKNESS_MM,
    widthMm: BOARD_WIDTH_MM,
    pieceCount: stringerCount,
  };
  return createPurchase(stock, stringerLengthMm, findStockLengthMm(stringerLengthMm, format.units));
}

function listStock(stair: Stair, format: LengthFormat): Stock[] {
  const stocks: Stock[] = [];
  for (const part of listParts(stair)) {
    const widthMm = getStockWidthMm(stair, part, format);
    const pieceCount = part.count * part.boardWidthsMm.length;
    const shared = stocks.find(
      (stock) =>
        stock.partKinds[0] === ORDINARY_KINDS[part.kind] && !isBelow(stock.widthMm, widthMm),
    );
    if (shared) {
      shared.partKinds.push(part.kind);
      shared.pieceCount += pieceCount;
    } else {
      stocks.push({ partKinds: [part.kind], thicknessMm: part.thicknessMm, widthMm, pieceCount });
    }
  }
  return stocks;
}

function getStockWidthMm(stair: Stair, part: Part, format: LengthFormat): number {
  if (isTread(part) && stair.input.treadBoardWidthMm !== null) return stair.input.treadBoardWidthMm;
  const widthMm = roundBoardWidth(stair, part, 0, format);
  return (format.units === 'imperial' ? findStandardWidthMm(widthMm) : null) ?? widthMm;
}

function createPurchase(stock: Stock, pieceMm: number, lengthMm: number | null): Purchase {
  const boardMm = lengthMm ?? pieceMm;
  return {
    ...stock,
    lengthMm,
    boardCount: countBoards(boardMm, pieceMm, stock.pieceCount),
    piecesPerBoard: Math.min(countPiecesPerBoard(boardMm, pieceMm), stock.pieceCount),
  };
}
