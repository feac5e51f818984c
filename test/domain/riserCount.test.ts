import * as fc from 'fast-check';
import { getFailingRules } from '@/domain/codes/checks';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import {
  applyCodeChange,
  applyOption,
  chooseRiserCount,
  restoreAutomaticRisers,
  setFieldValue,
} from '@/domain/project/projectEdits';
import { calculateStair } from '@/domain/stair/calculateStair';
import { listStairOptions } from '@/domain/stair/listStairOptions';
import { createSampleProject } from '../../dev/sampleProjects';
import { codeIdArbitrary } from '../support/arbitraries';
import { createTestProject, createTestStair, getCheck, METRIC } from '../support/fixtures';

const countProjectRisers = (project) => calculateProjectStair(project).riserCount;
const createDefaultProject = (codeId, totalRiseMm) =>
  createSampleProject({ name: 'Stair', codeId, totalRiseMm });

test.each([
  [50, 15],
  [-50, 15],
  [-50.1, 14],
])('a rise %d mm from that of a chosen 15 gives %d risers', (differenceMm, expectedCount) => {
  const chosen = chooseRiserCount(createTestProject(), 15);
  expect(countProjectRisers(setFieldValue(chosen, 'totalRiseMm', 2667 + differenceMm))).toBe(
    expectedCount,
  );
});

test('a choice is deleted by a rise too far from it', () => {
  expect(
    setFieldValue(chooseRiserCount(createTestProject(), 15), 'totalRiseMm', 2794).chosenRisers,
  ).toBeNull();
});

test('a typed target clears the choice', () => {
  expect(
    setFieldValue(chooseRiserCount(createTestProject(), 15), 'targetRiserMm', 170).chosenRisers,
  ).toBeNull();
});

test('a choice clears the typed target', () => {
  expect(chooseRiserCount(createTestProject({ targetRiserMm: 170 }), 15).targetRiserMm).toBeNull();
});

test.each([
  ['typing the rise', (project) => setFieldValue(project, 'totalRiseMm', 2667)],
  ['returning to automatic', restoreAutomaticRisers],
  [
    'clearing a target',
    (project) => setFieldValue(setFieldValue(project, 'targetRiserMm', 190), 'targetRiserMm', null),
  ],
])('%s divides the rise under the active code', (_, edit) => {
  expect(countProjectRisers(edit(applyCodeChange(createTestProject(), 'IBC2021')))).toBe(16);
});

test('the automatic count avoids a landing that fewer risers do not need', () => {
  expect(countProjectRisers(createDefaultProject('NCC', 3400))).toBe(18);
});

test('an unedited going is raised to meet the 2R+T minimum', () => {
  expect(createDefaultProject('NCC', 400).goingMm).toBe(285);
});

test('an option at the default going leaves the going unedited', () => {
  const option = { riserCount: 15, goingMm: 260.35, isValid: true };
  expect(applyOption(createDefaultProject('IRC2021', 2667), option).editedFields).toEqual([]);
});

test('an option at another going marks the going as edited', () => {
  const option = { riserCount: 14, goingMm: 254, isValid: true };
  expect(applyOption(createDefaultProject('IRC2021', 2667), option).editedFields).toEqual([
    'goingMm',
  ]);
});

test('without site conditions or local limits, a default stair passes whenever any stair can', () => {
  const isPassing = (stair) => getFailingRules(stair.checks).length === 0;
  const riseArbitrary = fc.oneof(
    fc.integer({ min: 150, max: 900 }),
    fc.integer({ min: 150, max: 6000 }),
  );
  fc.assert(
    fc.property(codeIdArbitrary, riseArbitrary, (codeId, totalRiseMm) => {
      const stair = calculateProjectStair(createDefaultProject(codeId, totalRiseMm));
      const canAnyPass = listStairOptions(stair.input, METRIC).some(({ riserCount, goingMm }) =>
        isPassing(calculateStair({ ...stair.input, riserCount, goingMm })),
      );
      expect(isPassing(stair)).toBe(canAnyPass);
    }),
  );
});

describe('local limits', () => {
  test('that are laxer leave the default stair as it is', () => {
    const stair = createTestStair({ goingMm: undefined, riserMaxMm: 209.55, goingMinMm: 228.6 });
    expect([stair.riserCount, stair.input.goingMm]).toEqual([14, 260.35]);
  });

  test('that are stricter change the default stair', () => {
    const stair = createTestStair({ goingMm: undefined, riserMaxMm: 177.8, goingMinMm: 279.4 });
    expect([stair.riserCount, stair.input.goingMm]).toEqual([16, 285.75]);
  });

  test('keep the default going within the maximum of the code', () => {
    expect(
      createTestProject({ codeId: 'UKPartK', goingMm: undefined, goingMinMm: 298 }).goingMm,
    ).toBe(300);
  });

  test('apply only under their own code', () => {
    const stair = calculateProjectStair(
      applyCodeChange(createTestProject({ goingMinMm: 228.6 }), 'NBC2020'),
    );
    expect(getCheck(stair, 'going').min).toBe(255);
  });
});
