import type { CodeId } from '../codes/buildingCodes';
import type { FractionDenominator, Units } from '../length/units';

export interface Settings {
  schemaVersion: 1;
  defaultCode: CodeId;
  defaultUnits: Units;
  fractionDenominator: FractionDenominator;
}

export const INITIAL_SETTINGS: Settings = {
  schemaVersion: 1,
  defaultCode: 'IRC2021',
  defaultUnits: 'imperial',
  fractionDenominator: 16,
};
