import * as fc from 'fast-check';
import { CODE_IDS } from '@/domain/codes/buildingCodes';
import { FRACTION_DENOMINATORS, UNITS } from '@/domain/length/units';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { LENGTH_FIELD_IDS, LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { STRINGER_SPACINGS_MM } from '@/domain/stair/materials';
import { RISER_STYLES, TOP_MOUNTS } from '@/domain/stair/types';
import { createSampleProject } from '../../dev/sampleProjects';

export const codeIdArbitrary = fc.constantFrom(...CODE_IDS);

export const formatArbitrary = fc.record({
  units: fc.constantFrom(...UNITS),
  fractionDenominator: fc.constantFrom(...FRACTION_DENOMINATORS),
});

/** Uniform over the range of the field, in hundredths of a millimetre. */
function createLengthArbitrary(fieldId) {
  const { minMm, maxMm } = LENGTH_FIELDS[fieldId];
  return fc.integer({ min: minMm * 100, max: maxMm * 100 }).map((value) => value / 100);
}

const lengthArbitraries = LENGTH_FIELD_IDS.map((fieldId) => {
  const length = createLengthArbitrary(fieldId);
  return [
    fieldId,
    fieldId === 'totalRiseMm' ? length : fc.option(length, { nil: undefined, freq: 2 }),
  ];
});

/** Each optional field is set in half of the projects, anywhere in its range. */
export const projectArbitrary = fc
  .record({
    name: fc.constant('Stair'),
    codeId: codeIdArbitrary,
    units: fc.constantFrom(...UNITS),
    topMount: fc.constantFrom(...TOP_MOUNTS),
    riserStyle: fc.constantFrom(...RISER_STYLES),
    maxStringerSpacingMm: fc.constantFrom(...STRINGER_SPACINGS_MM),
    ...Object.fromEntries(lengthArbitraries),
  })
  .map(createSampleProject);
export const stairArbitrary = projectArbitrary.map(calculateProjectStair);
export const stringerStairArbitrary = stairArbitrary.filter((stair) => stair.treadCount > 0);

const createOptionalLength = (min, max) =>
  fc.option(fc.integer({ min, max }), { nil: undefined, freq: 2 });

/** Stairs that people build, on any site and of any material. */
export const realisticProjectArbitrary = fc
  .record({
    name: fc.constant('Stair'),
    codeId: codeIdArbitrary,
    totalRiseMm: fc.integer({ min: 500, max: 3400 }),
    goingMm: createOptionalLength(230, 300),
    topMount: fc.constantFrom(...TOP_MOUNTS),
    riserStyle: fc.constantFrom(...RISER_STYLES),
    upperOverhangMm: createOptionalLength(0, 60),
    lowerFlooringMm: createOptionalLength(0, 30),
    upperFloorThicknessMm: createOptionalLength(180, 350),
    openingLengthMm: createOptionalLength(2400, 3800),
    availableRunMm: createOptionalLength(2400, 5000),
  })
  .map(createSampleProject);
