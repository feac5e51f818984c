import type { LocalLimits } from '../codes/localLimits';
import type { HelpKey } from '../help/help';
import { GOING_RANGE_MM, RISER_RANGE_MM } from '../stair/listStairOptions';
import type { Project } from './project';

/** A page of the calculator, or the local limits sheet. */
export type FormPage = 'stair' | 'materials' | 'site' | 'limits';

interface LengthField {
  label: string;
  helpKey: HelpKey;
  page: FormPage;
  minMm: number;
  maxMm: number;
}

function defineField(
  page: FormPage,
  label: string,
  helpKey: HelpKey,
  minMm: number,
  maxMm: number,
): LengthField {
  return { page, label, helpKey, minMm, maxMm };
}

/** In screen order, which is also the order of the keypad's Next key. */
export const LENGTH_FIELDS = {
  totalRiseMm: defineField('stair', 'Total rise', 'totalRise', 150, 6000),
  goingMm: defineField('stair', 'Going', 'going', GOING_RANGE_MM.minMm, GOING_RANGE_MM.maxMm),
  targetRiserMm: defineField(
    'stair',
    'Target riser',
    'targetRiser',
    RISER_RANGE_MM.minMm,
    RISER_RANGE_MM.maxMm,
  ),

  treadBoardWidthMm: defineField('materials', 'Board width', 'treadBoardWidth', 50, 400),
  treadBoardGapMm: defineField('materials', 'Gap between boards', 'treadBoardGap', 0, 15),
  // The maximum is under the lowest possible riser (75 mm), so the first riser cut is positive.
  treadThicknessMm: defineField('materials', 'Tread thickness', 'treadThickness', 0, 70),
  nosingMm: defineField('materials', 'Nosing', 'nosing', 0, 75),
  widthMm: defineField('materials', 'Stair width', 'width', 300, 6000),
  riserBoardThicknessMm: defineField(
    'materials',
    'Riser board thickness',
    'riserBoardThickness',
    6,
    50,
  ),

  upperOverhangMm: defineField('site', 'Existing overhang', 'upperOverhang', 0, 75),
  lowerFlooringMm: defineField('site', 'Flooring at the bottom', 'lowerFlooring', 0, 75),
  upperFlooringMm: defineField('site', 'Flooring at the top', 'upperFlooring', 0, 75),
  upperFloorThicknessMm: defineField(
    'site',
    'Upper floor thickness',
    'upperFloorThickness',
    50,
    1000,
  ),
  openingLengthMm: defineField('site', 'Opening length', 'openingLength', 300, 10000),
  availableRunMm: defineField('site', 'Available run', 'availableRun', 300, 20000),
  headroomMm: defineField('site', 'Headroom', 'headroom', 1000, 10000),

  riserMaxMm: defineField('limits', 'Maximum riser', 'riser', 150, 250),
  goingMinMm: defineField('limits', 'Minimum going', 'going', 180, 350),
  headroomMinMm: defineField('limits', 'Minimum headroom', 'headroom', 1800, 2400),
};

export type LengthFieldId = keyof typeof LENGTH_FIELDS;

export const LENGTH_FIELD_IDS = Object.keys(LENGTH_FIELDS) as LengthFieldId[];

export function isLengthField(fieldId: string | null): fieldId is LengthFieldId {
  return fieldId !== null && fieldId in LENGTH_FIELDS;
}

/** A limit field belongs to the local limits of the active code. */
export function isLimitField(fieldId: LengthFieldId): fieldId is LengthFieldId & keyof LocalLimits {
  return LENGTH_FIELDS[fieldId].page === 'limits';
}

/** A field that the project's other choices leave without effect is hidden, and keeps its value. */
export function isFieldApplicable(project: Project, fieldId: LengthFieldId): boolean {
  switch (fieldId) {
    case 'treadBoardGapMm':
      return project.treadBoardWidthMm !== null;
    case 'riserBoardThicknessMm':
      return project.riserStyle !== 'open';
    case 'upperOverhangMm':
      return project.topMount === 'belowFloor';
    default:
      return true;
  }
}
