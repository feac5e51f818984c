import { CODE_IDS } from '../codes/buildingCodes';
import { UNITS } from '../length/units';
import type { ProjectSummary } from '../project/projectSummary';
import type { DecodeResult } from './decodeVersioned';
import { createEnumValidator, isTimestamp } from './validators';

const isCodeId = createEnumValidator(CODE_IDS);
const isUnits = createEnumValidator(UNITS);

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
    isCodeId(codeId) &&
    isUnits(units) &&
    (riserCount === null || Number.isInteger(riserCount)) &&
    isTimestamp(updatedAt);
  return isValid ? { id, name, codeId, units, riserCount, updatedAt } : null;
}
