import { createElevationDrawing } from '../drawing/createElevationDrawing';
import type { LengthFormat } from '../length/units';
import type { Advisory } from '../report/advisories';
import { getCutRow, MAIN_FIGURE_KEYS } from '../report/cutRows';
import { hasStringer } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { clampValue } from '../tolerance';
import { CONTENT_WIDTH_PX, createDrawingBlock, stackBlocks, type Block } from './blocks';
import { createChecks, createLists } from './cutSheetPage';
import { html } from './markup';
import { createAlerts, createFigures, createNotes, createUserText } from './pageParts';
import { DRAWING_WIDTH, type Paper } from './printStyles';
import { createMarkTables, createSquareLayout } from './squarePage';

/** Who and where the stair is for. Empty text is left out. */
export interface JobDetails {
  name: string;
  siteAddress: string;
  notes: string;
  preparedBy: string;
}

export interface PageContent {
  caption: string;
  blocks: Block[];
}

/** WebKit prints a CSS pixel as about 0.8 pt, so it fits less on a page than Chromium does. */
const POINTS_PER_PIXEL = 0.8;
/** The top padding, the header and the footer. */
const PAGE_FRAME_HEIGHT_PX = 132;
const ELEVATION_HEIGHT = { min: 250, max: 420 };

/**
 * Page 1 is the cut sheet and page 2 the square layout. A section that its page has no room for
 * moves to the first later page that has, and the elevation takes the height that is left.
 */
export function composePages(
  job: JobDetails,
  stair: Stair,
  format: LengthFormat,
  paper: Paper,
): PageContent[] {
  const pageHeightPx = paper.heightPt / POINTS_PER_PIXEL - PAGE_FRAME_HEIGHT_PX;
  const getFreeHeightPx = ({ blocks }: PageContent) => pageHeightPx - stackBlocks(blocks).heightPx;
  const createElevation = (height: number) =>
    createDrawingBlock(
      createElevationDrawing(stair, format, { width: DRAWING_WIDTH, height }, 'print'),
    );

  const alerts = createAlerts(stair, format);
  const introduction = stackBlocks([
    createUserText('Site address', job.siteAddress, CONTENT_WIDTH_PX),
    createUserText('Prepared by', job.preparedBy, CONTENT_WIDTH_PX),
    alerts,
    createFigures(MAIN_FIGURE_KEYS.map((key) => getCutRow(stair, key, format))),
  ]);
  const elevationSlot: Block = { markup: html``, heightPx: ELEVATION_HEIGHT.min };
  const cutSheet = { caption: 'Stair cut sheet', blocks: [introduction, elevationSlot] };
  const squareLayout = {
    caption: 'Framing-square layout',
    blocks: hasStringer(stair) ? [alerts, createSquareLayout(stair, format)] : [alerts],
  };
  const pages: PageContent[] = [cutSheet, squareLayout];

  function placeSection(name: string, block: Block | null, ownPage: PageContent) {
    if (!block) return;
    let page = pages
      .slice(pages.indexOf(ownPage))
      .find((later) => getFreeHeightPx(later) >= block.heightPx);
    if (!page) pages.push((page = { caption: 'Continued', blocks: [] }));
    page.blocks.push(block);
    if (page === ownPage) return;
    const reference: Advisory = {
      kind: 'information',
      title: name,
      text: `See page ${pages.indexOf(page) + 1}.`,
    };
    ownPage.blocks.push(createNotes([reference], CONTENT_WIDTH_PX));
  }
  placeSection(
    'Tape marks',
    hasStringer(stair) ? createMarkTables(stair, format) : null,
    squareLayout,
  );
  placeSection('Cut list and lumber list', createLists(stair, format), cutSheet);
  placeSection('Code checks and reminders', createChecks(stair, format), cutSheet);
  placeSection('Notes', createUserText('Notes', job.notes, CONTENT_WIDTH_PX), cutSheet);

  const height = clampValue(
    ELEVATION_HEIGHT.min + getFreeHeightPx(cutSheet),
    ELEVATION_HEIGHT.min,
    ELEVATION_HEIGHT.max,
  );
  cutSheet.blocks[cutSheet.blocks.indexOf(elevationSlot)] = createElevation(Math.floor(height));
  return pages;
}
