import { BUILDING_CODES } from '../codes/buildingCodes';
import type { CheckStatus } from '../codes/checks';
import { createElevationDrawing } from '../drawing/createElevationDrawing';
import type { LengthFormat } from '../length/units';
import {
  getFailureAdvisory,
  listLumberAdvisories,
  listReminderAdvisories,
  listWarnings,
  NO_STRINGER_ADVISORY,
} from '../report/advisories';
import { getCutRows, listSiteRows, NO_VALUE, type CutRow } from '../report/cutRows';
import { describeCheck, STATUS_LABELS, type CheckRow } from '../report/describeCheck';
import { EXCEEDS_STOCK, listLumberRows, type LumberRow } from '../report/lumberList';
import { describeSiteConditions } from '../report/siteReport';
import { hasStringer, isStockExceeded } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { clampValue } from '../tolerance';
import { html, renderProse, type Markup } from './markup';
import { renderAdvisoryText, renderBanner, renderFigures, type PageContent } from './pageParts';
import { DRAWING_WIDTH } from './printStyles';
import { renderSvg } from './renderSvg';

/** Drawn, because the system fonts differ in which symbols they have. */
const STATUS_ICON_PATHS: Record<CheckStatus, string> = {
  pass: 'M1 5.5L4 8.5L9 1.5',
  fail: 'M1.5 1.5L8.5 8.5M8.5 1.5L1.5 8.5',
  na: 'M1.5 5H8.5',
};

export function renderCutSheetPage(stair: Stair, format: LengthFormat): PageContent {
  const rows = getCutRows(stair, format);
  const cutList = [
    rows.totalRise,
    rows.totalRun,
    rows.firstRiserCut,
    rows.topDrop,
    rows.backing,
    rows.throat,
    rows.pitch,
    ...listSiteRows(stair, format),
  ].filter((row) => row.value !== NO_VALUE);
  const checkRows = stair.checks.map((check) => describeCheck(stair, check, format));
  const notes = [
    ...listWarnings(stair, format),
    ...listReminderAdvisories(stair, format),
    ...listLumberAdvisories(stair, format),
  ];
  const failure = getFailureAdvisory(stair);
  const siteSummary = describeSiteConditions(stair.input, format);

  const textLineCount =
    cutList.length +
    checkRows.length +
    checkRows.filter((row) => row.note).length +
    notes.length +
    (failure ? 2 : 0);
  const frame = { width: DRAWING_WIDTH, height: getElevationHeight(textLineCount) };

  const body = html`${renderBanner(failure)}
    ${renderFigures([rows.riser, rows.going, rows.riserCount, rows.stringerLength])}
    ${renderSvg(createElevationDrawing(stair, format, frame))}
    <div class="columns">
      <div>
        <h2>Cut list</h2>
        <table>${cutList.map(renderCutRow)}</table>
      </div>
      <div>
        <h2>Lumber list</h2>
        <table>${listLumberRows(stair, format).map(renderLumberRow)}</table>
        ${isStockExceeded(stair) ? html`<p class="banner"><b>${EXCEEDS_STOCK}.</b></p>` : null}
        ${hasStringer(stair) ? null : renderBanner(NO_STRINGER_ADVISORY)}
        ${siteSummary && html`<h2>Site conditions</h2><p>${renderProse(siteSummary)}</p>`}
      </div>
    </div>
    <h2>Code checks · ${BUILDING_CODES[stair.input.codeId].name}</h2>
    <table>${checkRows.map(renderCheckRow)}</table>
    <h2>Reminders</h2>
    <div class="notes">${notes.map((note) => html`<p>${renderAdvisoryText(note)}</p>`)}</div>`;
  return { caption: 'Stair cut sheet', body };
}

/** The elevation takes the height that the text leaves, so that page 1 never overflows. */
function getElevationHeight(textLineCount: number): number {
  const sharedHeight = 700;
  const lineHeight = 18;
  return clampValue(sharedHeight - textLineCount * lineHeight, 200, 380);
}

function renderCutRow({ label, value, detail }: CutRow): Markup {
  return html`<tr>
    <td>${label} <span class="muted">${renderProse(detail ?? '')}</span></td>
    <td>${renderProse(value)}</td>
  </tr>`;
}

function renderLumberRow({ count, label, detail }: LumberRow): Markup {
  return html`<tr>
    <td class="nowrap">${count} ${label.toLowerCase()}</td>
    <td>${renderProse(detail)}</td>
  </tr>`;
}

function renderCheckRow({ label, value, limit, clause, note, status }: CheckRow): Markup {
  const icon = html`<svg viewBox="0 0 10 10"><path d="${STATUS_ICON_PATHS[status]}" fill="none" stroke="currentColor" stroke-width="1.8" /></svg>`;
  return html`<tr>
    <td class="nowrap">${label}</td>
    <td>${renderProse(value ?? NO_VALUE)}</td>
    <td>${renderProse(limit)}${note && html`<br /><span class="muted">${renderProse(note)}</span>`}</td>
    <td class="nowrap">${clause}</td>
    <td class="nowrap status ${status}">${icon} ${STATUS_LABELS[status]}</td>
  </tr>`;
}
