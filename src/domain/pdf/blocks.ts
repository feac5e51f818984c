import type { Drawing } from '../drawing/drawing';
import { html, type Markup } from './markup';
import { renderSvg } from './renderSvg';

/**
 * Markup with an upper estimate of its printed height. The printers give no measurement, and a
 * page 1 that overflowed would push the square layout off page 2.
 */
export interface Block {
  markup: Markup;
  heightPx: number;
}

/** The narrowest text area: A4, as WebKit prints it. */
export const CONTENT_WIDTH_PX = 656;
/** The widest text area: Letter, as WebKit prints it. Drawings scale with the text area. */
export const MAX_CONTENT_WIDTH_PX = 678;
export const COLUMN_GAP_PX = 22;
export const COLUMN_WIDTH_PX = (CONTENT_WIDTH_PX - COLUMN_GAP_PX) / 2;

// These follow `renderStyleSheet`.
const FONT_SIZE_PX = 10.5;
const LINE_HEIGHT = 1.3;
const HEADING_HEIGHT_PX = 24;
const ROW_PADDING_PX = 4.5;

export function estimateTextHeightPx(
  text: string,
  widthPx: number,
  fontSizePx = FONT_SIZE_PX,
): number {
  const lineCount = text.split('\n').reduce((count, line) => {
    const widthEm = Array.from(line).reduce(
      (sum, character) => sum + estimateGlyphWidthEm(character),
      0,
    );
    return count + Math.max(1, Math.ceil((widthEm * fontSizePx) / widthPx));
  }, 0);
  return lineCount * fontSizePx * LINE_HEIGHT;
}

/** Includes the space that wrapping leaves at the end of a line. */
function estimateGlyphWidthEm(character: string): number {
  if (character > '\u1000') return 1.3;
  if (character > '\u00ff' || 'MWmw@%'.includes(character)) return 1;
  return /[A-Z\d"/]/.test(character) ? 0.72 : 0.48;
}

export function stackBlocks(blocks: (Block | null)[]): Block {
  const present = blocks.filter((block) => block !== null);
  return {
    markup: html`${present.map((block) => block.markup)}`,
    heightPx: present.reduce((sum, block) => sum + block.heightPx, 0),
  };
}

/** `shares` are the relative widths of the columns, which are equal by default. */
export function createColumns(columns: Block[], shares: number[] = []): Block {
  const cells = columns.map(
    ({ markup }, index) => html`<div style="flex: ${shares[index] ?? 1}">${markup}</div>`,
  );
  return {
    markup: html`<div class="columns">${cells}</div>`,
    heightPx: Math.max(...columns.map((column) => column.heightPx)),
  };
}

/** The title is set in capitals, so it must hold no measurement. */
export function createSection(title: string, content: Block): Block {
  return {
    markup: html`<h2>${title}</h2>${content.markup}`,
    heightPx: HEADING_HEIGHT_PX + content.heightPx,
  };
}

export interface TableRow {
  cells: Markup;
  /** The text of the one cell that can wrap. */
  wrappingText: string;
}

export function createTable(rows: TableRow[], wrappingWidthPx: number): Block {
  return {
    markup: html`<table>${rows.map(({ cells }) => html`<tr>${cells}</tr>`)}</table>`,
    heightPx: rows.reduce(
      (sum, row) => sum + estimateTextHeightPx(row.wrappingText, wrappingWidthPx) + ROW_PADDING_PX,
      0,
    ),
  };
}

/** `pageWidth` is the width of the text area, in the drawing's units. */
export function createDrawingBlock(drawing: Drawing, pageWidth: number): Block {
  return {
    markup: renderSvg(drawing),
    heightPx: (drawing.height * MAX_CONTENT_WIDTH_PX) / pageWidth,
  };
}
