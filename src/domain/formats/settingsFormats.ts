import { CODE_IDS } from '../codes/buildingCodes';
import { FRACTION_DENOMINATORS, UNITS } from '../length/units';
import type { Settings } from '../project/settings';
import { decodeVersioned, type DecodeResult, type RecordFormat } from './decodeVersioned';
import { isLocalLimitsByCode } from './projectFormats';
import {
  createEnumValidator,
  createObjectValidator,
  createTextValidator,
  type Validator,
} from './validators';

const FORMAT_1_FIELDS = {
  defaultCode: createEnumValidator(CODE_IDS),
  defaultUnits: createEnumValidator(UNITS),
  fractionDenominator: createEnumValidator(FRACTION_DENOMINATORS),
};

const SETTINGS_FORMATS: Record<number, RecordFormat> = {
  1: {
    isValid: createObjectValidator(FORMAT_1_FIELDS),
    migrate: (record: object) => ({ ...record, schemaVersion: 2, localLimits: {}, preparedBy: '' }),
  },
  2: {
    isValid: createObjectValidator({
      ...FORMAT_1_FIELDS,
      localLimits: isLocalLimitsByCode,
      preparedBy: createTextValidator(0, 80),
    } satisfies Record<Exclude<keyof Settings, 'schemaVersion'>, Validator>),
  },
};

export function decodeSettings(value: unknown): DecodeResult<Settings> {
  return decodeVersioned(value, SETTINGS_FORMATS);
}
