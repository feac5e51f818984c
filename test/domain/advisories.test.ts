import { HELP_TEXTS } from '@/domain/help/help';
import {
  listLumberAdvisories,
  listReminderAdvisories,
  listWarnings,
} from '@/domain/report/advisories';
import {
  abbreviateSiteConditions,
  getHeaderContactAdvisory,
  getOverhangAdvisory,
} from '@/domain/report/siteReport';
import { getVerdict } from '@/domain/report/verdict';
import {
  convertInches,
  createTestStair,
  IMPERIAL,
  METRIC,
  TIGHT_BASEMENT,
} from '../support/fixtures';

const listTitles = (advisories) => advisories.map((advisory) => advisory.title);

test.each([
  [{}, 'Passes IRC 2021'],
  [{ riserMaxMm: 209.55 }, 'Passes IRC 2021 with local limits'],
  [{ availableRunMm: convertInches(125) }, `Doesn't fit: 6 3/4" too long`],
  [{ availableRunMm: convertInches(125), widthMm: 800 }, 'Fails IRC 2021'],
  [{ ...TIGHT_BASEMENT, upperFloorThicknessMm: undefined }, 'Fails IRC 2021'],
])('the verdict for %j is "%s"', (overrides, title) => {
  expect(getVerdict(createTestStair(overrides), IMPERIAL).title).toBe(title);
});

test.each([
  [
    'a throat under 5 in',
    { totalRiseMm: 787.4, targetRiserMm: 196.85, goingMm: 279.4 },
    ['Thin throat'],
  ],
  ['a stringer without a notch', { totalRiseMm: 381, goingMm: 304.8 }, []],
  ['too few risers', { codeId: 'NCC', totalRiseMm: 180 }, []],
  ['19 risers where 18 pass', { codeId: 'NCC', totalRiseMm: 3400, riserCount: 19 }, []],
  ['19 risers where 18 fail', { codeId: 'NCC', totalRiseMm: 3500 }, ['This stair needs a landing']],
])('the warnings for %s are as expected', (_, overrides, titles) => {
  expect(listTitles(listWarnings(createTestStair(overrides), IMPERIAL))).toEqual(titles);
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

test.each([
  [72, []],
  [72.5, ['Add a mid-span support']],
])('a run of %d in advises %j', (runInches, titles) => {
  const stair = createTestStair({
    totalRiseMm: convertInches(52.5),
    goingMm: convertInches(runInches / 6),
  });
  expect(listTitles(listLumberAdvisories(stair, IMPERIAL))).toEqual(titles);
});

test('a metric list gives the narrowest board that works', () => {
  const stair = createTestStair({ codeId: 'NCC', totalRiseMm: 1430, goingMm: 250 });
  expect(listLumberAdvisories(stair, METRIC)[0].text).toContain('236 mm wide');
});

test('without an existing overhang, the one to build is stated from the header face', () => {
  expect(getOverhangAdvisory(createTestStair(), IMPERIAL).text).toContain(
    '1 3/4" past the header face',
  );
});

test.each([
  [285.75, 'Only 2 3/4" of the 6 9/16" plumb cut meets the header.'],
  [184.15, 'None of the 6 9/16" plumb cut meets the header.'],
  [400, undefined],
])('under a floor %d mm thick, the header contact is "%s"', (upperFloorThicknessMm, text) => {
  expect(getHeaderContactAdvisory(createTestStair({ upperFloorThicknessMm }), IMPERIAL)?.text).toBe(
    text,
  );
});

test('the one-line summary counts the conditions that do not fit', () => {
  const stair = createTestStair({ topMount: 'flush', lowerFlooringMm: 19, availableRunMm: 4000 });
  expect(abbreviateSiteConditions(stair, IMPERIAL)).toBe('Flush top · 2 more');
});

test.each(Object.entries(HELP_TEXTS))(
  'the help for %s has at most three sentences',
  (_, { text }) => {
    expect(text.split(/(?<=\.) /).length).toBeLessThanOrEqual(3);
  },
);

test.each(['totalRise', 'treadThickness', 'lowerFlooring', 'upperFlooring'])(
  'the help for %s leaves carpet out',
  (helpKey) => {
    expect(HELP_TEXTS[helpKey].text).toMatch(/never (count )?carpet|Carpet does not count/);
  },
);
