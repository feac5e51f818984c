import type { CodeId } from '../codes/buildingCodes';
import type { LocalLimitsByCode } from '../codes/localLimits';
import type { FractionDenominator, Units } from '../length/units';
import type { TextRules } from './textFields';

export interface Settings {
  schemaVersion: 2;
  defaultCode: CodeId;
  defaultUnits: Units;
  fractionDenominator: FractionDenominator;
  /** The limits that a new project starts with. */
  localLimits: LocalLimitsByCode;
  preparedBy: string;
}

export const INITIAL_SETTINGS: Settings = {
  schemaVersion: 2,
  defaultCode: 'IRC2021',
  defaultUnits: 'imperial',
  fractionDenominator: 16,
  localLimits: {},
  preparedBy: '',
};

export const PREPARED_BY_RULES: TextRules = { label: 'Prepared by', maxLength: 80 };

/** The first-run choices, by ISO 3166 region. Canadian builders work in inches. */
export const REGION_SETTINGS: Record<string, Partial<Settings>> = {
  GB: { defaultCode: 'UKPartK', defaultUnits: 'metric' },
  AU: { defaultCode: 'NCC', defaultUnits: 'metric' },
  CA: { defaultCode: 'NBC2020' },
};
