import { SCHEMA_VERSION } from '../formats/decodeVersioned';
import { decodeProject } from '../formats/projectFormats';
import { decodeSettings } from '../formats/settingsFormats';
import { isObject, parseJson } from '../json';
import type { Project } from '../project/project';
import type { Settings } from '../project/settings';
import { parseText, TEXT_FIELDS } from '../project/textFields';

/** Marks a file as this app's. */
const FILE_FORMAT = 'stairmark-backup';

export const MAX_BACKUP_SIZE_BYTES = 50_000_000;

export type BackupFailure = 'tooLarge' | 'readFailed' | 'truncated' | 'foreign' | 'newerFormat';

export interface Backup {
  projects: Project[];
  settings: Settings | null;
  /** The records of the file that cannot be restored. */
  damagedNames: string[];
}

export function encodeBackup(
  content: { projects: Project[]; settings?: Settings },
  date: Date,
): string {
  const { projects, settings } = content;
  const file = {
    format: FILE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt: date.toISOString(),
    settings,
    projects,
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** Named by the local date, as `Stairmark backup 2027-01-10.json`. */
export function createBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Stairmark backup ${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

/** Each record goes through the same decoder and migrations as storage. */
export function decodeBackup(
  text: string,
): { ok: true; backup: Backup } | { ok: false; reason: BackupFailure } {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  const file = parseJson(json);
  if (file === undefined && (json === '' || json.includes(FILE_FORMAT) || isFileStart(json))) {
    return { ok: false, reason: 'truncated' };
  }
  if (!isObject(file) || file.format !== FILE_FORMAT) return { ok: false, reason: 'foreign' };
  if (Number(file.schemaVersion) > SCHEMA_VERSION) return { ok: false, reason: 'newerFormat' };
  if (!Array.isArray(file.projects)) return { ok: false, reason: 'truncated' };

  const backup: Backup = { projects: [], settings: null, damagedNames: [] };
  file.projects.forEach((record: unknown, index) => {
    const project = decodeProject(record);
    if (project.ok) backup.projects.push(project.value);
    else backup.damagedNames.push(getRecordName(record) ?? `Project ${index + 1} in the file`);
  });
  const settings = decodeSettings(file.settings);
  if (settings.ok) backup.settings = settings.value;
  else if (file.settings !== undefined) backup.damagedNames.push('The settings');
  return { ok: true, backup };
}

/** True for a backup that is cut off before the end of its format name. */
function isFileStart(json: string): boolean {
  return JSON.stringify({ format: FILE_FORMAT }).startsWith(json.replace(/\s/g, ''));
}

function getRecordName(record: unknown): string | null {
  const name =
    isObject(record) && typeof record.name === 'string'
      ? parseText(record.name, TEXT_FIELDS.name)
      : null;
  return name?.ok ? name.text : null;
}
