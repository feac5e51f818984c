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
  /** Returns a project that is not stored until its first change. */
  createBlankProject(settings: Settings): Project;
  readProject(id: string): Promise<Project | null>;
  /** Corrects a row whose index entry is behind its record, as after a kill between the writes. */
  verifyRow(id: string): void;
  /** Resolves to false, and changes nothing, if the record cannot be read. */
  duplicateProject(id: string): Promise<boolean>;
  /** Resolves to false, and changes nothing, if the record cannot be read. */
  renameProject(id: string, name: string): Promise<boolean>;
  deleteProject(id: string): void;
}

export function createProjectListStore(
  repository: ProjectRepository,
  writeQueue: WriteQueue,
  createId: () => string,
) {
  const verifiedIds = new Set<string>();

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

      createBlankProject: (settings) =>
        createProject({
          id: createId(),
          name: createDefaultName(listNames()),
          codeId: settings.defaultCode,
          units: settings.defaultUnits,
          localLimits: settings.localLimits,
          createdAt: Date.now(),
        }),

      async readProject(id) {
        const project = await repository.readProject(id);
        get().refreshList();
        return project;
      },

      verifyRow(id) {
        if (verifiedIds.has(id)) return;
        verifiedIds.add(id);
        get().readProject(id);
      },

      async duplicateProject(id) {
        const project = await get().readProject(id);
        if (!project) return false;
        const name = createCopyName(project.name, new Set(listNames()));
        const now = Date.now();
        saveImmediately({ ...project, id: createId(), name, createdAt: now, updatedAt: now });
        return true;
      },

      async renameProject(id, name) {
        const project = await get().readProject(id);
        if (!project) return false;
        if (project.name !== name) saveImmediately({ ...project, name, updatedAt: Date.now() });
        return true;
      },

      deleteProject(id) {
        repository.deleteProject(id);
        get().refreshList();
        writeQueue.flushWrites();
      },
    };
  });
}
