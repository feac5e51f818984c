import type { Size } from '../geometry';
import { calculateStair } from '../stair/calculateStair';
import type { StairInput, TopMount } from '../stair/types';
import type { Drawing } from './drawing';
import { drawFlight, drawFloors } from './elevationShapes';
import { getSiteGeometry } from './elevationSite';
import { fitProjection } from './projection';

const EXAMPLE_INPUT: StairInput = {
  codeId: 'IRC2021',
  totalRiseMm: 1500,
  targetRiserMm: null,
  goingMm: 260,
  treadThicknessMm: 38,
  nosingMm: 25,
  widthMm: 914,
  headroomMm: null,
};

/** Draws the top steps of an example stair, to show where `topMount` hangs the stringer. */
export function createMountDrawing(topMount: TopMount, frame: Size): Drawing {
  const stair = calculateStair({ ...EXAMPLE_INPUT, topMount });
  const { totalRiseMm } = EXAMPLE_INPUT;
  const projection = fitProjection(
    {
      minX: stair.totalRunMm - 650,
      maxX: stair.totalRunMm + 350,
      minY: totalRiseMm - 620,
      maxY: totalRiseMm + 20,
    },
    { x: 0, y: 0, ...frame },
  );
  const shapes = [
    ...drawFloors(stair, getSiteGeometry(stair), projection, frame),
    ...drawFlight(stair, projection),
  ];
  return { ...frame, shapes, labels: [] };
}
