import { createElevationDrawing } from '../drawing/createElevationDrawing';
import type { LengthFormat } from '../length/units';
import type { Advisory } from '../report/advisories';
import { getCutRow, MAIN_FIGURE_KEYS } from '../report/cutRows';
import { hasStringer } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { clampValue } from '../tolerance';
import {
  CONTENT_WIDTH_PX,
  createDrawingBlock,
  MAX_CONTENT_WIDTH_PX,
  stackBlocks,
  type Block,
} from './blocks';
import { createChecks, createLists } from './cutSheetPage';
import { html } from './markup';
import { createAlerts, createFigures, createNotes, createUserText } from './pageParts';
import type { Paper } from './printStyles';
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
/** The top padding, the header, the footer, and a line that refers to another page. */
const PAGE_FRAME_HEIGHT_PX = 132;
/** The width that the elevation is laid out for, which prints its labels at the size of the notes. */
const ELEVATION_WIDTH = 840;
const ELEVATION_HEIGHT_PX = { min: 220, max: 400 };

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
  function createElevation(heightPx: number): Block {
    const height = Math.floor((heightPx * ELEVATION_WIDTH) / MAX_CONTENT_WIDTH_PX);
    const size = { width: ELEVATION_WIDTH, height };
    return createDrawingBlock(createElevationDrawing(stair, format, size, 'print'), size.width);
  }

  const alerts = createAlerts(stair, format);
  const introduction = stackBlocks([
    createUserText('Site address', job.siteAddress),
    createUserText('Prepared by', job.preparedBy),
    alerts,
    createFigures(MAIN_FIGURE_KEYS.map((key) => getCutRow(stair, key, format))),
  ]);
  const elevationSlot: Block = { markup: html``, heightPx: ELEVATION_HEIGHT_PX.min };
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
  placeSection('Notes', createUserText('Notes', job.notes), cutSheet);

  const heightPx = clampValue(
    ELEVATION_HEIGHT_PX.min + getFreeHeightPx(cutSheet),
    ELEVATION_HEIGHT_PX.min,
    ELEVATION_HEIGHT_PX.max,
  );
  cutSheet.blocks[cutSheet.blocks.indexOf(elevationSlot)] = createElevation(heightPx);
  return pages;
}
