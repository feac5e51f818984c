import * as fc from 'fast-check';
import { createElevationDrawing } from '@/domain/drawing/createElevationDrawing';
import {
  findLabelAt,
  INITIAL_VIEWPORT,
  MAX_ZOOM,
  panViewport,
  toScreenPoint,
  zoomViewport,
} from '@/domain/drawing/viewport';
import { stairArbitrary } from '../support/arbitraries';
import { createTestStair, IMPERIAL } from '../support/fixtures';

const PHONE_FRAME = { width: 356, height: 258 };

describe('the viewport', () => {
  const focal = { x: 100, y: 80 };

  test('zooms about the focal point', () => {
    expect(
      toScreenPoint(focal, zoomViewport(INITIAL_VIEWPORT, 3, focal, focal, PHONE_FRAME)),
    ).toEqual(focal);
  });

  test.each([
    [100, MAX_ZOOM],
    [0.2, 1],
  ])('limits a zoom factor of %d to %d', (factor, zoom) => {
    expect(zoomViewport(INITIAL_VIEWPORT, factor, focal, focal, PHONE_FRAME).zoom).toBe(zoom);
  });

  test('stops a pan at the edges of the drawing', () => {
    expect(panViewport({ zoom: 2, x: -50, y: -50 }, { x: 999, y: -999 }, PHONE_FRAME)).toEqual({
      zoom: 2,
      x: 0,
      y: -258,
    });
  });

  test('finds every label under a tap at any zoom', () => {
    fc.assert(
      fc.property(
        stairArbitrary,
        fc.double({ min: 1, max: MAX_ZOOM, noNaN: true }),
        (stair, zoom) => {
          const drawing = createElevationDrawing(stair, IMPERIAL, PHONE_FRAME);
          const viewport = zoomViewport(INITIAL_VIEWPORT, zoom, focal, focal, PHONE_FRAME);
          const found = drawing.labels.map((label) =>
            findLabelAt(drawing, viewport, toScreenPoint(label.center, viewport)),
          );
          expect(found).toEqual(drawing.labels);
        },
      ),
    );
  });

  test.each([
    [21, 'totalRise'],
    [23, undefined],
  ])('a tap %d pt beside the line of a dimension finds %s', (offsetX, helpKey) => {
    const drawing = createElevationDrawing(createTestStair(), IMPERIAL, PHONE_FRAME);
    const { x, y } = drawing.labels[0].line[0];
    expect(findLabelAt(drawing, INITIAL_VIEWPORT, { x: x + offsetX, y: y - 30 })?.helpKey).toBe(
      helpKey,
    );
  });
});
