import { formatCount } from '../length/formatLength';
import type { Project } from '../project/project';
import { MAX_BACKUP_SIZE_BYTES, type BackupFailure } from './backupFile';
import type { RestorePlan } from './planRestore';

export const BACKUP_FAILURE_TEXTS: Record<BackupFailure, string> = {
  tooLarge: `This file is over ${MAX_BACKUP_SIZE_BYTES / 1e6} MB, which is too large to be a Stairmark backup.`,
  readFailed: "This file couldn't be read as text. Save it to the phone and try again.",
  truncated: 'This backup is cut short or damaged. Send or save it again, and try the new copy.',
  foreign: 'This file is not a Stairmark backup.',
  newerFormat:
    'This backup comes from a newer version of Stairmark. Update the app, then try again.',
};

const MAX_LISTED_NAME_COUNT = 10;

/** One sentence for each thing that the restore will or will not do. */
export function describeRestorePlan(plan: RestorePlan): string[] {
  const { newProjects, copies, skippedCount, damagedNames, settings } = plan;
  const listNames = (projects: Project[]) => abbreviateNames(projects.map(({ name }) => name));
  const sentences = [
    newProjects.length > 0 &&
      `Adds ${formatCount(newProjects.length, 'project')}: ${listNames(newProjects)}.`,
    copies.length > 0 &&
      `Adds ${copies.length === 1 ? 'a copy' : 'copies'} of ${formatCount(copies.length, 'project')} that this phone has in another version: ${listNames(copies)}.`,
    skippedCount > 0 &&
      `Skips ${formatCount(skippedCount, 'project')} that this phone already has.`,
    damagedNames.length > 0 && `Leaves out what is damaged: ${abbreviateNames(damagedNames)}.`,
    settings !== null && 'Takes the settings of the backup.',
  ].filter((sentence) => sentence !== false);
  return sentences.length > 0 ? sentences : ['This backup holds no projects.'];
}

function abbreviateNames(names: string[]): string {
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  return (
    names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') +
    (hiddenCount > 0 ? ` and ${hiddenCount} more` : '')
  );
}
