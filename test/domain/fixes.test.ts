import * as fc from 'fast-check';
import { getFailingRules } from '@/domain/codes/checks';
import { findCheckFix } from '@/domain/fixes/checkFixes';
import { findWholeBoardFix } from '@/domain/fixes/findWholeBoardFix';
import { findSiteFix } from '@/domain/fixes/siteFixes';
import { decodeProject } from '@/domain/formats/projectFormats';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { applyCodeChange } from '@/domain/project/projectEdits';
import { listOptionCards } from '@/domain/report/optionCards';
import { getRunShortfallMm } from '@/domain/stair/stairQueries';
import {
  formatArbitrary,
  projectArbitrary,
  realisticProjectArbitrary,
} from '../support/arbitraries';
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

function createContext(project, format = IMPERIAL) {
  return { project, stair: calculateProjectStair(project), format };
}

function findRuleFix(project, rule, format) {
  const context = createContext(project, format);
  return findCheckFix(context, getCheck(context.stair, rule));
}

test.each([
  ['riser', applyCodeChange(createTestProject(), 'IBC2021'), 'Recalculate: 15 risers at 7"'],
  ['going', applyCodeChange(createTestProject(), 'IBC2021'), 'Set going to 11"'],
  ['nosing', createTestProject({ codeId: 'NBC2020', nosingMm: 25.4 }), 'Set nosing to 15/16"'],
  ['width', createTestProject({ widthMm: 800 }), 'Set stair width to 36"'],
  ['riserGap', createTestProject({ riserStyle: 'open' }), 'Add filler strips'],
  ['going', createTestProject({ goingMm: 200, goingMinMm: 228.6 }), 'Set going to 9"'],
])('the %s fix has the expected label', (rule, project, label) => {
  expect(findRuleFix(project, rule).fix.label).toBe(label);
});

test('the pitch fix is the nearest going within 42 degrees', () => {
  const project = createTestProject({ codeId: 'UKPartK', totalRiseMm: 2600, goingMm: 220 });
  expect(findRuleFix(project, 'pitch', METRIC).fix.label).toBe('Set going to 223 mm');
});

test('a rise with no legal riser count says so', () => {
  expect(findRuleFix(createTestProject({ codeId: 'UKPartK', totalRiseMm: 260 }), 'riser')).toEqual({
    fix: null,
    note: expect.stringContaining('No number of equal risers'),
  });
});

test('a fix that makes another row fail says so', () => {
  const project = createTestProject({
    codeId: 'NCC',
    totalRiseMm: 3600,
    targetRiserMm: 200,
    goingMm: 250,
  });
  expect(findRuleFix(project, 'riser').note).toBe('This makes risers in flight fail.');
});

test('a fix that makes the stair too long says so', () => {
  const project = createTestProject({ goingMm: 228.6, availableRunMm: convertInches(125) });
  expect(findRuleFix(project, 'going').note).toBe(
    'The stair will be 6 3/4" too long for the available run.',
  );
});

test('an offered fix makes its row pass and leaves a valid record', () => {
  fc.assert(
    fc.property(projectArbitrary, formatArbitrary, (project, format) => {
      for (const rule of getFailingRules(calculateProjectStair(project).checks)) {
        const { fix } = findRuleFix({ ...project, headroomMm: null }, rule, format);
        if (!fix) continue;
        const fixed = decodeProject(fix.edit({ ...project, headroomMm: null })).value;
        expect(getCheck(calculateProjectStair(fixed), rule).status).not.toBe('fail');
      }
    }),
  );
});

describe('a site that the stair does not suit', () => {
  const findOffer = (overrides) => findSiteFix(createContext(createTestProject(overrides)));

  test('is offered fewer risers if no going fits with these', () => {
    const site = {
      totalRiseMm: convertInches(98.5),
      goingMm: undefined,
      availableRunMm: convertInches(122),
    };
    expect(findOffer(site).fix.label).toBe('Use 13 risers at 7 9/16", going 10"');
  });

  test('is offered the longest going that fits', () => {
    const site = { goingMm: convertInches(11), availableRunMm: convertInches(136) };
    expect(findOffer(site).fix.label).toBe('Use 14 risers at 7 1/2", going 10 5/16"');
  });

  test.each([
    [{ availableRunMm: 2540 }, 'It needs at least a run of 131 3/4".'],
    [
      { upperFloorThicknessMm: 254, openingLengthMm: 2800 },
      'It needs at least an opening of 121 3/4".',
    ],
    [TIGHT_BASEMENT, 'It needs at least a run of 131 3/4" and an opening of 127 13/16".'],
    [
      { openingLengthMm: 2540 },
      'an opening of 108 7/16". The floor thickness will add to that opening.',
    ],
    [
      { totalRiseMm: 2100, upperFloorThicknessMm: 254, openingLengthMm: 2800 },
      'no opening length gives enough',
    ],
  ])('with no valid option, %j is told what would be enough', (site, text) => {
    expect(findOffer(site)).toEqual({ fix: null, note: expect.stringContaining(text) });
  });

  test('is never offered a stair that fails the going or does not fit', () => {
    fc.assert(
      fc.property(realisticProjectArbitrary, formatArbitrary, (project, format) => {
        const { fix } = findSiteFix(createContext(project, format));
        fc.pre(fix !== null);
        const fixed = calculateProjectStair(fix.edit(project));
        const failures = getFailingRules(fixed.checks).filter(
          (rule) => !['nosing', 'topNosing', 'riserGap'].includes(rule),
        );
        expect([failures, getRunShortfallMm(fixed)]).toEqual([[], null]);
      }),
    );
  });
});

describe('a ripped tread board', () => {
  const findOffer = (overrides) => findWholeBoardFix(createContext(createTestProject(overrides)));

  test('is offered the nearest going with whole boards', () => {
    expect(findOffer({ treadBoardWidthMm: 285.75 }).fix.label).toBe(
      'Set going to 10 1/4" for whole boards',
    );
  });

  test('is offered a shorter going if that is nearer', () => {
    expect(findOffer({ ...DECK_STAIR, goingMm: 279.4 }).fix.label).toBe(
      'Set going to 10 1/2" for whole boards',
    );
  });

  test('is offered nothing if that going would not fit', () => {
    expect(findOffer({ treadBoardWidthMm: 285.75, availableRunMm: 3350 })).toBeNull();
  });
});

describe('the option cards', () => {
  const listSummaries = (overrides) =>
    listOptionCards(createTestStair(overrides), IMPERIAL).map(
      (card) => `${card.option.riserCount}: ${card.summary}`,
    );

  test('are the current count and its neighbours', () => {
    expect(listSummaries({})).toEqual(['13: Too tall', '14: Passes', '15: Passes']);
  });

  test('include a valid option that is further away', () => {
    expect(listSummaries({ riserCount: 18, availableRunMm: 3400 })).toEqual([
      '14: Passes, fits',
      '17: Too long',
      '18: Too long',
    ]);
  });

  test('say when a valid option makes another row fail', () => {
    const overrides = { riserStyle: 'open', treadThicknessMm: 70, riserCount: 16 };
    expect(listSummaries(overrides)).toEqual(['15: Riser gap fails', '16: Passes', '17: Passes']);
  });
});
