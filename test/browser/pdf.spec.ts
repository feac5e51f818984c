import { expect } from '@playwright/test';
import { CODE_IDS } from '@/domain/codes/buildingCodes';
import { createPdfDocument } from '@/domain/pdf/createPdfDocument';
import { createTestStair, DECK_STAIR, IMPERIAL, METRIC, TIGHT_BASEMENT } from '../support/fixtures';
import { test } from './previewTest';
import { printPdf } from './printPdf';

const DISCLAIMER = 'A planning aid, not an approval.';
/** WebKit prints a CSS pixel as about 0.8 pt, and Chromium as 0.75 pt. */
const WEBKIT_SCALE = 0.8 / 0.75;

const EVERY_SITE_CONDITION = {
  upperOverhangMm: 73,
  lowerFlooringMm: 17.5,
  upperFlooringMm: 39.7,
  upperFloorThicknessMm: 303.2,
  openingLengthMm: 2817.8,
  availableRunMm: 2995.6,
  maxStringerSpacingMm: 228.6,
  treadBoardWidthMm: 93.7,
  treadBoardGapMm: 4.8,
};
const MOST_CHECKS_FAILING = {
  totalRiseMm: 5990,
  targetRiserMm: 252,
  goingMm: 398,
  nosingMm: 74.6,
  widthMm: 608,
  headroomMm: 1500,
  headroomMinMm: 1900,
};

function createLongestJob(character) {
  const [name, siteAddress, preparedBy, notes] = [60, 120, 80, 491].map((length) =>
    character.repeat(length),
  );
  return { name, siteAddress, preparedBy, notes: notes + '\n-'.repeat(4) };
}

const ORDINARY_JOB = {
  name: 'Basement stair',
  siteAddress: '14 Alder Lane, Salem',
  preparedBy: 'Alder Carpentry',
  notes: 'Side gate.',
};

const TWO_PAGE_DOCUMENTS = {
  'an ordinary stair on Letter': {},
  'an ordinary stair on A4': { stair: { codeId: 'UKPartK', totalRiseMm: 2630 }, format: METRIC },
  'a deck with closed risers': { stair: DECK_STAIR },
  'a deck with filler strips': { stair: { ...DECK_STAIR, riserStyle: 'fillerStrips' } },
  'a tight basement': {
    stair: {
      ...TIGHT_BASEMENT,
      riserMaxMm: 209.55,
      goingMinMm: 228.6,
      riserCount: 13,
      goingMm: 230.1875,
    },
  },
  'a single riser': { stair: { totalRiseMm: 170 } },
};

const LONG_DOCUMENTS = {
  '60 risers': { stair: { totalRiseMm: 6000, targetRiserMm: 100 } },
  'the longest text in wide Latin letters': { job: createLongestJob('W'), stair: DECK_STAIR },
  ...Object.fromEntries(
    CODE_IDS.flatMap((codeId) =>
      [IMPERIAL, METRIC].map((format) => [
        `the fullest stair under ${codeId} in ${format.units}`,
        {
          job: createLongestJob('楼'),
          format,
          stair: {
            codeId,
            ...MOST_CHECKS_FAILING,
            ...EVERY_SITE_CONDITION,
            riserStyle: format === METRIC ? 'open' : 'closed',
          },
        },
      ]),
    ),
  ),
};

function createHtml({ job = ORDINARY_JOB, stair = {}, format = IMPERIAL }) {
  return createPdfDocument(job, createTestStair(stair), format, new Date(2027, 0, 10)).html;
}

/** Returns the page texts as Chromium prints them, and as WebKit would. */
async function printAtBothScales(page, definition, testInfo) {
  const results = [];
  for (const scale of [1, WEBKIT_SCALE]) {
    const path = testInfo.outputPath(`scale-${scale.toFixed(2)}.pdf`);
    results.push((await printPdf(page, createHtml(definition), { scale, path })).pageTexts);
  }
  return results;
}

async function readPages(page, definition) {
  return (await printPdf(page, createHtml(definition))).pageTexts;
}

for (const [title, definition] of Object.entries(TWO_PAGE_DOCUMENTS)) {
  test(`${title} prints on two pages`, async ({ page }, testInfo) => {
    const results = await printAtBothScales(page, definition, testInfo);
    expect(results.map((pageTexts) => pageTexts.length)).toEqual([2, 2]);
  });
}

for (const [title, definition] of Object.entries(LONG_DOCUMENTS)) {
  test(`${title} keeps the square on page 2, and a footer on each page`, async ({
    page,
  }, testInfo) => {
    for (const pageTexts of await printAtBothScales(page, definition, testInfo)) {
      expect(pageTexts.filter((text) => !text.includes(DISCLAIMER))).toEqual([]);
      expect(pageTexts[1]).toMatch(/Hook your tape.*Hang the top seat/);
    }
  });
}

test('IRC prints on Letter and Part K on A4', async ({ page }) => {
  expect((await printPdf(page, createHtml({}))).widthPt).toBe(612);
  expect((await printPdf(page, createHtml({ stair: { codeId: 'UKPartK' } }))).widthPt).toBe(595);
});

test('page 1 gives each check with its limit and clause', async ({ page }) => {
  expect((await readPages(page, {}))[0]).toContain('Riser 7 1/2" max 7 3/4" R311.7.5.1 Pass');
});

for (const [codeId, date] of [
  ['IRC2021', 'January 10, 2027'],
  ['UKPartK', '10 January 2027'],
]) {
  test(`under ${codeId} the date is ${date}`, async ({ page }) => {
    expect((await readPages(page, { stair: { codeId } }))[0]).toContain(date);
  });
}

test('a metric board length keeps its small m', async ({ page }) => {
  expect((await readPages(page, { format: METRIC }))[1]).toContain('Board: 4.8 m');
});

test('a note is set apart from its label', async ({ page }) => {
  expect((await readPages(page, {}))[0]).toContain('First riser cut (for 1" treads) 6 1/2"');
});

test('both pages give the misfit and the thin throat before any figure', async ({ page }) => {
  const pageTexts = await readPages(page, { stair: { goingMm: 304.8, availableRunMm: 3600 } });
  expect(pageTexts.slice(0, 2)).toEqual(
    Array(2).fill(
      expect.stringMatching(
        /^[^"]+Doesn't fit: 16 1\/16" too long.*Thin throat.*(RISER|TONGUE|R I S|T O N)/,
      ),
    ),
  );
});

test('page 2 states the site conditions', async ({ page }) => {
  expect((await readPages(page, { stair: { lowerFlooringMm: 19.05 } }))[1]).toContain(
    'Bottom flooring 3/4"',
  );
});

test("markup in the user's text stays text", async ({ page }) => {
  const text = '<b>&"/../楼梯';
  const pageTexts = await readPages(page, {
    job: { name: text, siteAddress: text, preparedBy: text, notes: text },
  });
  // The name is on both pages.
  expect(pageTexts.join('').replaceAll(' ', '').split(text)).toHaveLength(6);
});
