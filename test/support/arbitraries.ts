import * as fc from 'fast-check';
import { CODE_IDS } from '@/domain/codes/buildingCodes';
import { FRACTION_DENOMINATORS, UNITS } from '@/domain/length/units';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { LENGTH_FIELD_IDS, LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { createProject } from '@/domain/project/project';
import { setFieldValue } from '@/domain/project/projectEdits';
import { STRINGER_SPACINGS_MM } from '@/domain/stair/materials';
import { TOP_MOUNTS } from '@/domain/stair/types';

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

/** Each field is set in half of the projects, or in all of them if `isEveryFieldSet`. */
function createProjectArbitrary(isEveryFieldSet) {
  const lengths = LENGTH_FIELD_IDS.map((fieldId) => {
    const length = createLengthArbitrary(fieldId);
    return [
      fieldId,
      isEveryFieldSet || fieldId === 'totalRiseMm' ? length : fc.option(length, { freq: 2 }),
    ];
  });
  return fc
    .record({
      codeId: codeIdArbitrary,
      units: fc.constantFrom(...UNITS),
      topMount: fc.constantFrom(...TOP_MOUNTS),
      maxStringerSpacingMm: fc.constantFrom(...STRINGER_SPACINGS_MM),
      lengths: fc.record(Object.fromEntries(lengths)),
    })
    .map(({ codeId, units, lengths, ...site }) =>
      LENGTH_FIELD_IDS.reduce(
        (project, fieldId) => setFieldValue(project, fieldId, lengths[fieldId]),
        {
          ...createProject({ id: 'id', name: 'Stair 1', codeId, units, createdAt: 0 }),
          ...site,
        },
      ),
    );
}

export const projectArbitrary = createProjectArbitrary(false);
export const stairArbitrary = projectArbitrary.map(calculateProjectStair);
export const stringerStairArbitrary = stairArbitrary.filter((stair) => stair.treadCount > 0);
export const fullSiteStairArbitrary = createProjectArbitrary(true).map(calculateProjectStair);
