import type { LengthFormat } from '../length/units';
import { CUT_STRINGER_NOTE, listMarkingSteps, type MarkingStep } from '../marking/markingSteps';
import {
  getDriftAdvisory,
  listMarkRows,
  MARK_TABLE_HEADINGS,
  type MarkRow,
} from '../marking/tapeMarks';
import type { Advisory } from '../report/advisories';
import { listCutRows } from '../report/cutRows';
import { describeStringerBoard } from '../report/lumberList';
import { getHeaderContactAdvisory, getSiteAdvisory } from '../report/siteReport';
import type { Stair } from '../stair/types';
import {
  COLUMN_GAP_PX,
  COLUMN_WIDTH_PX,
  CONTENT_WIDTH_PX,
  createColumns,
  createDrawingBlock,
  createSection,
  createTable,
  stackBlocks,
  type Block,
} from './blocks';
import { html, renderProse } from './markup';
import { createFigures, createNotes } from './pageParts';

const MARK_COLUMN_COUNT = 4;
/** The width that drawings are laid out for. They scale to the width of the page. */
const DRAWING_WIDTH = 720;
const HALF_DRAWING_WIDTH = (DRAWING_WIDTH - COLUMN_GAP_PX) / 2;

/** The square's settings and the marking steps. `stair` must have a stringer. */
export function createSquareLayout(stair: Stair, format: LengthFormat): Block {
  const steps = listMarkingSteps(stair, format);
  function createStep(id: MarkingStep['id'], width: number, height: number): Block {
    const index = steps.findIndex((step) => step.id === id);
    const step = steps[index];
    if (!step) throw new Error(`listMarkingSteps returned no step with the id ${id}.`);
    const caption: Advisory = {
      kind: 'information',
      title: `${index + 1}. ${step.title}`,
      text: step.text,
    };
    const textWidthPx = width === DRAWING_WIDTH ? CONTENT_WIDTH_PX : COLUMN_WIDTH_PX;
    return stackBlocks([
      createNotes([caption], textWidthPx),
      createDrawingBlock(step.createDrawing({ width, height }), DRAWING_WIDTH),
    ]);
  }
  const createPair = (ids: MarkingStep['id'][], height: number) =>
    createColumns(ids.map((id) => createStep(id, HALF_DRAWING_WIDTH, height)));

  const board: Advisory = {
    kind: 'information',
    title: `Board: ${describeStringerBoard(stair, format)}`,
    text: CUT_STRINGER_NOTE,
  };
  const notes = [
    board,
    getSiteAdvisory(stair, format),
    getHeaderContactAdvisory(stair, format),
    getDriftAdvisory(stair, format),
  ];
  return stackBlocks([
    createFigures(listCutRows(stair, ['tongue', 'blade', 'stepCount', 'firstRiserCut'], format)),
    createNotes(notes, CONTENT_WIDTH_PX),
    createStep('marks', DRAWING_WIDTH, 74),
    createStep('notches', DRAWING_WIDTH, 164),
    createPair(['footCut', 'plumbCut'], 112),
    createPair(['check', 'hang'], 100),
  ]);
}

export function createMarkTables(stair: Stair, format: LengthFormat): Block {
  const rows = listMarkRows(stair, format);
  const rowsPerColumn = Math.ceil(rows.length / MARK_COLUMN_COUNT);
  const columns = Array.from({ length: MARK_COLUMN_COUNT }, (_, index) =>
    createMarkTable(rows.slice(index * rowsPerColumn, (index + 1) * rowsPerColumn)),
  );
  return createSection('Tape marks', createColumns(columns));
}

function createMarkTable(rows: MarkRow[]): Block {
  if (rows.length === 0) return stackBlocks([]);
  const headings = html`${MARK_TABLE_HEADINGS.map((heading) => html`<td class="heading">${heading}</td>`)}`;
  const cells = rows.map(
    ({ number, distance, stepHeight }) =>
      html`<td>${number}</td><td class="nowrap">${renderProse(distance)}</td><td class="nowrap">${renderProse(stepHeight)}</td>`,
  );
  return createTable(
    [headings, ...cells].map((rowCells) => ({ cells: rowCells, wrappingText: '' })),
    COLUMN_WIDTH_PX,
  );
}
