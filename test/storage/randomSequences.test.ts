import * as fc from 'fast-check';
import { INDEX_KEY } from '@/services/storage/storageKeys';
import { createMemoryStore } from '../fakes/memoryStore';
import { launchStores } from '../support/launchStores';

const DELETED = 'deleted';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'edit',
    'delete',
    'wait',
    'wait',
    'flush',
    'setFault',
    'corruptIndex',
    'relaunch',
  ),
  index: fc.nat(20),
  riseMm: fc.integer({ min: 150, max: 6000 }),
  delayMs: fc.nat(900),
  fault: fc.constantFrom('none', 'none', 'writes', 'indexWrites', 'reads', 'slowWrites'),
});

function setFault(store, fault) {
  store.isWriteFailing = (key) =>
    fault === 'writes' || (fault === 'indexWrites' && key === INDEX_KEY);
  store.isReadFailing = () => fault === 'reads';
  store.getWriteDelayMs = () => (fault === 'slowWrites' ? 400 : 0);
}

/**
 * Runs the steps, and returns for each project the states that storage may hold: the last
 * acknowledged one, and any requested after it.
 */
async function runSteps(store, steps) {
  const allowedStates = new Map();
  const statesSinceLaunch = new Map();
  let app = await launchStores(store);

  function recordRequest(id, state) {
    allowedStates.set(id, [...(allowedStates.get(id) ?? [DELETED]), state]);
    statesSinceLaunch.set(id, state);
  }

  for (const { action, index, riseMm, delayMs, fault } of steps) {
    const { summaries } = app.getList();
    const id = summaries[index % summaries.length]?.id;
    if (action === 'add') recordRequest(app.addProject(), 2540);
    if (action === 'edit' && id) {
      const editor = await app.openEditor(id);
      editor?.enterText('totalRiseMm', `${riseMm} mm`);
      if (editor && editor.session.project.totalRiseMm !== riseMm) recordRequest(id, riseMm);
    }
    if (action === 'delete' && id) {
      app.getList().deleteProject(id);
      recordRequest(id, DELETED);
    }
    if (action === 'wait') await jest.advanceTimersByTimeAsync(delayMs);
    if (action === 'flush') {
      await Promise.all([app.flushWrites(), jest.runAllTimersAsync()]);
      if (!app.hasSaveFailed())
        statesSinceLaunch.forEach((state, savedId) => allowedStates.set(savedId, [state]));
    }
    if (action === 'setFault') setFault(store, fault);
    if (action === 'corruptIndex') store.entries.set(INDEX_KEY, '{');
    if (action === 'relaunch') {
      await jest.advanceTimersByTimeAsync(0);
      statesSinceLaunch.clear();
      app = await launchStores(store);
    }
  }
  await jest.advanceTimersByTimeAsync(0);
  return allowedStates;
}

test('random edits, faults and relaunches keep every acknowledged save and deletion', async () => {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }), async (steps) => {
      const store = createMemoryStore();
      const allowedStates = await runSteps(store, steps);

      setFault(store, 'none');
      const app = await launchStores(store);
      const listedIds = app.getList().summaries.map((summary) => summary.id);
      for (const [id, states] of allowedStates) {
        const state = listedIds.includes(id)
          ? (await app.getList().readProject(id)).totalRiseMm
          : DELETED;
        expect(states).toContain(state);
      }
    }),
    { numRuns: 300 },
  );
});
