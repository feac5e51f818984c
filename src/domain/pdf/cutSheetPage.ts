import type { CheckStatus } from '../codes/checks';
import type { LengthFormat } from '../length/units';
import { listLumberAdvisories, listReminderAdvisories, type Advisory } from '../report/advisories';
import {
  CUT_LIST_KEYS,
  LANDING_KEYS,
  listCutRows,
  NO_VALUE,
  type CutRow,
  type RowKey,
} from '../report/cutRows';
import { describeCheck, STATUS_LABELS, type CheckRow } from '../report/describeCheck';
import {
  EXCEEDS_STOCK,
  listBuyRows,
  listCutPartRows,
  type BuyRow,
  type CutPartRow,
} from '../report/lumberList';
import { getOverhangAdvisory, getSiteAdvisory } from '../report/siteReport';
import { describeCodeName } from '../report/verdict';
import type { Stair } from '../stair/types';
import {
  COLUMN_GAP_PX,
  COLUMN_WIDTH_PX,
  CONTENT_WIDTH_PX,
  createColumns,
  createSection,
  createTable,
  stackBlocks,
  type Block,
  type TableRow,
} from './blocks';
import { html, renderProse } from './markup';
import { createNotes } from './pageParts';

/** Drawn, because the system fonts differ in which symbols they have. */
const STATUS_ICON_PATHS: Record<CheckStatus, string> = {
  pass: 'M1 5.5L4 8.5L9 1.5',
  fail: 'M1.5 1.5L8.5 8.5M8.5 1.5L1.5 8.5',
  na: 'M1.5 5H8.5',
};

const CHECKS_WIDTH_PX = 390;
const REMINDERS_WIDTH_PX = CONTENT_WIDTH_PX - COLUMN_GAP_PX - CHECKS_WIDTH_PX;

/** The cut list beside the lumber list. The site's figures and notes fill the shorter column. */
export function createLists(stair: Stair, format: LengthFormat): Block {
  const createCutTable = (keys: RowKey[]) =>
    createTable(listCutRows(stair, keys, format).map(toCutTableRow), COLUMN_WIDTH_PX - 70);

  const cutBlocks = [createSection('Cut list', createCutTable(CUT_LIST_KEYS))];
  const lumberBlocks = [
    createSection(
      'Lumber list · to buy',
      createTable(listBuyRows(stair, format).map(toBuyTableRow), COLUMN_WIDTH_PX - 130),
    ),
    createSection(
      'To cut',
      createTable(listCutPartRows(stair, format).map(toPartTableRow), COLUMN_WIDTH_PX - 100),
    ),
  ];
  const siteBlocks = [
    createSection(
      'Where it lands, from the header',
      createCutTable([...LANDING_KEYS, 'spareRun', 'minOpening']),
    ),
    ...[
      getSiteAdvisory(stair, format),
      getOverhangAdvisory(stair, format),
      ...listLumberAdvisories(stair, format),
    ].map((advisory) => createNotes([advisory], COLUMN_WIDTH_PX)),
  ];
  for (const block of siteBlocks) {
    const isCutColumnShorter =
      stackBlocks(cutBlocks).heightPx <= stackBlocks(lumberBlocks).heightPx;
    (isCutColumnShorter ? cutBlocks : lumberBlocks).push(block);
  }
  return createColumns([stackBlocks(cutBlocks), stackBlocks(lumberBlocks)]);
}

/** The code checks, beside the reminders. */
export function createChecks(stair: Stair, format: LengthFormat): Block {
  const rows = stair.checks.map((check) => describeCheck(stair, check, format));
  const checkNotes = rows.map(({ label, note }): Advisory | null =>
    note === null ? null : { kind: 'information', title: label, text: note },
  );
  const checks = stackBlocks([
    createTable(rows.map(toCheckTableRow), 170),
    createNotes(checkNotes, CHECKS_WIDTH_PX),
  ]);
  return createColumns(
    [
      createSection(`Code checks · ${describeCodeName(stair.code)}`, checks),
      createSection(
        'Reminders',
        createNotes(listReminderAdvisories(stair, format), REMINDERS_WIDTH_PX),
      ),
    ],
    [CHECKS_WIDTH_PX, REMINDERS_WIDTH_PX],
  );
}

function toCutTableRow({ label, value, detail }: CutRow): TableRow {
  const note = detail === null ? '' : `(${detail})`;
  return {
    cells: html`<td>${label} <span class="muted">${renderProse(note)}</span></td><td class="nowrap">${renderProse(value)}</td>`,
    wrappingText: `${label} ${note}`,
  };
}

function toBuyTableRow({ count, board, use }: BuyRow): TableRow {
  return {
    cells: html`<td class="nowrap"><b>${count} × ${board ?? EXCEEDS_STOCK}</b></td><td>${renderProse(use)}</td>`,
    wrappingText: use,
  };
}

function toPartTableRow({ count, label, detail }: CutPartRow): TableRow {
  return {
    cells: html`<td class="nowrap">${count} ${label.toLowerCase()}</td><td class="lines">${renderProse(detail)}</td>`,
    wrappingText: detail,
  };
}

function toCheckTableRow({ label, value, limit, clause, status }: CheckRow): TableRow {
  const icon = html`<svg viewBox="0 0 10 10"><path d="${STATUS_ICON_PATHS[status]}" fill="none" stroke="currentColor" stroke-width="1.8" /></svg>`;
  return {
    cells: html`<td>${label}</td>
      <td class="nowrap">${renderProse(value ?? NO_VALUE)}</td>
      <td>${renderProse(limit)}</td>
      <td class="user-text"><bdi>${clause}</bdi></td>
      <td class="nowrap status ${status}">${icon} ${STATUS_LABELS[status]}</td>`,
    wrappingText: `${limit} ${clause ?? ''}`,
  };
}
