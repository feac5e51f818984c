import { activateField, startSession } from '@/domain/input/editSession';
import { applyTextKey, stepFieldValue } from '@/domain/input/keypadEditing';
import { pressKey } from '@/domain/input/pressKey';
import { createTestProject, IMPERIAL, METRIC } from '../support/fixtures';

describe('keypad keys', () => {
  test.each([
    ['105"', [0, 4], { type: 'insert', text: '9' }, '9'],
    ['15', [1, 1], { type: 'insert', text: '0' }, '105'],
    ['105', [3, 3], { type: 'fraction', text: '1/2' }, '105 1/2'],
    ['7 1/2"', [6, 6], { type: 'fraction', text: '3/4' }, '7 3/4'],
    ["8' ", [3, 3], { type: 'fraction', text: '1/2' }, "8' 1/2"],
    ['1"', [0, 2], { type: 'fraction', text: '3/4' }, '3/4'],
    ['107 5/8"', [5, 5], { type: 'fraction', text: '1/4' }, '107 1/4'],
    ['107 5/8"', [2, 2], { type: 'fraction', text: '1/4' }, '107 1/4'],
    ['2600 mm', [7, 7], { type: 'backspace' }, '260 mm'],
    ['2 mm', [4, 4], { type: 'backspace' }, ''],
    ['260 mm', [6, 6], { type: 'insert', text: '5' }, '2605 mm'],
    ['2600 mm', [0, 7], { type: 'insert', text: '5' }, '5'],
    ['105', [2, 2], { type: 'backspace' }, '15'],
    ['105', [0, 3], { type: 'backspace' }, ''],
    ['105', [1, 1], { type: 'clear' }, ''],
  ])('%s with selection %j and key %j gives %j', (text, [start, end], key, expected) => {
    expect(applyTextKey({ text, selection: { start, end } }, key).text).toBe(expected);
  });

  test('a step moves by the chosen precision', () => {
    expect(stepFieldValue('goingMm', 254, 1, { ...IMPERIAL, fractionDenominator: 8 })).toBeCloseTo(
      257.175,
    );
  });

  test('a step on an empty headroom enters nothing', () => {
    const session = activateField(startSession(createTestProject()), 'headroomMm');
    expect(pressKey(session, { type: 'step', direction: 1 }, IMPERIAL)).toBe(session);
  });

  test.each([
    ['totalRiseMm', 'goingMm'],
    ['targetRiserMm', null],
    ['treadBoardWidthMm', 'treadThicknessMm'],
    ['headroomMm', null],
  ])('Next moves from %s to %s', (fieldId, nextId) => {
    const session = activateField(startSession(createTestProject()), fieldId);
    expect(pressKey(session, { type: 'next' }, IMPERIAL).activeFieldId).toBe(nextId);
  });

  test('a step stops at the end of the range', () => {
    expect(stepFieldValue('goingMm', 150, -1, METRIC)).toBe(150);
  });
});
