import { decodeIndex, decodeProject } from '@/domain/formats/storedFormats';
import { summarizeProject, type ProjectSummary } from '@/domain/project/projectSummary';
import type { KeyValueStore } from '../services';
import { getProjectKey, INDEX_KEY, listProjectIds } from './storageKeys';

export interface LoadedIndex {
  summaries: ProjectSummary[];
  /** Records that exist, are missing from the index, and failed to read. */
  unreadableIds: string[];
  /** True when `summaries` differs from the stored index. */
  isRepaired: boolean;
  /** True when neither the index nor the keys could be read, so the project count is unknown. */
  hasFailed: boolean;
}

/**
 * The records are the data and the index is a cache, so the index is reconciled with the record
 * keys. Only records that the index lacks are read.
 */
export async function loadProjectIndex(store: KeyValueStore): Promise<LoadedIndex> {
  const [indexed, storedIds] = await Promise.all([
    store.get(INDEX_KEY).then(decodeIndex, () => null),
    store.getAllKeys().then(listProjectIds, () => null),
  ]);
  if (storedIds === null) {
    return { summaries: indexed ?? [], unreadableIds: [], isRepaired: false, hasFailed: !indexed };
  }

  const unindexedIds = new Set(storedIds);
  const confirmed = (indexed ?? []).filter((summary) => unindexedIds.delete(summary.id));
  const recovered = await readSummaries(store, [...unindexedIds]);
  recovered.forEach((summary) => unindexedIds.delete(summary.id));
  return {
    summaries: [...confirmed, ...recovered],
    unreadableIds: [...unindexedIds],
    isRepaired: recovered.length > 0 || confirmed.length < (indexed?.length ?? 0),
    hasFailed: false,
  };
}

async function readSummaries(store: KeyValueStore, ids: string[]): Promise<ProjectSummary[]> {
  if (ids.length === 0) return [];
  const entries = await store.multiGet(ids.map(getProjectKey)).catch(() => []);
  return entries.flatMap(([key, json]) => {
    const project = decodeProject(json);
    return project && getProjectKey(project.id) === key ? [summarizeProject(project)] : [];
  });
}
