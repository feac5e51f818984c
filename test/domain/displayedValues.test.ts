import { startSession } from '@/domain/input/editSession';
import { getFieldText } from '@/domain/input/sessionQueries';
import { createSquareDrawing } from '@/domain/marking/createSquareDrawing';
import { createPdfDocument } from '@/domain/pdf/createPdfDocument';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { setTextValue } from '@/domain/project/textFields';
import { listWarnings } from '@/domain/report/advisories';
import { getCutRow, LANDING_KEYS, listCutRows } from '@/domain/report/cutRows';
import { describeCheck, formatHeadroom } from '@/domain/report/describeCheck';
import { listCutPartRows } from '@/domain/report/lumberList';
import {
  convertInches,
  createTestProject,
  createTestStair,
  DECK_STAIR,
  getCheck,
  IMPERIAL,
  METRIC,
  TIGHT_BASEMENT,
} from '../support/fixtures';

const EIGHTHS = { ...IMPERIAL, fractionDenominator: 8 };

function describeRule(overrides, rule, format = IMPERIAL) {
  const stair = createTestStair(overrides);
  return describeCheck(stair, getCheck(stair, rule), format);
}

describe('the text of a check', () => {
  test('shows a maximum rounded down', () => {
    expect(describeRule({}, 'riser', METRIC).limit).toBe('max 196 mm');
  });

  test('uses decimals when a failing value rounds to its limit', () => {
    const row = describeRule({ totalRiseMm: convertInches(77.7), targetRiserMm: 200 }, 'riser');
    expect(row).toMatchObject({ value: '7.77"', limit: 'max 7.75"', status: 'fail' });
  });

  test('uses more decimals when a failing pitch rounds to its limit', () => {
    const row = describeRule({ codeId: 'UKPartK', totalRiseMm: 2600, goingMm: 222 }, 'pitch');
    expect(row).toMatchObject({ value: '42.02°', limit: 'max 42°', status: 'fail' });
  });

  test('gives a riser gap its exclusive limit', () => {
    expect(describeRule({ ...DECK_STAIR, riserStyle: 'open' }, 'riserGap')).toMatchObject({
      value: '6 3/8"',
      limit: 'under 4"',
    });
  });

  test('names the source of a local limit in place of the clause', () => {
    const project = setTextValue(createTestProject({ riserMaxMm: 209.55 }), 'sourceName', 'Ohio');
    const stair = calculateProjectStair(project);
    expect(describeCheck(stair, getCheck(stair, 'riser'), IMPERIAL)).toMatchObject({
      limit: 'max 8 1/4"',
      clause: 'Ohio',
    });
  });

  test('calls a headroom without a floor thickness an upper bound', () => {
    const stair = createTestStair({ ...TIGHT_BASEMENT, upperFloorThicknessMm: undefined });
    expect(formatHeadroom(stair, IMPERIAL)).toBe('at most 75"');
  });
});

describe('a passing riser of 196.5 mm under the IRC', () => {
  const stair = createTestStair({ totalRiseMm: 393, riserCount: 2 });

  test('is 196 mm on the tongue', () => {
    expect(getCutRow(stair, 'tongue', METRIC).value).toBe('196 mm');
  });

  test('is 197 nowhere in the PDF', () => {
    const job = { name: 'Step', siteAddress: '', notes: '', preparedBy: '' };
    expect(
      createPdfDocument(job, stair, METRIC, new Date()).html.replace(/<[^>]+>/g, ''),
    ).not.toMatch(/\b197\b/);
  });
});

test('a passing going does not display under its minimum', () => {
  expect(
    getCutRow(createTestStair({ codeId: 'NBC2020', goingMm: 255 }), 'going', EIGHTHS).value,
  ).toBe('10 1/8"');
});

test('the throat is the same in the warning and on the square', () => {
  const stair = createTestStair({ totalRiseMm: convertInches(58.75), goingMm: convertInches(12) });
  const { labels } = createSquareDrawing(stair, IMPERIAL, { width: 356, height: 192 });
  expect([listWarnings(stair, IMPERIAL)[0].text, labels.at(-1).text]).toEqual([
    expect.stringContaining('leave 4 15/16"'),
    'Throat 4 15/16"',
  ]);
});

test('a 1 1/16 in tread keeps its sixteenth at a precision of eighths', () => {
  const stair = createTestStair({ treadThicknessMm: convertInches(17 / 16) });
  expect(listCutPartRows(stair, EIGHTHS)[1].detail).toContain('× 1 1/16"');
});

describe('a failing headroom of 79.99 in', () => {
  const overrides = { headroomMm: convertInches(79.99) };

  test('is rounded down in its check', () => {
    expect(describeRule(overrides, 'headroom', EIGHTHS).value).toBe('79 7/8"');
  });

  test('is rounded down in its field', () => {
    expect(getFieldText(startSession(createTestProject(overrides)), 'headroomMm', EIGHTHS)).toBe(
      '79 7/8"',
    );
  });
});

test('the minimum opening is rounded up', () => {
  // The exact length is 3087.07 mm.
  expect(
    getCutRow(createTestStair({ upperFloorThicknessMm: 250 }), 'minOpening', METRIC).value,
  ).toBe('3088 mm');
});

test('a top seat higher than the subfloor is said to be above it', () => {
  const stair = createTestStair({ topMount: 'flush', upperFlooringMm: 38.1 });
  expect(getCutRow(stair, 'subfloorTopDrop', IMPERIAL)).toMatchObject({
    value: '1/2"',
    detail: 'above subfloor',
  });
});

test('a deck stair lands where its pad must go', () => {
  const rows = listCutRows(
    createTestStair({ ...DECK_STAIR, upperOverhangMm: undefined }),
    LANDING_KEYS,
    IMPERIAL,
  );
  expect(rows.map((row) => row.value)).toEqual(['61 5/16"', '73 1/2"', '109 1/2"']);
});

test('the far edge of the landing is rounded up, like its depth', () => {
  const stair = createTestStair({
    codeId: 'UKPartK',
    totalRiseMm: 2600,
    goingMm: 250,
    nosingMm: 25,
  });
  expect(getCutRow(stair, 'landingEnd', METRIC)).toMatchObject({
    value: '3959 mm',
    detail: '915 mm deep',
  });
});
