import { listMarkingSteps } from '@/domain/report/markingGuide';
import { createTestStair, IMPERIAL } from '../support/fixtures';

function getStepText(helpKey, overrides) {
  const steps = listMarkingSteps(createTestStair(overrides), IMPERIAL);
  return steps.find((step) => step.helpKey === helpKey).text;
}

test('the foot line starts one first riser cut below mark 1', () => {
  expect(getStepText('firstRiserCut')).toContain('From mark 1, measure 6 1/2" down');
});

test.each([
  ['belowFloor', 'mark 14'],
  ['flush', 'mark 15'],
])('with the mount %s, the plumb cut follows %s', (topMount, mark) => {
  expect(getStepText('plumbCut', { topMount })).toContain(mark);
});

test('the top seat hangs one riser and one tread below the floor', () => {
  expect(getStepText('backing')).toContain('top seat 8 1/2" below the finished upper floor');
});
