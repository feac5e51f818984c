import type { DrawingColors } from '../drawing/paints';
import type { Markup } from './markup';

export interface Paper {
  widthPt: number;
  heightPt: number;
  /** Orders the date as the countries that use this paper do. */
  dateLocale: string;
}

export const LETTER_PAPER: Paper = { widthPt: 612, heightPt: 792, dateLocale: 'en-US' };
export const A4_PAPER: Paper = { widthPt: 595, heightPt: 842, dateLocale: 'en-GB' };

export const USER_TEXT_LABEL_WIDTH_PX = 72;

const CSS_PIXELS_PER_POINT = 96 / 72;
const PREVIEW_MARGIN_PX = 20;

export const PRINT_COLORS: DrawingColors = {
  surface: '#FFFFFF',
  hairline: '#B9B7B4',
  mutedText: '#55534F',
  accent: '#1F5152',
  fail: '#9C1F18',
  failFill: '#FFFFFF',
  timber: '#EFD8B8',
  timberEdge: '#6F3F17',
  timberWaste: '#DDBF98',
  offcut: '#FBF6EE',
  tread: '#B06C34',
  floor: '#DAD8D5',
  steel: '#DDE1E3',
};

/** The layout width of the on-screen preview, which shows the pages as sheets of paper. */
export function getPreviewWidthPx(paper: Paper): number {
  return Math.ceil(paper.widthPt * CSS_PIXELS_PER_POINT) + 2 * PREVIEW_MARGIN_PX;
}

/**
 * The page margin is zero and each page is padded, because iOS ignores `@page` margins. Printed
 * pages have no fixed height, which would produce blank pages. Fonts are the system's, because
 * neither platform waits for a web font before it prints.
 */
export function renderStyleSheet(paper: Paper): Markup {
  const { hairline, mutedText, fail, accent } = PRINT_COLORS;
  const source = `
@page { size: ${paper.widthPt}pt ${paper.heightPt}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: 10.5px/1.3 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: #141414;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
.measure, .figure b, svg { font-family: Menlo, "Roboto Mono", "Liberation Mono", monospace;
  font-weight: 600; }
.measure { white-space: nowrap; word-spacing: -0.15em; }
.page { padding: 34px 44px 0; }
.page + .page { break-before: page; page-break-before: always; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16px;
  padding-bottom: 6px; border-bottom: 2px solid #141414; }
header > p { flex: none; text-align: right; color: ${mutedText}; font-size: 11px; }
h1 { font-size: 22px; line-height: 1.2; overflow-wrap: anywhere; }
h1.long { font-size: 13px; }
h2, .caption { font-size: 9px; font-weight: 500; letter-spacing: 1px; text-transform: uppercase;
  color: ${mutedText}; }
h2 { margin: 9px 0 3px; }
svg { display: block; width: 100%; height: auto; }
table { width: 100%; border-collapse: collapse; }
td { padding: 1.5px 0; vertical-align: top; border-top: 1px solid #D5D3D0; }
td + td { padding-left: 8px; }
td:last-child { text-align: right; }
.nowrap { white-space: nowrap; }
.muted { color: ${mutedText}; }
.figures { display: flex; justify-content: space-between; margin: 8px 0 2px; }
.figure b { display: block; font-size: 24px; line-height: 1.2; word-spacing: -0.25em; }
.columns { display: flex; gap: 22px; }
.columns > * { min-width: 0; }
.banner { margin-top: 6px; padding: 4px 8px; border: 1px solid ${hairline}; border-radius: 4px;
  font-size: 11px; }
.banner.failure, .banner.warning { border: 2px solid currentColor; }
.banner.failure, p.failure { color: ${fail}; }
p.warning, p.information { color: #141414; }
.note { padding-top: 3px; font-size: 9.5px; }
.lines, .user-text { white-space: pre-line; }
.user-text { overflow-wrap: anywhere; }
p.user-text { display: flex; padding-top: 4px; }
p.user-text > span { flex: none; width: ${USER_TEXT_LABEL_WIDTH_PX}px; }
td.heading { font-size: 8.5px; white-space: nowrap; color: ${mutedText}; }
td.heading + td.heading { padding-left: 4px; }
.pass { color: ${accent}; }
.status.pass { font-weight: 700; }
.fail { color: ${fail}; font-weight: 700; text-decoration: underline; }
.na { color: ${mutedText}; }
.status svg { display: inline; width: 10px; height: 10px; vertical-align: -1px; }
footer { display: flex; justify-content: space-between; gap: 24px; margin-top: 10px; padding-top: 5px;
  border-top: 1px solid ${hairline}; font-size: 8.5px; color: ${mutedText}; }
footer span:last-child { flex: none; }
@media screen {
  body { background: #8C8A87; }
  .page { width: ${paper.widthPt}pt; min-height: ${paper.heightPt}pt;
    margin: ${PREVIEW_MARGIN_PX}px auto; padding-bottom: 34px; background: #FFFFFF; }
}`;
  return { source };
}
