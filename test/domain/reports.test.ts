import { HELP_TEXTS } from '@/domain/help/help';
import { createPdfFileName } from '@/domain/pdf/createPdfFileName';
import {
  listLumberAdvisories,
  listReminderAdvisories,
  listWarnings,
} from '@/domain/report/advisories';
import { listSiteRows } from '@/domain/report/cutRows';
import { listLumberRows, selectStockBoard } from '@/domain/report/lumberList';
import { getRoundingAdvisory, listMarkingSteps } from '@/domain/report/markingGuide';
import { abbreviateSiteConditions } from '@/domain/report/siteReport';
import { convertInches, createTestStair, IMPERIAL, METRIC } from '../support/fixtures';

const listTitles = (advisories) => advisories.map((advisory) => advisory.title);
const countSentences = (text) => text.split(/(?<=\.) /).length;

describe('the lumber list', () => {
  test('gives every piece with its size', () => {
    expect(
      listLumberRows(createTestStair(), IMPERIAL).map(
        ({ count, label, detail }) => `${count} ${label}: ${detail}`,
      ),
    ).toEqual([
      '4 Stringers: 16 ft 2×12, 11 1/2" on centre',
      '13 Treads: 36" × 11" × 1"',
      '14 Riser boards: 36" × 7 1/2", the first one 6 1/2"',
      '1 Landing nosing: 36" long, projecting 1"',
    ]);
  });

  test('has no landing nosing with a flush top', () => {
    const rows = listLumberRows(createTestStair({ topMount: 'flush' }), IMPERIAL);
    expect(rows.map((row) => row.helpKey)).toEqual(['stringers', 'treads', 'riserBoards']);
  });

  test('chooses 5.4 m when 16 ft is long enough but 4.8 m is not', () => {
    const stair = createTestStair({ goingMm: 284 });
    expect([stair.stockLengthFt, selectStockBoard(stair, METRIC).name]).toEqual([16, '5.4 m']);
  });

  test.each([
    [72, []],
    [72.5, ['Add a mid-span support']],
  ])('for a run of %d in advises %j', (runInches, titles) => {
    const stair = createTestStair({
      totalRiseMm: convertInches(52.5),
      goingMm: convertInches(runInches / 6),
    });
    expect(listTitles(listLumberAdvisories(stair, IMPERIAL))).toEqual(titles);
  });
});

describe('advisories', () => {
  test('warn of a throat under 5 in', () => {
    const stair = createTestStair({ totalRiseMm: 787.4, targetRiserMm: 196.85, goingMm: 279.4 });
    expect(listTitles(listWarnings(stair, IMPERIAL))).toEqual(['Thin throat']);
  });

  test('ask for no landing when a flight has too few risers', () => {
    expect(listWarnings(createTestStair({ codeId: 'NCC', totalRiseMm: 180 }), METRIC)).toEqual([]);
  });

  test.each([
    [900, false],
    [1000, true],
  ])('at a rise of %d mm, citing the NCC guard clause is %s', (totalRiseMm, isCited) => {
    const advisories = listReminderAdvisories(
      createTestStair({ codeId: 'NCC', totalRiseMm }),
      METRIC,
    );
    expect(advisories.find(({ kind }) => kind === 'guard').text.includes('11.3.3')).toBe(isCited);
  });

  test('do not warn of drift for an exact riser', () => {
    expect(getRoundingAdvisory(createTestStair(), IMPERIAL)).toBeNull();
  });

  test('say that the marks set the spacing for an inexact riser', () => {
    const stair = createTestStair({ totalRiseMm: 2660 });
    expect(getRoundingAdvisory(stair, IMPERIAL).title).toContain('marks');
  });
});

describe('site conditions', () => {
  test.each([
    ['belowFloor', 'from 8 1/2" to 15 1/16"'],
    ['flush', 'from 1" to 7 9/16"'],
  ])('with the mount %s, backing is needed %s', (topMount, span) => {
    expect(listMarkingSteps(createTestStair({ topMount }), IMPERIAL).at(-1).text).toContain(span);
  });

  test('the minimum opening is rounded up', () => {
    const rows = listSiteRows(createTestStair({ upperFloorThicknessMm: 250 }), METRIC);
    // The exact length is 3087.07 mm.
    expect(rows).toContainEqual(expect.objectContaining({ value: '3088 mm' }));
  });

  test('a top seat higher than the subfloor is said to be above it', () => {
    const rows = listSiteRows(
      createTestStair({ topMount: 'flush', upperFlooringMm: 38.1 }),
      IMPERIAL,
    );
    expect(rows).toContainEqual(
      expect.objectContaining({ value: '1/2"', detail: 'above subfloor' }),
    );
  });

  test('the one-line summary counts the conditions that do not fit', () => {
    const { input } = createTestStair({
      topMount: 'flush',
      lowerFlooringMm: 19,
      availableRunMm: 4000,
    });
    expect(abbreviateSiteConditions(input, IMPERIAL)).toBe('Flush top · 2 more');
  });
});

test.each(Object.entries(HELP_TEXTS))(
  'the help for %s has at most three sentences',
  (_, { text }) => {
    expect(countSentences(text)).toBeLessThanOrEqual(3);
  },
);

test.each([
  ['Back deck', 'Back deck.pdf'],
  ['<b>&"/../楼梯', 'b 楼梯.pdf'],
  ['.hidden', 'hidden.pdf'],
  ['Lot 4.2: 50% done?', 'Lot 4.2 50 done.pdf'],
  ['../..', 'Stair.pdf'],
  ['CON', 'Stair CON.pdf'],
])('the PDF of %j is named %s', (projectName, fileName) => {
  expect(createPdfFileName(projectName)).toBe(fileName);
});
