import * as fc from 'fast-check';
import { getFailingRules } from '@/domain/codes/checks';
import { findCheckFix, findRunFix } from '@/domain/fixes/fixes';
import { decodeProject } from '@/domain/formats/storedFormats';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { applyCodeChange } from '@/domain/project/projectEdits';
import { describeCheck } from '@/domain/report/describeCheck';
import { formatArbitrary, projectArbitrary } from '../support/arbitraries';
import {
  convertInches,
  createTestProject,
  createTestStair,
  getCheck,
  IMPERIAL,
  METRIC,
} from '../support/fixtures';

function findRuleFix(project, rule, format = IMPERIAL) {
  const stair = calculateProjectStair(project);
  return findCheckFix(project, stair, getCheck(stair, rule), format);
}

function describeRule(overrides, rule, format = IMPERIAL) {
  const stair = createTestStair(overrides);
  return describeCheck(stair, getCheck(stair, rule), format);
}

describe('fixes', () => {
  test.each([
    ['riser', 'Recalculate: 15 risers at 7"'],
    ['going', 'Set going to 11"'],
  ])('the %s fix after a switch to IBC is labelled %s', (rule, label) => {
    expect(findRuleFix(applyCodeChange(createTestProject(), 'IBC2021'), rule).fix.label).toBe(
      label,
    );
  });

  test('the pitch fix is the nearest going within 42 degrees', () => {
    const project = createTestProject({ codeId: 'UKPartK', totalRiseMm: 2600, goingMm: 220 });
    expect(findRuleFix(project, 'pitch', METRIC).fix.label).toBe('Set going to 223 mm');
  });

  test('the nosing fix is the nearest limit on the display grid', () => {
    const project = createTestProject({ codeId: 'NBC2020', nosingMm: 25.4 });
    expect(findRuleFix(project, 'nosing').fix.label).toBe('Set nosing to 15/16"');
  });

  test('the width fix is the minimum on the display grid', () => {
    expect(findRuleFix(createTestProject({ widthMm: 800 }), 'width').fix.label).toBe(
      'Set stair width to 36"',
    );
  });

  test('a rise with no legal riser count says so', () => {
    const offer = findRuleFix(createTestProject({ codeId: 'UKPartK', totalRiseMm: 260 }), 'riser');
    expect(offer).toEqual({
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

  test('a headroom failure at the opening states the opening that passes', () => {
    const project = createTestProject({ upperFloorThicknessMm: 254, openingLengthMm: 2800 });
    expect(findRuleFix(project, 'headroom').note).toContain('at least 121 3/4"');
  });

  test('an offered fix makes its row pass and leaves a valid record', () => {
    fc.assert(
      fc.property(projectArbitrary, formatArbitrary, (project, format) => {
        for (const rule of getFailingRules(calculateProjectStair(project).checks)) {
          const { fix } = findRuleFix(project, rule, format);
          if (!fix) continue;
          const fixed = decodeProject(fix.edit(project)).value;
          expect(getCheck(calculateProjectStair(fixed), rule).status).toBe('pass');
        }
      }),
    );
  });
});

describe('the going that fits the available run', () => {
  test('is the largest on the display grid', () => {
    const stair = createTestStair({
      goingMm: convertInches(11),
      availableRunMm: convertInches(136),
    });
    expect(findRunFix(stair, IMPERIAL).fix.label).toBe('Set going to 10 5/16"');
  });

  test('is not offered if it would fail the code', () => {
    const offer = findRunFix(createTestStair({ availableRunMm: convertInches(100) }), IMPERIAL);
    expect(offer).toEqual({ fix: null, note: expect.stringContaining('No going fits') });
  });

  test('always fits, and fails no row that passed', () => {
    fc.assert(
      fc.property(projectArbitrary, formatArbitrary, (project, format) => {
        const stair = calculateProjectStair(project);
        const fix = findRunFix(stair, format)?.fix;
        if (!fix) return;
        const fixed = calculateProjectStair(fix.edit(project));
        expect(fixed.spareRunMm).toBeGreaterThan(-1e-6);
        expect(getFailingRules(stair.checks)).toEqual(
          expect.arrayContaining(getFailingRules(fixed.checks)),
        );
      }),
      { numRuns: 5000 },
    );
  });
});

describe('the text of a check', () => {
  test('shows a maximum rounded down', () => {
    expect(describeRule({}, 'riser', METRIC).limit).toBe('max 196 mm');
  });

  test('uses decimals when a failing value rounds to its limit', () => {
    const row = describeRule({ totalRiseMm: convertInches(77.7), targetRiserMm: 200 }, 'riser');
    expect(row).toMatchObject({ value: '7.77"', limit: 'max 7.75"', status: 'fail' });
  });

  test('uses decimals when a passing value rounds past its limit', () => {
    const row = describeRule({ totalRiseMm: 1968.5, targetRiserMm: 196.85 }, 'riser', METRIC);
    expect(row).toMatchObject({ value: '196.85 mm', limit: 'max 196.85 mm', status: 'pass' });
  });

  test('uses more decimals when a failing pitch rounds to its limit', () => {
    const row = describeRule({ codeId: 'UKPartK', totalRiseMm: 2600, goingMm: 222 }, 'pitch');
    expect(row).toMatchObject({ value: '42.02°', limit: 'max 42°', status: 'fail' });
  });
});
