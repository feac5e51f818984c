import type { HelpKey } from '../help/help';

export type LengthFieldId =
  | 'totalRiseMm'
  | 'goingMm'
  | 'targetRiserMm'
  | 'treadThicknessMm'
  | 'nosingMm'
  | 'widthMm'
  | 'headroomMm'
  | 'lowerFlooringMm'
  | 'upperFlooringMm'
  | 'upperFloorThicknessMm'
  | 'openingLengthMm'
  | 'availableRunMm';

interface LengthField {
  label: string;
  helpKey: HelpKey;
  minMm: number;
  maxMm: number;
  isNullable: boolean;
  group: 'primary' | 'details' | 'site';
}

/** In screen order, which is also the order of the keypad's Next key. */
export const LENGTH_FIELDS: Record<LengthFieldId, LengthField> = {
  totalRiseMm: {
    label: 'Total rise',
    helpKey: 'totalRise',
    minMm: 150,
    maxMm: 6000,
    isNullable: true,
    group: 'primary',
  },
  goingMm: {
    label: 'Going',
    helpKey: 'going',
    minMm: 150,
    maxMm: 450,
    isNullable: false,
    group: 'primary',
  },
  targetRiserMm: {
    label: 'Target riser',
    helpKey: 'targetRiser',
    minMm: 100,
    maxMm: 300,
    isNullable: true,
    group: 'details',
  },
  // The maximum is under the lowest possible riser (75 mm), so the first riser cut is positive.
  treadThicknessMm: {
    label: 'Tread thickness',
    helpKey: 'treadThickness',
    minMm: 0,
    maxMm: 70,
    isNullable: false,
    group: 'details',
  },
  nosingMm: {
    label: 'Nosing',
    helpKey: 'nosing',
    minMm: 0,
    maxMm: 75,
    isNullable: false,
    group: 'details',
  },
  widthMm: {
    label: 'Stair width',
    helpKey: 'width',
    minMm: 300,
    maxMm: 6000,
    isNullable: false,
    group: 'details',
  },
  headroomMm: {
    label: 'Headroom',
    helpKey: 'headroom',
    minMm: 1000,
    maxMm: 10000,
    isNullable: true,
    group: 'details',
  },
  lowerFlooringMm: {
    label: 'Flooring at the bottom',
    helpKey: 'lowerFlooring',
    minMm: 0,
    maxMm: 75,
    isNullable: false,
    group: 'site',
  },
  upperFlooringMm: {
    label: 'Flooring at the top',
    helpKey: 'upperFlooring',
    minMm: 0,
    maxMm: 75,
    isNullable: false,
    group: 'site',
  },
  upperFloorThicknessMm: {
    label: 'Upper floor thickness',
    helpKey: 'upperFloorThickness',
    minMm: 50,
    maxMm: 1000,
    isNullable: true,
    group: 'site',
  },
  openingLengthMm: {
    label: 'Opening length',
    helpKey: 'openingLength',
    minMm: 300,
    maxMm: 10000,
    isNullable: true,
    group: 'site',
  },
  availableRunMm: {
    label: 'Available run',
    helpKey: 'availableRun',
    minMm: 300,
    maxMm: 20000,
    isNullable: true,
    group: 'site',
  },
};

export const LENGTH_FIELD_IDS = Object.keys(LENGTH_FIELDS) as LengthFieldId[];
