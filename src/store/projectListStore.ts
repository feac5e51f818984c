import { createStore } from 'zustand';
import { createProject, type Project } from '@/domain/project/project';
import { createCopyName, createDefaultName } from '@/domain/project/projectName';
import type { Settings } from '@/domain/project/settings';
import type { ProjectListing, ProjectRepository } from '@/services/storage/projectRepository';
import type { WriteQueue } from '@/services/storage/writeQueue';

export interface ProjectListSlice extends ProjectListing {
  loadList(): Promise<void>;
  /** Edits in the calculator reach the list only here, so their cost is independent of its size. */
  refreshList(): void;
  addProject(settings: Settings): Project;
  readProject(id: string): Promise<Project | null>;
  duplicateProject(id: string): Promise<void>;
  renameProject(id: string, name: string): Promise<void>;
  deleteProject(id: string): void;
}

export function createProjectListStore(
  repository: ProjectRepository,
  writeQueue: WriteQueue,
  createId: () => string,
) {
  return createStore<ProjectListSlice>((set, get) => {
    const listNames = () => repository.getListing().summaries.map((summary) => summary.name);

    function saveImmediately(project: Project) {
      repository.saveProject(project);
      get().refreshList();
      writeQueue.flushWrites();
    }

    return {
      ...repository.getListing(),

      async loadList() {
        await repository.loadIndex();
        get().refreshList();
      },

      refreshList: () => set(repository.getListing()),

      addProject(settings) {
        const project = createProject({
          id: createId(),
          name: createDefaultName(listNames()),
          codeId: settings.defaultCode,
          units: settings.defaultUnits,
          createdAt: Date.now(),
        });
        saveImmediately(project);
        return project;
      },

      async readProject(id) {
        const project = await repository.readProject(id);
        get().refreshList();
        return project;
      },

      async duplicateProject(id) {
        const project = await get().readProject(id);
        if (!project) return;
        const name = createCopyName(project.name, listNames());
        const now = Date.now();
        saveImmediately({ ...project, id: createId(), name, createdAt: now, updatedAt: now });
      },

      async renameProject(id, name) {
        const project = await get().readProject(id);
        if (project && project.name !== name)
          saveImmediately({ ...project, name, updatedAt: Date.now() });
      },

      deleteProject(id) {
        repository.deleteProject(id);
        get().refreshList();
        writeQueue.flushWrites();
      },
    };
  });
}
