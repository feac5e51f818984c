import type { Advisory } from '../report/advisories';
import type { CutRow } from '../report/cutRows';
import { html, renderProse, type Markup } from './markup';

export interface PageContent {
  caption: string;
  body: Markup;
}

export function renderFigures(rows: CutRow[]): Markup {
  const figures = rows.map(
    ({ label, value, detail }) => html`<div class="figure">
      <span class="caption">${label}</span><b>${value}</b>
      <span class="muted">${renderProse(detail ?? '')}</span>
    </div>`,
  );
  return html`<div class="figures">${figures}</div>`;
}

export function renderBanner(advisory: Advisory | null): Markup | null {
  return advisory && html`<p class="banner ${advisory.kind}">${renderAdvisoryText(advisory)}</p>`;
}

export function renderAdvisoryText({ title, text }: Advisory): Markup {
  return html`<b>${title}.</b> ${renderProse(text)}`;
}
