import * as fc from 'fast-check';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { applyCodeChange, setFieldValue } from '@/domain/project/projectEdits';
import { applyTreadPreset, TREAD_PRESETS } from '@/domain/project/treadPresets';
import { describeCodeSwitch } from '@/domain/report/describeRiserCount';
import { codeIdArbitrary, projectArbitrary } from '../support/arbitraries';
import { createTestProject, IMPERIAL } from '../support/fixtures';

test('a code switch keeps a typed going and refreshes a default nosing', () => {
  expect(applyCodeChange(createTestProject(), 'NBC2020')).toMatchObject({
    goingMm: 254,
    nosingMm: 19,
  });
});

test('a reset going follows the code again', () => {
  const project = setFieldValue(createTestProject(), 'goingMm', null);
  expect(applyCodeChange(project, 'IBC2021').goingMm).toBe(285.75);
});

test('switching through any codes and back restores the stair', () => {
  fc.assert(
    fc.property(projectArbitrary, fc.array(codeIdArbitrary), (project, codeIds) => {
      const restored = [...codeIds, project.codeId].reduce(
        (current, codeId) => applyCodeChange(current, codeId),
        project,
      );
      expect(calculateProjectStair(restored)).toEqual(calculateProjectStair(project));
    }),
  );
});

test('a code switch is described by what it changed', () => {
  const before = createTestProject({ codeId: 'UKPartK', totalRiseMm: 2400, goingMm: 260 });
  expect(describeCodeSwitch(before, applyCodeChange(before, 'NBC2020'), IMPERIAL)).toBe(
    'NBC defaults: 13 risers, nosing 3/4"',
  );
});

test('the 5/4×6 preset fills its sizes and closes the stringers to 12 in', () => {
  expect(applyTreadPreset(createTestProject(), TREAD_PRESETS[0])).toMatchObject({
    treadThicknessMm: 25.4,
    treadBoardWidthMm: 139.7,
    treadBoardGapMm: 6.35,
    maxStringerSpacingMm: 304.8,
  });
});
