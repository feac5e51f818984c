import { CODE_IDS } from '../codes/buildingCodes';
import { FRACTION_DENOMINATORS, UNITS } from '../length/units';
import { LENGTH_FIELD_IDS, LENGTH_FIELDS, type LengthFieldId } from '../project/lengthFields';
import { isCodeDefaultField, type Project } from '../project/project';
import { parseProjectName } from '../project/projectName';
import type { ProjectSummary } from '../project/projectSummary';
import type { Settings } from '../project/settings';
import { STRINGER_SPACINGS_MM } from '../stair/siteConditions';
import { TOP_MOUNTS } from '../stair/types';
import { isInRange } from '../tolerance';

// Each decoder returns null for text that is missing, malformed or of another schema version.

/** The latest time that `Date` can represent. */
const MAX_TIMESTAMP = 8.64e15;

export function decodeProject(json: string | null): Project | null {
  const value = parseJson(json);
  return isProject(value) ? value : null;
}

export function decodeSettings(json: string | null): Settings | null {
  const value = parseJson(json);
  return isSettings(value) ? value : null;
}

/** Entries are arrays, not objects, because Android reads at most about 2 MB for one value. */
export function encodeIndex(summaries: ProjectSummary[]): string {
  return JSON.stringify(
    summaries.map(({ id, name, codeId, units, riserCount, updatedAt }) => {
      return [id, name, codeId, units, riserCount, updatedAt];
    }),
  );
}

export function decodeIndex(json: string | null): ProjectSummary[] | null {
  const entries = parseJson(json);
  if (!Array.isArray(entries)) return null;
  const summaries = entries.map(decodeIndexEntry);
  return summaries.every((summary) => summary !== null) ? summaries : null;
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

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function parseJson(json: string | null): unknown {
  try {
    return json === null ? null : JSON.parse(json);
  } catch {
    return null;
  }
}
