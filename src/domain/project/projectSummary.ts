import { calculateProjectStair } from './calculateProjectStair';
import type { Project } from './project';

/** One row of the project list. */
export interface ProjectSummary extends Pick<
  Project,
  'id' | 'name' | 'codeId' | 'units' | 'updatedAt'
> {
  /** Null until the project has a total rise. */
  riserCount: number | null;
}

export function summarizeProject(project: Project): ProjectSummary {
  const { id, name, codeId, units, updatedAt } = project;
  const riserCount = calculateProjectStair(project)?.riserCount ?? null;
  return { id, name, codeId, units, riserCount, updatedAt };
}
