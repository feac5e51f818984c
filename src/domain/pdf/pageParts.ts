import type { LengthFormat } from '../length/units';
import { listWarnings, NO_STRINGER_ADVISORY, type Advisory } from '../report/advisories';
import type { CutRow } from '../report/cutRows';
import { getVerdict } from '../report/verdict';
import { hasStringer } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { CONTENT_WIDTH_PX, estimateTextHeightPx, stackBlocks, type Block } from './blocks';
import { html, renderProse, type Markup } from './markup';
import { USER_TEXT_LABEL_WIDTH_PX } from './printStyles';

const FIGURES_HEIGHT_PX = 66;
const BANNER_PADDING_PX = 18;
const NOTE_FONT_SIZE_PX = 9.5;

export function createFigures(rows: CutRow[]): Block {
  const figures = rows.map(
    ({ label, value, detail }) => html`<div class="figure">
      <span class="caption">${label}</span><b>${value}</b>
      <span class="muted">${renderProse(detail ?? '')}</span>
    </div>`,
  );
  return { markup: html`<div class="figures">${figures}</div>`, heightPx: FIGURES_HEIGHT_PX };
}

/** The verdict and the warnings, which stand before any figure on each of the first two pages. */
export function createAlerts(stair: Stair, format: LengthFormat): Block {
  const verdict = getVerdict(stair, format);
  const advisories = [
    verdict,
    ...listWarnings(stair, format),
    ...(hasStringer(stair) ? [] : [NO_STRINGER_ADVISORY]),
  ];
  const lines = advisories.map(
    (advisory) => html`<p class="${advisory.kind}">${renderAdvisoryText(advisory)}</p>`,
  );
  const text = advisories.map(joinAdvisory).join('\n');
  return {
    markup: html`<div class="banner ${verdict.kind}">${lines}</div>`,
    heightPx: BANNER_PADDING_PX + estimateTextHeightPx(text, CONTENT_WIDTH_PX - 20, 11),
  };
}

/** Small paragraphs, one for each advisory that is not null. */
export function createNotes(advisories: (Advisory | null)[], widthPx: number): Block {
  return stackBlocks(
    advisories.map(
      (advisory) =>
        advisory && {
          markup: html`<p class="note">${renderAdvisoryText(advisory)}</p>`,
          heightPx: 3 + estimateTextHeightPx(joinAdvisory(advisory), widthPx, NOTE_FONT_SIZE_PX),
        },
    ),
  );
}

/** The user's own text, with its line breaks. Returns null for empty text. */
export function createUserText(label: string, text: string): Block | null {
  if (text === '') return null;
  return {
    markup: html`<p class="user-text"><span class="muted">${label}</span><bdi>${text}</bdi></p>`,
    heightPx: 4 + estimateTextHeightPx(text, CONTENT_WIDTH_PX - USER_TEXT_LABEL_WIDTH_PX),
  };
}

function renderAdvisoryText({ title, text }: Advisory): Markup {
  return html`<b>${renderProse(title)}.</b> ${renderProse(text)}`;
}

function joinAdvisory({ title, text }: Advisory): string {
  return `${title}. ${text}`;
}
