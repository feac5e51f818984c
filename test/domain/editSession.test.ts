import {
  activateField,
  applyEdit,
  enterText,
  getResultStatus,
  getShownFailure,
  showFailure,
  startSession,
} from '@/domain/input/editSession';
import { applyTextKey, stepFieldValue } from '@/domain/input/keypadEditing';
import { applyCodeChange } from '@/domain/project/projectEdits';
import { createTestProject, IMPERIAL, METRIC } from '../support/fixtures';

/** Enters every prefix of `text`, as a keyboard does. */
function typeText(fieldId, text, session = startSession(createTestProject())) {
  return [...text].reduce(
    (current, _, index) => enterText(current, fieldId, text.slice(0, index + 1)),
    session,
  );
}

describe('typing into a field', () => {
  test.each(['1', '96 1/', '96 3/1', "8' 9 1", '8 f', '8 fee', '96 i', '2600m'])(
    'holds back the error for %s',
    (text) => {
      expect(getShownFailure(typeText('totalRiseMm', text), 'totalRiseMm')).toBeNull();
    },
  );

  test.each(['9/0', '-', 'x', '9//'])('shows the error for %s at once', (text) => {
    expect(getShownFailure(typeText('totalRiseMm', text), 'totalRiseMm')).not.toBeNull();
  });

  test('stores no valid prefix of invalid text', () => {
    expect(typeText('totalRiseMm', '96 1/').project.totalRiseMm).toBe(2667);
  });

  test('draws the last typed stair until the error shows, then the stored one', () => {
    const session = typeText('totalRiseMm', '96 1/');
    expect(session.displayedProject.totalRiseMm).toBe(2438.4);
    expect(showFailure(session).displayedProject.totalRiseMm).toBe(2667);
  });

  test('leaving the field shows the held-back error', () => {
    const session = activateField(typeText('totalRiseMm', '96 1/'), null);
    expect(getShownFailure(session, 'totalRiseMm')).not.toBeNull();
  });

  test.each([
    ['totalRiseMm', 'cleared'],
    ['goingMm', 'stale'],
  ])('an out-of-range %s leaves the result %s', (fieldId, status) => {
    expect(getResultStatus(showFailure(typeText(fieldId, '400')))).toBe(status);
  });

  test('an invalid field keeps the result stale while another field is edited', () => {
    expect(getResultStatus(typeText('nosingMm', '1', typeText('goingMm', '9/0')))).toBe('stale');
  });

  test('focusing and leaving a field changes nothing', () => {
    const project = createTestProject({ units: 'metric', totalRiseMm: 2451.1 });
    expect(activateField(activateField(startSession(project), 'totalRiseMm'), null).project).toBe(
      project,
    );
  });

  test('a code switch during typing survives later invalid text', () => {
    const switched = applyEdit(typeText('totalRiseMm', '96'), (project) =>
      applyCodeChange(project, 'NCC'),
    );
    expect(typeText('totalRiseMm', '9/0', switched).project).toMatchObject({
      codeId: 'NCC',
      totalRiseMm: 2438.4,
    });
  });

  test('a units switch keeps a valid typed value', () => {
    const session = applyEdit(typeText('totalRiseMm', '200'), (project) => ({
      ...project,
      units: 'metric',
    }));
    expect(session.project.totalRiseMm).toBe(5080);
  });

  test('a units switch reads invalid text again in the new units', () => {
    const session = applyEdit(typeText('totalRiseMm', '2600'), (project) => ({
      ...project,
      units: 'metric',
    }));
    expect([session.project.totalRiseMm, getResultStatus(session)]).toEqual([2600, 'current']);
  });
});

describe('keypad keys', () => {
  test.each([
    ['105"', [0, 4], { type: 'insert', text: '9' }, '9'],
    ['15', [1, 1], { type: 'insert', text: '0' }, '105'],
    ['105', [3, 3], { type: 'fraction', text: '1/2' }, '105 1/2'],
    ['7 1/2"', [6, 6], { type: 'fraction', text: '3/4' }, '7 3/4'],
    ["8' ", [3, 3], { type: 'fraction', text: '1/2' }, "8' 1/2"],
    ['1"', [0, 2], { type: 'fraction', text: '3/4' }, '3/4'],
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

  test('a step stops at the end of the range', () => {
    expect(stepFieldValue('goingMm', 150, -1, METRIC)).toBe(150);
  });
});
