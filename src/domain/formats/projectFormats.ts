import { CODE_IDS } from '../codes/buildingCodes';
import { isObject } from '../json';
import { UNITS } from '../length/units';
import { isCodeDefaultField, type Project } from '../project/project';
import { RISER_STYLES, TOP_MOUNTS } from '../stair/types';
import { decodeVersioned, type DecodeResult, type RecordFormat } from './decodeVersioned';
import { migrateProjectFormat1 } from './migrateProjectFormat1';
import {
  allowNull,
  createEnumValidator,
  createNumberValidator,
  createObjectValidator,
  createTextValidator,
  isTimestamp,
  type Validator,
} from './validators';

// The bounds here belong to the stored formats. They may widen, but must never narrow with the
// range of a form field, or a stored project would become unreadable.

const SHARED_FIELDS = {
  id: createTextValidator(1, Infinity),
  name: createTextValidator(1, 60),
  codeId: createEnumValidator(CODE_IDS),
  units: createEnumValidator(UNITS),
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  totalRiseMm: allowNull(createNumberValidator(150, 6000)),
  targetRiserMm: allowNull(createNumberValidator(100, 300)),
  goingMm: createNumberValidator(150, 450),
  treadThicknessMm: createNumberValidator(0, 70),
  nosingMm: createNumberValidator(0, 75),
  widthMm: createNumberValidator(300, 6000),
  headroomMm: allowNull(createNumberValidator(1000, 10000)),
  topMount: createEnumValidator(TOP_MOUNTS),
  lowerFlooringMm: createNumberValidator(0, 75),
  upperFlooringMm: createNumberValidator(0, 75),
  upperFloorThicknessMm: allowNull(createNumberValidator(50, 1000)),
  openingLengthMm: allowNull(createNumberValidator(300, 10000)),
  availableRunMm: allowNull(createNumberValidator(300, 20000)),
  maxStringerSpacingMm: createEnumValidator([406.4, 304.8, 228.6]),
  editedFields: (value: unknown) => Array.isArray(value) && value.every(isCodeDefaultField),
};

const isLocalLimits = createObjectValidator({
  riserMaxMm: allowNull(createNumberValidator(150, 250)),
  goingMinMm: allowNull(createNumberValidator(180, 350)),
  headroomMinMm: allowNull(createNumberValidator(1800, 2400)),
  sourceName: (value) => value === undefined || createTextValidator(0, 30)(value),
});

export function isLocalLimitsByCode(value: unknown): boolean {
  return isObject(value) && Object.values(value).every(isLocalLimits);
}

const PROJECT_FORMATS: Record<number, RecordFormat> = {
  1: {
    isValid: createObjectValidator({
      ...SHARED_FIELDS,
      riserBaseline: createObjectValidator({
        codeId: createEnumValidator(CODE_IDS),
        targetRiserMm: createNumberValidator(100, 300),
      }),
    }),
    migrate: migrateProjectFormat1,
  },
  2: {
    isValid: createObjectValidator({
      ...SHARED_FIELDS,
      siteAddress: createTextValidator(0, 120),
      notes: createTextValidator(0, 500),
      upperOverhangMm: allowNull(createNumberValidator(0, 75)),
      riserStyle: createEnumValidator(RISER_STYLES),
      riserBoardThicknessMm: createNumberValidator(6, 50),
      treadBoardWidthMm: allowNull(createNumberValidator(50, 400)),
      treadBoardGapMm: createNumberValidator(0, 15),
      chosenRisers: allowNull(
        createObjectValidator({
          count: (value) => Number.isInteger(value) && createNumberValidator(1, 60)(value),
          totalRiseMm: createNumberValidator(150, 6000),
        }),
      ),
      riseCodeId: createEnumValidator(CODE_IDS),
      localLimits: isLocalLimitsByCode,
    } satisfies Record<Exclude<keyof Project, 'schemaVersion'>, Validator>),
  },
};

export function decodeProject(value: unknown): DecodeResult<Project> {
  return decodeVersioned(value, PROJECT_FORMATS);
}
