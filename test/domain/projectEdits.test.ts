import * as fc from 'fast-check';
import { decodeProject } from '@/domain/formats/storedFormats';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import {
  applyCodeChange,
  findTargetForRiserCount,
  setFieldValue,
} from '@/domain/project/projectEdits';
import { codeIdArbitrary, projectArbitrary } from '../support/arbitraries';
import { createTestProject, getCheck } from '../support/fixtures';

test.each([
  ['IBC2021', 14, 'fail'],
  ['UKPartK', 13, 'pass'],
])('105 in entered under IRC gives, under %s, %d risers that %s', (codeId, riserCount, status) => {
  const stair = calculateProjectStair(applyCodeChange(createTestProject(), codeId));
  expect([stair.riserCount, getCheck(stair, 'riser').status]).toEqual([riserCount, status]);
});

test('a total rise edit divides the rise under the active code', () => {
  const project = setFieldValue(
    applyCodeChange(createTestProject(), 'IBC2021'),
    'totalRiseMm',
    2667,
  );
  expect(calculateProjectStair(project).riserCount).toBe(16);
});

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

test('an offered riser step yields that count', () => {
  fc.assert(
    fc.property(projectArbitrary, fc.constantFrom(-1, 1), (project, countChange) => {
      const riserCount = calculateProjectStair(project).riserCount + countChange;
      const targetMm = findTargetForRiserCount(project, riserCount);
      fc.pre(targetMm !== null);
      expect(
        calculateProjectStair(setFieldValue(project, 'targetRiserMm', targetMm)).riserCount,
      ).toBe(riserCount);
    }),
  );
});

test('no riser step is offered when the count would be decreased again', () => {
  expect(
    findTargetForRiserCount(createTestProject({ codeId: 'UKPartK', totalRiseMm: 435 }), 3),
  ).toBeNull();
});

test('every project survives a round trip through its stored format', () => {
  fc.assert(
    fc.property(projectArbitrary, (project) => {
      expect(decodeProject(JSON.parse(JSON.stringify(project))).value).toEqual(project);
    }),
  );
});

test.each([
  { schemaVersion: 2 },
  { goingMm: null },
  { totalRiseMm: '2667' },
  { codeId: 'IRC2018' },
  { name: '' },
  { riserBaseline: null },
])('a record with %j is rejected', (overrides) => {
  expect(decodeProject({ ...createTestProject(), ...overrides }).ok).toBe(false);
});
