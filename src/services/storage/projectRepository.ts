import { decodeIndex, encodeIndex } from '@/domain/formats/indexFormat';
import { decodeProject } from '@/domain/formats/projectFormats';
import { isDeepEqual } from '@/domain/json';
import type { Project } from '@/domain/project/project';
import { summarizeProject, type ProjectSummary } from '@/domain/project/projectSummary';
import type { KeyValueStore } from '../services';
import { readRecord, readRecords, type ReadFailure, type ReadResult } from './readRecords';
import { getProjectKey, INDEX_KEY, listProjectIds } from './storageKeys';
import type { WriteQueue } from './writeQueue';

export interface UnreadableProject {
  id: string;
  /** From the index, or a generic name if the index lacks the project. */
  name: string;
  reason: ReadFailure;
}

export interface ProjectListing {
  /** Newest first. */
  summaries: ProjectSummary[];
  /** Records that are never overwritten. Only a confirmed deletion removes one. */
  unreadableProjects: UnreadableProject[];
  /** True when neither the index nor the keys could be read, so the project count is unknown. */
  hasLoadFailed: boolean;
  /** The project saved last since launch. */
  lastSaved: ProjectSummary | null;
}

/** False when that cannot be known. */
export function hasNoProjects({
  summaries,
  unreadableProjects,
  hasLoadFailed,
}: ProjectListing): boolean {
  return summaries.length === 0 && unreadableProjects.length === 0 && !hasLoadFailed;
}

export type ProjectRepository = ReturnType<typeof createProjectRepository>;

const MISSING: ReadResult<Project> = { ok: false, reason: 'missing' };

/** The records are the data. The index is a cache, which every read of a record corrects. */
export function createProjectRepository(store: KeyValueStore, writeQueue: WriteQueue) {
  const summaries = new Map<string, ProjectSummary>();
  /** Projects saved, or deleted (null), since launch. Storage can lag behind these. */
  const changedProjects = new Map<string, Project | null>();
  const readFailures = new Map<string, ReadFailure>();
  let hasLoadFailed = false;
  let lastSaved: ProjectSummary | null = null;
  let cachedListing: ProjectListing | null = null;

  function enqueueIndexWrite() {
    cachedListing = null;
    writeQueue.enqueueWrite(INDEX_KEY, () =>
      store.set(INDEX_KEY, encodeIndex([...summaries.values()])),
    );
  }

  /** Reads only the records that the index lacks or that failed before. Safe to repeat. */
  async function loadIndex(): Promise<void> {
    const [index, storedIds] = await Promise.all([
      readRecord(store, INDEX_KEY, decodeIndex),
      store.getAllKeys().then(listProjectIds, () => null),
    ]);
    hasLoadFailed = storedIds === null && !index.ok;
    const storedIdSet = storedIds && new Set(storedIds);
    for (const summary of index.ok ? index.value : []) {
      if (summaries.has(summary.id) || changedProjects.has(summary.id)) continue;
      if (storedIdSet?.has(summary.id) === false) enqueueIndexWrite();
      else summaries.set(summary.id, summary);
    }
    const unindexedIds = (storedIds ?? []).filter((id) => !summaries.has(id));
    await readProjects([...new Set([...unindexedIds, ...readFailures.keys()])]);
    cachedListing = null;
  }

  /** Includes the changes that are not yet written. */
  async function readProjects(ids: string[]): Promise<Map<string, ReadResult<Project>>> {
    const keys = ids.filter((id) => !changedProjects.has(id)).map(getProjectKey);
    const records = await readRecords(store, keys, decodeProject);
    return new Map(ids.map((id) => [id, reconcileRecord(id, records.get(getProjectKey(id)))]));
  }

  function reconcileRecord(id: string, record = MISSING): ReadResult<Project> {
    const changed = changedProjects.get(id);
    if (changed !== undefined) return changed ? { ok: true, value: changed } : MISSING;
    const result: ReadResult<Project> =
      record.ok && record.value.id !== id ? { ok: false, reason: 'damaged' } : record;

    if (result.ok) updateEntry(id, summarizeProject(result.value));
    else if (result.reason === 'missing') updateEntry(id, null);
    else {
      readFailures.set(id, result.reason);
      cachedListing = null;
    }
    return result;
  }

  function updateEntry(id: string, summary: ProjectSummary | null) {
    if (readFailures.delete(id)) cachedListing = null;
    if (isDeepEqual(summaries.get(id) ?? null, summary)) return;
    if (summary) summaries.set(id, summary);
    else summaries.delete(id);
    enqueueIndexWrite();
  }

  /** Resolves to null if the record is unreadable or deleted. */
  async function readProject(id: string): Promise<Project | null> {
    const result = (await readProjects([id])).get(id);
    return result?.ok ? result.value : null;
  }

  function saveProject(project: Project): void {
    const key = getProjectKey(project.id);
    changedProjects.set(project.id, project);
    writeQueue.enqueueWrite(key, () => store.set(key, JSON.stringify(project)));
    lastSaved = summarizeProject(project);
    updateEntry(project.id, lastSaved);
  }

  /** The removal replaces any pending write of the project. */
  function deleteProject(id: string): void {
    const key = getProjectKey(id);
    changedProjects.set(id, null);
    writeQueue.enqueueWrite(key, () => store.remove(key));
    updateEntry(id, null);
  }

  /** Returns the same object until something in it changes. */
  function getListing(): ProjectListing {
    cachedListing ??= {
      summaries: [...summaries.values()].sort(
        (first, second) => second.updatedAt - first.updatedAt,
      ),
      unreadableProjects: [...readFailures].map(([id, reason]) => ({
        id,
        name: summaries.get(id)?.name ?? 'Unnamed project',
        reason,
      })),
      hasLoadFailed,
      lastSaved,
    };
    return cachedListing;
  }

  return { loadIndex, readProject, readProjects, saveProject, deleteProject, getListing };
}
