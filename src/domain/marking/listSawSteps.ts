import { createElevationDrawing } from '../drawing/createElevationDrawing';
import { formatCount } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import type { Stair } from '../stair/types';
import { CUT_STRINGER_NOTE, listMarkingSteps, type MarkingStep } from './markingSteps';
import { createMarkDrawing } from './tapeDrawings';
import { listMarkRows } from './tapeMarks';

export type SawStep = Omit<MarkingStep, 'id' | 'helpKey'>;

/**
 * Returns the stair itself at index 0, then the marking steps, with the tape marks one at a time.
 * `stair` must have a stringer.
 */
export function listSawSteps(stair: Stair, format: LengthFormat): SawStep[] {
  const overview: SawStep = {
    title: `${formatCount(stair.treadCount, 'tread')} · ${formatCount(stair.riserCount, 'riser')}`,
    measurement: null,
    text: `${CUT_STRINGER_NOTE} Tap Next to mark it, step by step.`,
    createDrawing: (frame) => createElevationDrawing(stair, format, frame),
  };
  const steps = listMarkingSteps(stair, format).flatMap((step) =>
    step.id === 'marks' ? listTapeSteps(stair, format, step) : step,
  );
  return [overview, ...steps];
}

function listTapeSteps(stair: Stair, format: LengthFormat, { text }: MarkingStep): SawStep[] {
  const hookStep: SawStep = {
    title: 'Hook the tape',
    measurement: null,
    text,
    createDrawing: (frame) => createMarkDrawing(stair, 0, 'Hook here', frame),
  };
  const markSteps = listMarkRows(stair, format).map(({ number, distance }, _, rows): SawStep => ({
    title: `Mark ${number} of ${rows.length}`,
    measurement: distance,
    text: 'Tick the top edge, with the tape still hooked on mark 0.',
    createDrawing: (frame) => createMarkDrawing(stair, number, distance, frame),
  }));
  return [hookStep, ...markSteps];
}
