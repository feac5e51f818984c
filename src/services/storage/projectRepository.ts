import { decodeProject, encodeIndex } from '@/domain/formats/storedFormats';
import type { Project } from '@/domain/project/project';
import { summarizeProject, type ProjectSummary } from '@/domain/project/projectSummary';
import type { KeyValueStore } from '../services';
import { loadProjectIndex } from './loadProjectIndex';
import { getProjectKey, INDEX_KEY } from './storageKeys';
import type { WriteQueue } from './writeQueue';

export interface ProjectListing {
  /** Newest first. */
  summaries: ProjectSummary[];
  /** Records that failed to read. They are never overwritten or deleted. */
  unreadableIds: string[];
  hasLoadFailed: boolean;
}

export type ProjectRepository = ReturnType<typeof createProjectRepository>;

export function createProjectRepository(store: KeyValueStore, writeQueue: WriteQueue) {
  const summaries = new Map<string, ProjectSummary>();
  /** Projects saved, or deleted (null), since launch. Storage can lag behind these. */
  const changedProjects = new Map<string, Project | null>();
  const unreadableIds = new Set<string>();
  let hasLoadFailed = false;

  function enqueueIndexWrite() {
    writeQueue.enqueueIndex(() => store.set(INDEX_KEY, encodeIndex([...summaries.values()])));
  }

  /** Safe to repeat: it keeps the changes made since launch. */
  async function loadIndex(): Promise<void> {
    const loaded = await loadProjectIndex(store);
    for (const summary of loaded.summaries) {
      if (!changedProjects.has(summary.id)) summaries.set(summary.id, summary);
    }
    unreadableIds.clear();
    loaded.unreadableIds.forEach((id) => unreadableIds.add(id));
    hasLoadFailed = loaded.hasFailed;
    if (loaded.isRepaired) enqueueIndexWrite();
  }

  /** Resolves to null if the record is unreadable or deleted. Refreshes a stale index entry. */
  async function readProject(id: string): Promise<Project | null> {
    const stored = await store.get(getProjectKey(id)).then(decodeProject, () => null);
    if (changedProjects.has(id)) return changedProjects.get(id) ?? null;
    if (stored?.id !== id) {
      unreadableIds.add(id);
      return null;
    }
    unreadableIds.delete(id);
    const summary = summarizeProject(stored);
    const indexed = summaries.get(id);
    if (!indexed || encodeIndex([indexed]) !== encodeIndex([summary])) {
      summaries.set(id, summary);
      enqueueIndexWrite();
    }
    return stored;
  }

  function saveProject(project: Project): void {
    const key = getProjectKey(project.id);
    changedProjects.set(project.id, project);
    summaries.set(project.id, summarizeProject(project));
    writeQueue.enqueueRecord(key, () => store.set(key, JSON.stringify(project)));
    enqueueIndexWrite();
  }

  /** The removal takes the place of any pending write of the project. */
  function deleteProject(id: string): void {
    if (unreadableIds.has(id)) return;
    const key = getProjectKey(id);
    changedProjects.set(id, null);
    summaries.delete(id);
    writeQueue.enqueueRecord(key, () => store.remove(key));
    enqueueIndexWrite();
  }

  function getListing(): ProjectListing {
    return {
      summaries: [...summaries.values()].sort(
        (first, second) => second.updatedAt - first.updatedAt,
      ),
      unreadableIds: [...unreadableIds],
      hasLoadFailed,
    };
  }

  return { loadIndex, readProject, saveProject, deleteProject, getListing };
}
