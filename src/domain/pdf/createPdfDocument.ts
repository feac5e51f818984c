import { BUILDING_CODES } from '../codes/buildingCodes';
import { SHORT_DISCLAIMER } from '../help/disclaimer';
import type { LengthFormat } from '../length/units';
import type { Stair } from '../stair/types';
import { createPdfFileName } from './createPdfFileName';
import { renderCutSheetPage } from './cutSheetPage';
import { renderLayoutPages } from './layoutPages';
import { html } from './markup';
import {
  A4_PAPER,
  getPreviewWidthPx,
  LETTER_PAPER,
  renderStyleSheet,
  type Paper,
} from './printStyles';

export interface PdfDocument {
  html: string;
  fileName: string;
  paper: Paper;
}

/** A longer name is set in smaller type, so that it takes at most two lines in any script. */
const MAX_LARGE_TITLE_LENGTH = 20;

const dateFormat = new Intl.DateTimeFormat('en', {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

export function createPdfDocument(
  projectName: string,
  stair: Stair,
  format: LengthFormat,
  date: Date,
): PdfDocument {
  const code = BUILDING_CODES[stair.input.codeId];
  const paper = code.paperSize === 'a4' ? A4_PAPER : LETTER_PAPER;
  const unitsNote =
    format.units === 'metric' ? 'millimetres' : `inches to 1/${format.fractionDenominator}`;
  const titleClass = projectName.length > MAX_LARGE_TITLE_LENGTH ? 'long' : '';
  const contents = [renderCutSheetPage(stair, format), ...renderLayoutPages(stair, format)];

  const pages = contents.map(
    ({ caption, body }, index) => html`<section class="page">
      <header>
        <div>
          <span class="caption">${caption}</span>
          <h1 class="${titleClass}" dir="auto">${projectName}</h1>
        </div>
        <p>${code.fullName}<br />${dateFormat.format(date)} · ${unitsNote}</p>
      </header>
      ${body}
      <footer>
        <span>${SHORT_DISCLAIMER}</span>
        <span>Stairmark · page ${index + 1} of ${contents.length}</span>
      </footer>
    </section>`,
  );

  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${getPreviewWidthPx(paper)}" />
        <title>${projectName}</title>
        <style>${renderStyleSheet(paper)}</style>
      </head>
      <body>${pages}</body>
    </html>`;
  return { html: markup.source, fileName: createPdfFileName(projectName), paper };
}
