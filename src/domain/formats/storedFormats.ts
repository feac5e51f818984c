import { CODE_IDS } from '../codes/buildingCodes';
import { isObject } from '../json';
import { FRACTION_DENOMINATORS, UNITS } from '../length/units';
import { LENGTH_FIELD_IDS, LENGTH_FIELDS, type LengthFieldId } from '../project/lengthFields';
import { isCodeDefaultField, type Project } from '../project/project';
import { parseProjectName } from '../project/projectName';
import type { ProjectSummary } from '../project/projectSummary';
import type { Settings } from '../project/settings';
import { STRINGER_SPACINGS_MM } from '../stair/materials';
import { TOP_MOUNTS } from '../stair/types';
import { isInRange } from '../tolerance';

export type DecodeFailure = 'damaged' | 'newerFormat';

export type DecodeResult<Value> = { ok: true; value: Value } | { ok: false; reason: DecodeFailure };

/** The latest time that `Date` can represent. */
const MAX_TIMESTAMP = 8.64e15;

export function decodeProject(value: unknown): DecodeResult<Project> {
  return isProject(value) ? { ok: true, value } : createFailure(value);
}

export function decodeSettings(value: unknown): DecodeResult<Settings> {
  return isSettings(value) ? { ok: true, value } : createFailure(value);
}

function createFailure(value: unknown): DecodeResult<never> {
  const isNewer = isObject(value) && Number(value.schemaVersion) > 1;
  return { ok: false, reason: isNewer ? 'newerFormat' : 'damaged' };
}

/** Entries are arrays, not objects, because Android reads at most about 2 MB for one value. */
export function encodeIndex(summaries: ProjectSummary[]): string {
  return JSON.stringify(
    summaries.map(({ id, name, codeId, units, riserCount, updatedAt }) => {
      return [id, name, codeId, units, riserCount, updatedAt];
    }),
  );
}

export function decodeIndex(entries: unknown): DecodeResult<ProjectSummary[]> {
  const summaries = Array.isArray(entries) ? entries.map(decodeIndexEntry) : [null];
  return summaries.every((summary) => summary !== null)
    ? { ok: true, value: summaries }
    : { ok: false, reason: 'damaged' };
}

function decodeIndexEntry(entry: unknown): ProjectSummary | null {
  if (!Array.isArray(entry)) return null;
  const [id, name, codeId, units, riserCount, updatedAt] = entry;
  const isValid =
    typeof id === 'string' &&
    typeof name === 'string' &&
    isOneOf(CODE_IDS, codeId) &&
    isOneOf(UNITS, units) &&
    (riserCount === null || Number.isInteger(riserCount)) &&
    isTimestamp(updatedAt);
  return isValid ? { id, name, codeId, units, riserCount, updatedAt } : null;
}

function isProject(value: unknown): value is Project {
  return (
    isObject(value) &&
    value.schemaVersion === 1 &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    parseProjectName(value.name).ok &&
    isOneOf(CODE_IDS, value.codeId) &&
    isOneOf(UNITS, value.units) &&
    LENGTH_FIELD_IDS.every((fieldId) => isFieldValue(fieldId, value[fieldId])) &&
    isOneOf(TOP_MOUNTS, value.topMount) &&
    isOneOf(STRINGER_SPACINGS_MM, value.maxStringerSpacingMm) &&
    Array.isArray(value.editedFields) &&
    value.editedFields.every(isCodeDefaultField) &&
    isObject(value.riserBaseline) &&
    isOneOf(CODE_IDS, value.riserBaseline.codeId) &&
    isLengthInRange('targetRiserMm', value.riserBaseline.targetRiserMm) &&
    isTimestamp(value.createdAt) &&
    isTimestamp(value.updatedAt)
  );
}

function isSettings(value: unknown): value is Settings {
  return (
    isObject(value) &&
    value.schemaVersion === 1 &&
    isOneOf(CODE_IDS, value.defaultCode) &&
    isOneOf(UNITS, value.defaultUnits) &&
    isOneOf(FRACTION_DENOMINATORS, value.fractionDenominator)
  );
}

function isFieldValue(fieldId: LengthFieldId, value: unknown): boolean {
  return value === null ? LENGTH_FIELDS[fieldId].isNullable : isLengthInRange(fieldId, value);
}

function isLengthInRange(fieldId: LengthFieldId, value: unknown): boolean {
  const { minMm, maxMm } = LENGTH_FIELDS[fieldId];
  return typeof value === 'number' && isInRange(value, minMm, maxMm);
}

function isTimestamp(value: unknown): value is number {
  return typeof value === 'number' && isInRange(value, 0, MAX_TIMESTAMP);
}

function isOneOf<Option>(options: readonly Option[], value: unknown): value is Option {
  return options.includes(value as Option);
}
