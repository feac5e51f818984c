import { createStore } from 'zustand';
import type { Project } from '@/domain/project/project';
import type { Services } from '@/services/services';
import { createProjectRepository } from '@/services/storage/projectRepository';
import { createWriteQueue } from '@/services/storage/writeQueue';
import { createAutosave } from './autosave';
import { createEditorStore, type EditorStore } from './editorStore';
import { createProjectListStore } from './projectListStore';
import { createSettingsStore } from './settingsStore';

export type AppStores = ReturnType<typeof createAppStores>;

export function createAppStores({
  keyValueStore,
  createId,
}: Pick<Services, 'keyValueStore' | 'createId'>) {
  const saveStatus = createStore(() => ({ hasFailed: false }));
  const writeQueue = createWriteQueue((hasFailed) => saveStatus.setState({ hasFailed }));
  const repository = createProjectRepository(keyValueStore, writeQueue);
  const settings = createSettingsStore(keyValueStore, writeQueue);
  const projectList = createProjectListStore(repository, writeQueue, createId);
  /** The editor of the project opened last. The calculator and its sheets share it. */
  const openEditor = createStore<{ editor: EditorStore | null }>(() => ({ editor: null }));

  return {
    saveStatus,
    settings,
    projectList,
    openEditor,
    flushWrites: writeQueue.flushWrites,

    /** Never rejects: unreadable data is reported through `projectList`. */
    async loadStoredData(): Promise<void> {
      await Promise.all([settings.getState().loadSettings(), projectList.getState().loadList()]);
    },

    editProject(project: Project, { isNew } = { isNew: false }): EditorStore {
      const editor = createEditorStore(project, createAutosave(repository, project, isNew));
      openEditor.setState({ editor });
      return editor;
    },
  };
}
