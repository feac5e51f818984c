import { applyFieldText } from '@/domain/input/applyFieldText';
import {
  activateField,
  applyEdit,
  cancelField,
  enterText,
  showFailure,
  startSession,
  switchUnits,
  undoEdit,
} from '@/domain/input/editSession';
import { canUndo, getResultStatus, getShownFailure } from '@/domain/input/sessionQueries';
import { applyCodeChange } from '@/domain/project/projectEdits';
import { createTestProject } from '../support/fixtures';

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
    const switched = applyEdit(typeText('totalRiseMm', '96'), 'Switch', (project) =>
      applyCodeChange(project, 'NCC'),
    );
    expect(typeText('totalRiseMm', '9/0', switched).project).toMatchObject({
      codeId: 'NCC',
      totalRiseMm: 2438.4,
    });
  });

  test('a units switch keeps a valid typed value', () => {
    const session = switchUnits(typeText('totalRiseMm', '200'), 'metric');
    expect(session.project.totalRiseMm).toBe(5080);
  });

  test('a units switch reads invalid text again in the new units', () => {
    const session = switchUnits(typeText('totalRiseMm', '2600'), 'metric');
    expect([session.project.totalRiseMm, getResultStatus(session)]).toEqual([2600, 'current']);
  });
});

describe('Cancel', () => {
  test('restores the project as it was at focus', () => {
    const session = startSession(createTestProject());
    expect(cancelField(typeText('totalRiseMm', '96', session)).project).toBe(session.project);
  });

  test('restores the value after a code switch has committed the typed one', () => {
    const switched = applyEdit(typeText('totalRiseMm', '96'), 'Switch', (project) =>
      applyCodeChange(project, 'NCC'),
    );
    expect(cancelField(switched).project).toMatchObject({ codeId: 'NCC', totalRiseMm: 2667 });
  });

  test('drops invalid text', () => {
    expect(getResultStatus(cancelField(typeText('goingMm', '9/0')))).toBe('current');
  });
});

describe('Undo', () => {
  const finishField = (...typing) => activateField(typeText(...typing), null);

  test('reverts a whole field in one step', () => {
    expect(undoEdit(finishField('totalRiseMm', '96 1/2')).session.project.totalRiseMm).toBe(2667);
  });

  test('reverts only the last of two fields', () => {
    const { project } = undoEdit(
      finishField('goingMm', '11', finishField('totalRiseMm', '96')),
    ).session;
    expect(project).toMatchObject({ totalRiseMm: 2438.4, goingMm: 254 });
  });

  test('reverts the field that is still being typed', () => {
    expect(undoEdit(typeText('totalRiseMm', '96')).session.project.totalRiseMm).toBe(2667);
  });

  test('drops invalid text', () => {
    const session = finishField('nosingMm', '9/0', finishField('goingMm', '11'));
    expect(getResultStatus(undoEdit(session).session)).toBe('current');
  });

  test('keeps the units', () => {
    const session = switchUnits(finishField('goingMm', '11'), 'metric');
    expect(undoEdit(session).session.project).toMatchObject({ units: 'metric', goingMm: 254 });
  });

  test('has no step for a field that ends where it began', () => {
    expect(canUndo(finishField('totalRiseMm', '105'))).toBe(false);
  });
});

test('an edit that hides a field drops its invalid text', () => {
  const session = applyEdit(typeText('upperOverhangMm', '9/0'), 'Flush', (project) => ({
    ...project,
    topMount: 'flush',
  }));
  expect(getResultStatus(session)).toBe('current');
});

test('a local minimum going above the maximum of the code is refused', () => {
  const project = createTestProject({ codeId: 'UKPartK' });
  expect(applyFieldText(project, 'goingMinMm', '301 mm')).toMatchObject({
    reason: 'aboveCodeMaximum',
    maxMm: 300,
  });
});
