import * as fc from 'fast-check';
import { decodeProject } from '@/domain/formats/projectFormats';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { resolveRiserCount } from '@/domain/project/resolveRiserCount';
import format1Stairs from '../data/format-1-stairs.json';
import { projectArbitrary } from '../support/arbitraries';
import { createTestProject } from '../support/fixtures';

const roundLength = (value) => (value === null ? null : Number(value.toFixed(4)));

test('every format 1 project keeps its riser count, going and cut numbers', () => {
  const actual = format1Stairs.map(({ record, expected }) => {
    const stair = calculateProjectStair(decodeProject(record).value);
    const results = { ...stair, goingMm: stair.input.goingMm };
    return Object.fromEntries(Object.keys(expected).map((key) => [key, roundLength(results[key])]));
  });
  expect(actual).toEqual(format1Stairs.map(({ expected }) => expected));
});

test('a migration stores a chosen count only where the automatic one differs', () => {
  const needlessChoices = format1Stairs
    .map(({ record }) => decodeProject(record).value)
    .filter(
      (project) =>
        project.chosenRisers?.count === resolveRiserCount({ ...project, chosenRisers: null }).count,
    );
  expect(needlessChoices).toEqual([]);
});

test('every project that the form allows survives a round trip through its stored format', () => {
  fc.assert(
    fc.property(projectArbitrary, (project) => {
      expect(decodeProject(JSON.parse(JSON.stringify(project))).value).toEqual(project);
    }),
  );
});

test.each([
  { goingMm: null },
  { totalRiseMm: '2667' },
  { codeId: 'IRC2018' },
  { name: '' },
  { schemaVersion: 0 },
  { chosenRisers: { count: 0, totalRiseMm: 2667 } },
  { localLimits: { IRC2021: { riserMaxMm: 5 } } },
])('a record with %j is damaged', (overrides) => {
  expect(decodeProject({ ...createTestProject(), ...overrides })).toEqual({
    ok: false,
    reason: 'damaged',
  });
});

test('a record of a later format is newer, not damaged', () => {
  expect(decodeProject({ schemaVersion: 3 })).toEqual({ ok: false, reason: 'newerFormat' });
});
