import { BUILDING_CODES, type CodeId } from '../codes/buildingCodes';
import { isDeepEqual } from '../json';
import type { Units } from '../length/units';
import { DEFAULT_MATERIALS } from '../stair/materials';
import { DEFAULT_SITE_CONDITIONS } from '../stair/siteConditions';
import type { CompleteInput } from '../stair/types';

/** Fields whose default depends on the code. */
export const CODE_DEFAULT_FIELD_IDS = ['goingMm', 'nosingMm'] as const;
export type CodeDefaultFieldId = (typeof CODE_DEFAULT_FIELD_IDS)[number];

export const DEFAULT_TREAD_THICKNESS_MM: Record<Units, number> = { imperial: 25.4, metric: 25 };

/** The code and target under which the total rise was divided. See `resolveTargetRiser`. */
export interface RiserBaseline {
  codeId: CodeId;
  targetRiserMm: number;
}

export interface Project extends Omit<CompleteInput, 'totalRiseMm' | 'riserCount' | 'localLimits'> {
  schemaVersion: 1;
  id: string;
  name: string;
  units: Units;
  totalRiseMm: number | null;
  /** The code-dependent fields that the user set. A code switch keeps their values. */
  editedFields: CodeDefaultFieldId[];
  riserBaseline: RiserBaseline;
  createdAt: number;
  updatedAt: number;
}

type NewProjectOptions = Pick<Project, 'id' | 'name' | 'codeId' | 'units' | 'createdAt'>;

export function createProject(options: NewProjectOptions): Project {
  return {
    schemaVersion: 1,
    ...options,
    updatedAt: options.createdAt,
    ...getDefaultInput(options.codeId, options.units),
    editedFields: [],
    riserBaseline: getDefaultBaseline(options.codeId),
  };
}

export function getDefaultInput(codeId: CodeId, units: Units) {
  const { goingMm, nosingMm } = BUILDING_CODES[codeId].defaults;
  return {
    ...DEFAULT_SITE_CONDITIONS,
    ...DEFAULT_MATERIALS,
    totalRiseMm: null,
    goingMm,
    targetRiserMm: null,
    treadThicknessMm: DEFAULT_TREAD_THICKNESS_MM[units],
    nosingMm,
    widthMm: 914.4,
    headroomMm: null,
  };
}

export function getDefaultBaseline(codeId: CodeId): RiserBaseline {
  return { codeId, targetRiserMm: BUILDING_CODES[codeId].defaults.targetRiserMm };
}

export function isCodeDefaultField(fieldId: unknown): fieldId is CodeDefaultFieldId {
  return CODE_DEFAULT_FIELD_IDS.some((candidate) => candidate === fieldId);
}

/** Compares everything but the timestamps. */
export function hasSameContent(first: Project, second: Project): boolean {
  return isDeepEqual(first, { ...second, createdAt: first.createdAt, updatedAt: first.updatedAt });
}
