import type { BuildingCode, CodeId } from '../codes/buildingCodes';
import { resolveCode, type LocalLimitsByCode } from '../codes/localLimits';
import { isDeepEqual } from '../json';
import type { Units } from '../length/units';
import { DEFAULT_MATERIALS } from '../stair/materials';
import { DEFAULT_SITE_CONDITIONS } from '../stair/siteConditions';
import type { CompleteInput } from '../stair/types';

/** Fields whose default depends on the code. */
export const CODE_DEFAULT_FIELD_IDS = ['goingMm', 'nosingMm'] as const;
export type CodeDefaultFieldId = (typeof CODE_DEFAULT_FIELD_IDS)[number];

export const DEFAULT_TREAD_THICKNESS_MM: Record<Units, number> = { imperial: 25.4, metric: 25 };

export interface Project extends Omit<CompleteInput, 'totalRiseMm' | 'riserCount' | 'localLimits'> {
  schemaVersion: 2;
  id: string;
  name: string;
  siteAddress: string;
  notes: string;
  units: Units;
  totalRiseMm: number | null;
  /** The code-dependent fields that the user set. The others follow the code. */
  editedFields: CodeDefaultFieldId[];
  /** The count that the user chose, and the total rise at that moment. */
  chosenRisers: { count: number; totalRiseMm: number } | null;
  /** The code that was active when the total rise was last typed. See `resolveRiserCount`. */
  riseCodeId: CodeId;
  localLimits: LocalLimitsByCode;
  createdAt: number;
  updatedAt: number;
}

export type ProjectEdit = (project: Project) => Project;

type NewProjectOptions = Pick<Project, 'id' | 'name' | 'codeId' | 'units' | 'createdAt'> &
  Partial<Pick<Project, 'localLimits'>>;

export function createProject({ localLimits = {}, ...options }: NewProjectOptions): Project {
  return {
    schemaVersion: 2,
    ...options,
    updatedAt: options.createdAt,
    siteAddress: '',
    notes: '',
    ...getDefaultInput(resolveCode(options.codeId, localLimits[options.codeId]), options.units),
    editedFields: [],
    chosenRisers: null,
    riseCodeId: options.codeId,
    localLimits,
  };
}

export function getDefaultInput({ defaults }: BuildingCode, units: Units) {
  return {
    totalRiseMm: null,
    targetRiserMm: null,
    goingMm: defaults.goingMm,
    treadThicknessMm: DEFAULT_TREAD_THICKNESS_MM[units],
    nosingMm: defaults.nosingMm,
    widthMm: 914.4,
    headroomMm: null,
    ...DEFAULT_SITE_CONDITIONS,
    ...DEFAULT_MATERIALS,
  };
}

/** Returns a code, by default the active one, with the project's local limits for it. */
export function getProjectCode(project: Project, codeId = project.codeId): BuildingCode {
  return resolveCode(codeId, project.localLimits[codeId]);
}

export function isCodeDefaultField(fieldId: unknown): fieldId is CodeDefaultFieldId {
  return CODE_DEFAULT_FIELD_IDS.some((candidate) => candidate === fieldId);
}

/** Compares everything but the timestamps. */
export function hasSameContent(first: Project, second: Project): boolean {
  return isDeepEqual(first, { ...second, createdAt: first.createdAt, updatedAt: first.updatedAt });
}
