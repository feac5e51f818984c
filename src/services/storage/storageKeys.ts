export const INDEX_KEY = 'projectIndex';
export const SETTINGS_KEY = 'settings';

const PROJECT_KEY_PREFIX = 'project:';

export function getProjectKey(projectId: string): string {
  return PROJECT_KEY_PREFIX + projectId;
}

export function listProjectIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(PROJECT_KEY_PREFIX))
    .map((key) => key.slice(PROJECT_KEY_PREFIX.length));
}
