import { hashJson } from '../json';
import { hasSameContent, type Project } from '../project/project';
import { createCopyName } from '../project/projectName';
import type { Settings } from '../project/settings';
import type { Backup } from './backupFile';

export interface RestorePlan {
  newProjects: Project[];
  /** Of the projects that differ from those on the phone with the same ID. */
  copies: Project[];
  skippedCount: number;
  damagedNames: string[];
  /** Null unless the settings of the file are taken. */
  settings: Settings | null;
}

interface PhoneState {
  /** The stored projects with an ID or a copy ID of the backup. Null is an unreadable record. */
  stored: Map<string, Project | null>;
  names: string[];
  canTakeSettings: boolean;
}

/** Plans only additions, under IDs that are free, so that a restore overwrites nothing. */
export function planRestore(backup: Backup, phone: PhoneState): RestorePlan {
  const stored = new Map(phone.stored);
  const names = new Set([...phone.names, ...backup.projects.map(({ name }) => name)]);
  const newProjects: Project[] = [];
  const copies: Project[] = [];

  for (const project of backup.projects) {
    const existing = stored.get(project.id);
    if (existing === undefined) {
      newProjects.push(project);
      stored.set(project.id, project);
    } else if (
      !(existing && hasSameContent(existing, project)) &&
      !stored.has(getCopyId(project))
    ) {
      const copy = {
        ...project,
        id: getCopyId(project),
        name: createCopyName(project.name, names),
      };
      copies.push(copy);
      stored.set(copy.id, copy);
      names.add(copy.name);
    }
  }
  return {
    newProjects,
    copies,
    skippedCount: backup.projects.length - newProjects.length - copies.length,
    damagedNames: backup.damagedNames,
    settings: phone.canTakeSettings ? backup.settings : null,
  };
}

/** The same content always gets the same ID, so that its copy is added only once. */
export function getCopyId(project: Project): string {
  return `${project.id}-${hashJson({ ...project, createdAt: 0, updatedAt: 0 })}`;
}

export function hasAdditions({ newProjects, copies, settings }: RestorePlan): boolean {
  return newProjects.length > 0 || copies.length > 0 || settings !== null;
}
