import type { StoreApi } from 'zustand';
import {
  decodeBackup,
  encodeBackup,
  MAX_BACKUP_SIZE_BYTES,
  type BackupFailure,
} from '@/domain/backup/backupFile';
import { getCopyId, planRestore, type RestorePlan } from '@/domain/backup/planRestore';
import type { Project } from '@/domain/project/project';
import type { PickedFile } from '@/services/services';
import { hasNoProjects, type ProjectRepository } from '@/services/storage/projectRepository';
import type { SettingsSlice } from './settingsStore';

export type RestorePreparation =
  { ok: true; plan: RestorePlan } | { ok: false; reason: BackupFailure };

/** Reads and writes backup files against the projects and settings on this phone. */
export function createBackups(repository: ProjectRepository, settings: StoreApi<SettingsSlice>) {
  /** Includes unsaved edits. `omittedCount` is the number of unreadable projects. */
  async function createBackup() {
    await repository.loadIndex();
    const results = await repository.readProjects(
      repository.getListing().summaries.map(({ id }) => id),
    );
    const projects = [...results.values()].flatMap((result) => (result.ok ? [result.value] : []));
    const { hasLoadFailed, unreadableProjects } = repository.getListing();
    if (hasLoadFailed) throw new Error('The project keys and the index could not be read.');
    return {
      text: encodeBackup({ projects, settings: settings.getState().settings }, new Date()),
      omittedCount: unreadableProjects.length,
    };
  }

  /** Changes nothing. The size is checked before the file is read. */
  async function prepareRestore(file: PickedFile): Promise<RestorePreparation> {
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { ok: false, reason: 'tooLarge' };
    const text = await file.readText().catch(() => null);
    if (text === null) return { ok: false, reason: 'readFailed' };
    const decoded = decodeBackup(text);
    if (!decoded.ok) return decoded;

    const { backup } = decoded;
    const results = await repository.readProjects(
      backup.projects.flatMap((project) => [project.id, getCopyId(project)]),
    );
    const stored = new Map<string, Project | null>();
    for (const [id, result] of results) {
      if (result.ok) stored.set(id, result.value);
      else if (result.reason !== 'missing') stored.set(id, null);
    }
    const listing = repository.getListing();
    const names = listing.summaries.map(({ name }) => name);
    const canTakeSettings = hasNoProjects(listing) && settings.getState().readFailure === null;
    return { ok: true, plan: planRestore(backup, { stored, names, canTakeSettings }) };
  }

  /** Queues the writes, like any edit: a failed one stays pending, and the index is written once. */
  function applyRestore(plan: RestorePlan): void {
    if (plan.settings) settings.getState().changeSettings(plan.settings);
    [...plan.newProjects, ...plan.copies].forEach(repository.saveProject);
  }

  return { createBackup, prepareRestore, applyRestore };
}
