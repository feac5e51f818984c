import { formatAngle, formatCount } from '../length/formatLength';
import { toSpokenText } from '../length/measurementText';
import type { LengthFormat } from '../length/units';
import { describeRisers, formatStairLength } from '../report/stairLengths';
import { hasStringer } from '../stair/stairQueries';
import type { Stair } from '../stair/types';

/** Returns the screen reader's summary of the elevation. */
export function describeElevation(stair: Stair, format: LengthFormat): string {
  const toText = (valueMm: number) => formatStairLength(stair, valueMm, format);
  const rise = `Stair diagram. ${describeRisers(stair, format)}, total rise ${toText(stair.input.totalRiseMm)}.`;
  const run = `${formatCount(stair.treadCount, 'tread')} at ${toText(stair.input.goingMm)}, total run ${toText(stair.totalRunMm)}, pitch ${formatAngle(stair.pitchDeg)}.`;
  return toSpokenText(hasStringer(stair) ? `${rise} ${run}` : rise);
}
