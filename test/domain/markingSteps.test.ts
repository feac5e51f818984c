import { listSawSteps } from '@/domain/marking/listSawSteps';
import { listMarkingSteps } from '@/domain/marking/markingSteps';
import { getDriftAdvisory } from '@/domain/marking/tapeMarks';
import { convertInches, createTestStair, DECK_STAIR, IMPERIAL } from '../support/fixtures';

function getStep(id, overrides) {
  return listMarkingSteps(createTestStair(overrides), IMPERIAL).find((step) => step.id === id);
}

function listLabels(step) {
  return step.createDrawing({ width: 356, height: 170 }).labels.map((label) => label.text);
}

test('the foot line starts one first riser cut below mark 1', () => {
  expect(getStep('footCut').text).toContain('From mark 1, measure 6 1/2" down');
});

test('the foot cut names the flooring that it allows for', () => {
  expect(getStep('footCut', { lowerFlooringMm: 19.05 }).text).toContain(
    '7 1/4" down the first riser line (for 1" treads and 3/4" flooring)',
  );
});

test('the guide line at the foot is labelled as not to be cut', () => {
  expect(listLabels(getStep('footCut'))).toEqual(
    expect.arrayContaining(['6 1/2"', 'Foot line', 'Do not cut']),
  );
});

test('the guide line is not crossed out when it is the foot line', () => {
  expect(getStep('footCut', { lowerFlooringMm: 25.4 }).text).not.toContain('Cross out');
});

test.each([
  [{}, 'From mark 13, measure 10" along', 'It continues the riser line from mark 14.'],
  [
    { topMount: 'flush' },
    'From mark 14, measure 10" along',
    'It continues the riser line from mark 15.',
  ],
  [DECK_STAIR, 'From mark 7, measure 9 1/2" along', 'Cross out the riser line from mark 8.'],
])('the plumb cut of %j says "%s" and "%s"', (overrides, seat, lastRiser) => {
  expect(getStep('plumbCut', overrides).text).toMatch(new RegExp(`^${seat}.*${lastRiser}$`));
});

test('the finished piece is checked from its first tooth to its last', () => {
  expect(getStep('check').text).toContain('Check 150" from the first tooth tip to the last');
});

test('a stringer without a notch has no point-to-point check', () => {
  expect(getStep('check', { totalRiseMm: 381 }).measurement).toBeNull();
});

test.each([
  ['belowFloor', 'top seat 8 1/2" below', 'from 8 1/2" to 15 1/16"'],
  ['flush', 'top seat 1" below', 'from 1" to 7 9/16"'],
])('with the mount %s, hanging gives "%s" and backing %s', (topMount, seat, span) => {
  expect(getStep('hang', { topMount }).text).toMatch(new RegExp(`${seat}.*${span}`));
});

test('the saw view steps through every mark and both end cuts', () => {
  const steps = listSawSteps(createTestStair({ totalRiseMm: convertInches(22.5) }), IMPERIAL);
  expect(steps.map(({ title, measurement }) => [title, measurement])).toEqual([
    ['2 treads · 3 risers', null],
    ['Hook the tape', null],
    ['Mark 1 of 3', '12 1/2"'],
    ['Mark 2 of 3', '25"'],
    ['Mark 3 of 3', '37 1/2"'],
    ['Notches', null],
    ['Foot cut', '6 1/2"'],
    ['Plumb cut', '10"'],
    ['Cut and check', '12 1/2"'],
    ['Hang it', '8 1/2"'],
  ]);
});

test('the drawing of each saw step shows its measurement', () => {
  const steps = listSawSteps(createTestStair(DECK_STAIR), IMPERIAL).filter(
    (step) => step.measurement,
  );
  expect(steps.filter((step) => !listLabels(step).includes(step.measurement))).toEqual([]);
});

test('an exact riser brings no warning of drift', () => {
  expect(getDriftAdvisory(createTestStair(), IMPERIAL)).toBeNull();
});

test('an inexact riser brings a warning of drift', () => {
  expect(getDriftAdvisory(createTestStair({ totalRiseMm: 2660 }), IMPERIAL).title).toBe(
    'Stepping off would drift',
  );
});
