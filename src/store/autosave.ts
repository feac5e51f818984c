import type { EditSession } from '@/domain/input/editSession';
import { hasSameContent, type Project } from '@/domain/project/project';
import type { ProjectRepository } from '@/services/storage/projectRepository';

/**
 * Returns a function that stores each state of the session that edits `openedProject`. An edit
 * that ends where it began keeps its `updatedAt`, and a new project is stored at its first change.
 */
export function createAutosave(
  repository: ProjectRepository,
  openedProject: Project,
  isNew: boolean,
): (session: EditSession) => void {
  let lastSaved = openedProject;
  /** As stored after the last finished edit. */
  let lastCommitted = openedProject;
  let isKept = !isNew;

  return ({ project, projectAtFocus }) => {
    const stamped = [lastSaved, lastCommitted, openedProject].find((earlier) =>
      hasSameContent(earlier, project),
    ) ?? { ...project, updatedAt: Date.now() };
    if (project === projectAtFocus) lastCommitted = stamped;
    if (lastCommitted !== openedProject) isKept = true;
    if (stamped === lastSaved) return;

    lastSaved = stamped;
    if (stamped === openedProject && !isKept) repository.deleteProject(project.id);
    else repository.saveProject(stamped);
  };
}
