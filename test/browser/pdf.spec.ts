import { expect } from '@playwright/test';
import { createPdfDocument } from '@/domain/pdf/createPdfDocument';
import { createTestStair, IMPERIAL, METRIC } from '../support/fixtures';
import { test } from './previewTest';
import { printPdf } from './printPdf';

const DISCLAIMER = 'A planning aid, not an approval.';
const LONGEST_NAME = '楼'.repeat(60);
/** WebKit prints a CSS pixel as about 0.8 pt, and Chromium as 0.75 pt. */
const WEBKIT_SCALE = 0.8 / 0.75;

const EVERY_SITE_CONDITION = {
  topMount: 'flush',
  lowerFlooringMm: 17.5,
  upperFlooringMm: 39.7,
  upperFloorThicknessMm: 303.2,
  openingLengthMm: 2817.8,
  availableRunMm: 2995.6,
  maxStringerSpacingMm: 228.6,
};
const MOST_CHECKS_FAILING = {
  totalRiseMm: 5990,
  targetRiserMm: 252,
  goingMm: 249.2,
  nosingMm: 74.6,
  widthMm: 608,
  headroomMm: 1500,
};

const DOCUMENTS = {
  'an ordinary stair on Letter': { pageCount: 2, stair: {} },
  'an ordinary stair on A4': {
    pageCount: 2,
    stair: { codeId: 'UKPartK', totalRiseMm: 2630 },
    format: METRIC,
  },
  'a single riser': { pageCount: 2, stair: { totalRiseMm: 170 }, page2Text: 'No stringer needed' },
  '60 risers': { pageCount: 3, stair: { totalRiseMm: 6000, targetRiserMm: 100 } },
  'every site condition': { pageCount: 2, stair: EVERY_SITE_CONDITION },
  ...Object.fromEntries(
    ['IRC2021', 'IBC2021', 'NBC2020', 'UKPartK', 'NCC'].flatMap((codeId) =>
      [IMPERIAL, METRIC].map((format) => [
        `the fullest page 1 under ${codeId} in ${format.units}`,
        {
          pageCount: 3,
          name: LONGEST_NAME,
          format,
          stair: {
            codeId,
            ...MOST_CHECKS_FAILING,
            ...EVERY_SITE_CONDITION,
            goingMm: codeId === 'IRC2021' ? 249.2 : 398,
          },
        },
      ]),
    ),
  ),
};

function createHtml({ name = 'Basement stair', stair = {}, format = IMPERIAL }) {
  return createPdfDocument(name, createTestStair(stair), format, new Date(2027, 0, 10)).html;
}

for (const [title, definition] of Object.entries(DOCUMENTS)) {
  test(`${title} fills ${definition.pageCount} pages, each with its footer`, async ({
    page,
  }, testInfo) => {
    for (const scale of [1, WEBKIT_SCALE]) {
      const path = testInfo.outputPath(`scale-${scale.toFixed(2)}.pdf`);
      const { pageTexts } = await printPdf(page, createHtml(definition), { scale, path });
      expect(pageTexts).toEqual(
        Array(definition.pageCount).fill(expect.stringContaining(DISCLAIMER)),
      );
      expect(pageTexts[1]).toContain(definition.page2Text ?? 'Hook your tape');
    }
  });
}

test('IRC prints on Letter and Part K on A4', async ({ page }) => {
  expect((await printPdf(page, createHtml({}))).widthPt).toBe(612);
  expect((await printPdf(page, createHtml({ stair: { codeId: 'UKPartK' } }))).widthPt).toBe(595);
});

test('page 1 gives the date, the edition, and each check with its limit and clause', async ({
  page,
}) => {
  const [firstPage] = (await printPdf(page, createHtml({}))).pageTexts;
  expect(firstPage).toContain('International Residential Code 2021 January 10, 2027');
  expect(firstPage).toContain('Riser 7 1/2" max 7 3/4" R311.7.5.1 Pass');
});

test('a failing stair says so before any figure', async ({ page }) => {
  const [firstPage] = (await printPdf(page, createHtml({ stair: { codeId: 'IBC2021' } })))
    .pageTexts;
  expect(firstPage).toMatch(/^[^"]+Fails IBC 2021/);
});

test('markup in a project name stays text', async ({ page }) => {
  const name = '<b>&"/../楼梯';
  const { pageTexts } = await printPdf(page, createHtml({ name }));
  expect(pageTexts[0].replaceAll(' ', '')).toContain(name);
});
