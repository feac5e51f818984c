import { createBoardDrawing } from '../drawing/createBoardDrawing';
import { createEndCutDrawing, type StringerEnd } from '../drawing/createEndCutDrawing';
import { createSquareDrawing } from '../drawing/createSquareDrawing';
import type { LengthFormat } from '../length/units';
import { getFailureAdvisory, NO_STRINGER_ADVISORY } from '../report/advisories';
import { getCutRows } from '../report/cutRows';
import { describeBoardLayout } from '../report/lumberList';
import {
  getRoundingAdvisory,
  listMarkingSteps,
  listMarkRows,
  MARK_TABLE_HEADINGS,
  type MarkRow,
} from '../report/markingGuide';
import { hasStringer } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { html, renderProse, type Markup } from './markup';
import { renderBanner, renderFigures, type PageContent } from './pageParts';
import { DRAWING_WIDTH } from './printStyles';
import { renderSvg } from './renderSvg';

const CAPTION = 'Framing-square layout';
const MARK_COLUMN_COUNT = 3;
/** Enough for every flight that IRC, NBC and NCC allow at their default risers. */
const MAX_MARKS_ON_LAYOUT_PAGE = 24;

/** Returns page 2, followed by a page for the tape marks that do not fit on it. */
export function renderLayoutPages(stair: Stair, format: LengthFormat): PageContent[] {
  if (!hasStringer(stair)) {
    return [{ caption: CAPTION, body: html`${renderBanner(NO_STRINGER_ADVISORY)}` }];
  }
  const { tongue, blade, stepCount, firstRiserCut } = getCutRows(stair, format);
  const markRows = listMarkRows(stair, format);
  const remainingRows = markRows.slice(MAX_MARKS_ON_LAYOUT_PAGE);
  const renderEnd = (end: StringerEnd) =>
    renderSvg(
      createEndCutDrawing(stair, end, format, { width: DRAWING_WIDTH / 2 - 11, height: 104 }),
    );

  const body = html`${renderBanner(getFailureAdvisory(stair))}
    ${renderFigures([tongue, blade, stepCount, firstRiserCut])}
    ${renderSvg(createSquareDrawing(stair, format, { width: DRAWING_WIDTH, height: 200 }))}
    <h2>${describeBoardLayout(stair, format)}</h2>
    ${renderSvg(createBoardDrawing(stair, format, DRAWING_WIDTH))}
    <div class="columns">
      <div><h2>Bottom end</h2>${renderEnd('bottom')}</div>
      <div><h2>Top end</h2>${renderEnd('top')}</div>
    </div>
    <h2>Tape marks${remainingRows.length > 0 ? ' · continued on page 3' : ''}</h2>
    ${renderMarkTables(markRows.slice(0, MAX_MARKS_ON_LAYOUT_PAGE))}
    ${renderBanner(getRoundingAdvisory(stair, format))}
    <h2>Marking</h2>
    <ol>${listMarkingSteps(stair, format).map((step) => html`<li>${renderProse(step.text)}</li>`)}</ol>`;

  const pages = [{ caption: CAPTION, body }];
  if (remainingRows.length > 0) {
    const remainingTables = html`<h2>Tape marks</h2>${renderMarkTables(remainingRows)}`;
    pages.push({ caption: 'Tape marks, continued', body: remainingTables });
  }
  return pages;
}

function renderMarkTables(rows: MarkRow[]): Markup {
  const rowsPerColumn = Math.ceil(rows.length / MARK_COLUMN_COUNT);
  const columns = Array.from({ length: MARK_COLUMN_COUNT }, (_, index) =>
    rows.slice(index * rowsPerColumn, (index + 1) * rowsPerColumn),
  );
  const tables = columns.map(
    (columnRows) => html`<div>${columnRows.length > 0 ? renderMarkTable(columnRows) : null}</div>`,
  );
  return html`<div class="columns">${tables}</div>`;
}

function renderMarkTable(rows: MarkRow[]): Markup {
  const tableRows = rows.map(
    ({ number, distance, stepHeight }) =>
      html`<tr><td>${number}</td><td>${renderProse(distance)}</td><td>${renderProse(stepHeight)}</td></tr>`,
  );
  return html`<table>
    <tr>${MARK_TABLE_HEADINGS.map((heading) => html`<td class="muted nowrap">${heading}</td>`)}</tr>
    ${tableRows}
  </table>`;
}
