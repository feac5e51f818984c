import { SHORT_DISCLAIMER } from '../help/disclaimer';
import type { LengthFormat } from '../length/units';
import { createFileName } from '../project/createFileName';
import type { Stair } from '../stair/types';
import { stackBlocks } from './blocks';
import { composePages, type JobDetails } from './composePages';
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

export function createPdfDocument(
  job: JobDetails,
  stair: Stair,
  format: LengthFormat,
  date: Date,
): PdfDocument {
  const { code } = stair;
  const projectName = job.name;
  const paper = code.paperSize === 'a4' ? A4_PAPER : LETTER_PAPER;
  const dateText = date.toLocaleDateString(paper.dateLocale, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  const unitsNote =
    format.units === 'metric' ? 'millimetres' : `inches to 1/${format.fractionDenominator}`;
  const titleClass = projectName.length > MAX_LARGE_TITLE_LENGTH ? 'long' : '';
  const contents = composePages(job, stair, format, paper);

  const pages = contents.map(
    ({ caption, blocks }, index) => html`<section class="page">
      <header>
        <div>
          <span class="caption">${caption}</span>
          <h1 class="${titleClass}" dir="auto">${projectName}</h1>
        </div>
        <p>${code.fullName}<br />${dateText} · ${unitsNote}</p>
      </header>
      ${stackBlocks(blocks).markup}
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
  return { html: markup.source, fileName: createFileName(projectName, 'pdf'), paper };
}
