import type { Drawing } from '../drawing/drawing';
import type { Size } from '../geometry';
import type { HelpKey } from '../help/help';
import { formatLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getCutRow, listCutRows } from '../report/cutRows';
import { formatStairLength } from '../report/stairLengths';
import { hasNotch, isTopSeatAdjusted } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { createSquareDrawing } from './createSquareDrawing';
import {
  createFootCutDrawing,
  createHangingDrawing,
  createPlumbCutDrawing,
  isFootGuideSeparate,
} from './endCutDrawings';
import { createBoardDrawing, createPointToPointDrawing } from './tapeDrawings';

/** One step from a board to a hung stringer. The Square sheet, the saw view and the PDF share it. */
export interface MarkingStep {
  id: 'marks' | 'notches' | 'footCut' | 'plumbCut' | 'check' | 'hang';
  title: string;
  helpKey: HelpKey;
  /** The one length that the step is about, if it has one. */
  measurement: string | null;
  text: string;
  createDrawing: (frame: Size) => Drawing;
}

export const CUT_STRINGER_NOTE = 'These marks are for a cut (notched) stringer.';

export function describeSquareSetting(stair: Stair, format: LengthFormat): string {
  const [tongue, blade] = listCutRows(stair, ['tongue', 'blade'], format);
  return `Set tongue at ${tongue?.value}, blade at ${blade?.value}`;
}

/** `stair` must have a stringer. */
export function listMarkingSteps(stair: Stair, format: LengthFormat): MarkingStep[] {
  return [
    {
      id: 'marks',
      title: 'Tape marks',
      helpKey: 'tapeMark',
      measurement: null,
      text: 'Hook your tape on the bottom end of the board. That corner is mark 0. Tick every mark along the top edge.',
      createDrawing: (frame) => createBoardDrawing(stair, frame),
    },
    {
      id: 'notches',
      title: 'Notches',
      helpKey: 'squareSetting',
      measurement: null,
      text: 'Lay the square on each pair of marks, from 0 and 1: blade (long arm) on the lower mark, tongue (short arm) on the higher. Draw along both outside edges.',
      createDrawing: (frame) => createSquareDrawing(stair, format, frame),
    },
    getFootCutStep(stair, format),
    getPlumbCutStep(stair, format),
    getCheckStep(stair, format),
    getHangingStep(stair, format),
  ];
}

function getFootCutStep(stair: Stair, format: LengthFormat): MarkingStep {
  const { value, detail } = getCutRow(stair, 'firstRiserCut', format);
  const guide = isFootGuideSeparate(stair)
    ? 'Cross out the parallel line from mark 0: it is only a guide.'
    : 'Here it falls on the line from mark 0.';
  return {
    id: 'footCut',
    title: 'Foot cut',
    helpKey: 'firstRiserCut',
    measurement: value,
    text: `From mark 1, measure ${value} down the first riser line (${detail}). Square the foot line across the board. ${guide}`,
    createDrawing: (frame) => createFootCutDrawing(stair, format, frame),
  };
}

function getPlumbCutStep(stair: Stair, format: LengthFormat): MarkingStep {
  const measurement = formatStairLength(stair, stair.topSeatLengthMm, format);
  const lastRiser = isTopSeatAdjusted(stair)
    ? `Cross out the riser line from mark ${stair.treadCount + 1}.`
    : `It continues the riser line from mark ${stair.treadCount + 1}.`;
  return {
    id: 'plumbCut',
    title: 'Plumb cut',
    helpKey: 'plumbCut',
    measurement,
    text: `From mark ${stair.treadCount}, measure ${measurement} along the last seat. Square the plumb line down across the board. ${lastRiser}`,
    createDrawing: (frame) => createPlumbCutDrawing(stair, format, frame),
  };
}

function getCheckStep(stair: Stair, format: LengthFormat): MarkingStep {
  const distance = formatLength((stair.treadCount - 1) * stair.stepDiagonalMm, format);
  const check = hasNotch(stair)
    ? `Stop the saw at each inside corner and finish by hand. Check ${distance} from the first tooth tip to the last.`
    : 'Cut along the four lines. This stringer has no notch.';
  return {
    id: 'check',
    title: 'Cut and check',
    helpKey: hasNotch(stair) ? 'pointToPoint' : 'stringers',
    measurement: hasNotch(stair) ? distance : null,
    text: `${check} Test-fit one stringer before you copy it.`,
    createDrawing: (frame) => createPointToPointDrawing(stair, distance, frame),
  };
}

function getHangingStep(stair: Stair, format: LengthFormat): MarkingStep {
  const topDrop = getCutRow(stair, 'topDrop', format).value;
  const backing = getCutRow(stair, 'backing', format).value;
  const [subfloor] = listCutRows(stair, ['subfloorTopDrop'], format);
  const subfloorNote = subfloor ? ` (${subfloor.value} ${subfloor.detail})` : '';
  return {
    id: 'hang',
    title: 'Hang it',
    helpKey: 'backing',
    measurement: topDrop,
    text: `Hang the top seat ${topDrop} below the finished upper floor${subfloorNote}, and trim or shim the foot to suit. It needs solid backing from ${topDrop} to ${backing} below that floor.`,
    createDrawing: (frame) => createHangingDrawing(stair, format, frame),
  };
}
