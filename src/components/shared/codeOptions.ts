import { BUILDING_CODES, CODE_IDS } from '@/domain/codes/buildingCodes';

export const CODE_OPTIONS = CODE_IDS.map((codeId) => ({
  value: codeId,
  label: BUILDING_CODES[codeId].shortName,
}));
