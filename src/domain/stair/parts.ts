import { roundInput } from '../length/formatInput';
import { roundToGrid, type LengthFormat } from '../length/units';
import { isBelow, isEqual } from '../tolerance';
import { getNosingOffsetMm, listTreadBoardWidthsMm } from './materials';
import { roundStairLength } from './roundStairLength';
import { hasStringer } from './stairQueries';
import {
  getExistingOverhangMm,
  getHeaderBoardThicknessMm,
  getTopTreadDepthMm,
} from './topConnection';
import type { Stair } from './types';

export type PartKind =
  'tread' | 'topTread' | 'riserBoard' | 'firstRiserBoard' | 'fillerStrip' | 'landingNosing';

/** A part that spans the stair. Each of its boards is as long as the stair is wide. */
export interface Part {
  kind: PartKind;
  count: number;
  thicknessMm: number;
  /** The boards of one such part. Only a tread has more than one. */
  boardWidthsMm: number[];
}

/** A smaller size would display as zero at a precision of 1/8 in, and cannot be cut. */
export const MIN_PART_SIZE_MM = 1.5875;

/** Lists every part but the stringers. The top tread is separate only if its depth differs. */
export function listParts(stair: Stair): Part[] {
  const parts = [...listTreads(stair), ...listRiserParts(stair), getLandingNosing(stair)];
  return parts
    .map((part) => ({
      ...part,
      boardWidthsMm: part.boardWidthsMm.filter((widthMm) => !isBelow(widthMm, MIN_PART_SIZE_MM)),
    }))
    .filter((part) => part.count > 0 && part.boardWidthsMm.length > 0);
}

function listTreads(stair: Stair): Part[] {
  const { input, treadCount } = stair;
  const createTread = (kind: PartKind, count: number, depthMm: number): Part => ({
    kind,
    count,
    thicknessMm: input.treadThicknessMm,
    boardWidthsMm: listTreadBoardWidthsMm(input, depthMm),
  });
  const depthMm = input.goingMm + input.nosingMm;
  const topDepthMm = getTopTreadDepthMm(stair);
  if (!hasStringer(stair) || isEqual(topDepthMm, depthMm))
    return [createTread('tread', treadCount, depthMm)];
  return [createTread('tread', treadCount - 1, depthMm), createTread('topTread', 1, topDepthMm)];
}

function listRiserParts(stair: Stair): Part[] {
  const { input, riserCount, treadCount } = stair;
  const createPart = (kind: PartKind, count: number, heightMm: number): Part => ({
    kind,
    count,
    thicknessMm: input.riserBoardThicknessMm,
    boardWidthsMm: [heightMm],
  });
  if (input.riserStyle !== 'closed')
    return [createPart('fillerStrip', riserCount, stair.fillerStripHeightMm)];
  // One board stands under each tread, and one more on the header unless that is the riser itself.
  const boardCount = treadCount + (getHeaderBoardThicknessMm(input, treadCount) > 0 ? 1 : 0);
  return [
    createPart('riserBoard', boardCount - 1, stair.riserMm),
    createPart('firstRiserBoard', 1, stair.firstRiserCutMm),
  ];
}

function getLandingNosing({ input, treadCount }: Stair): Part {
  const isNeeded =
    input.topMount === 'belowFloor' && getExistingOverhangMm(input, treadCount) === null;
  return {
    kind: 'landingNosing',
    count: isNeeded ? 1 : 0,
    thicknessMm: input.treadThicknessMm,
    boardWidthsMm: [getNosingOffsetMm(input)],
  };
}

/** Returns the width of the part's board at `boardIndex` as it is listed, bought and cut. */
export function roundBoardWidth(
  stair: Stair,
  part: Part,
  boardIndex: number,
  format: LengthFormat,
): number {
  const widthMm = part.boardWidthsMm.at(boardIndex) ?? 0;
  if (part.kind === 'fillerStrip') return roundToGrid(widthMm, format, 'up');
  return isTread(part) ? roundInput(widthMm, format) : roundStairLength(stair, widthMm, format);
}

export function isTread({ kind }: Part): boolean {
  return kind === 'tread' || kind === 'topTread';
}
