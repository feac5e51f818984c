import { createStore } from 'zustand';
import type { Project } from '@/domain/project/project';
import { REGION_SETTINGS } from '@/domain/project/settings';
import type { StairInput } from '@/domain/stair/types';
import type { Services } from '@/services/services';
import { createProjectRepository, hasNoProjects } from '@/services/storage/projectRepository';
import { createWriteQueue } from '@/services/storage/writeQueue';
import { createAutosave } from './autosave';
import { createBackups } from './backups';
import { createEditorStore, type EditorStore } from './editorStore';
import { createProjectListStore } from './projectListStore';
import { createSettingsStore } from './settingsStore';

export type AppStores = ReturnType<typeof createAppStores>;

/** The step that Show at Saw was left on, and the stair that it belongs to. */
export interface SawPosition {
  input: StairInput;
  stepIndex: number;
}

export function createAppStores({
  keyValueStore,
  createId,
  getRegion,
}: Pick<Services, 'keyValueStore' | 'createId' | 'getRegion'>) {
  const saveStatus = createStore(() => ({ hasFailed: false }));
  const writeQueue = createWriteQueue((hasFailed) => saveStatus.setState({ hasFailed }));
  const repository = createProjectRepository(keyValueStore, writeQueue);
  const settings = createSettingsStore(keyValueStore, writeQueue);
  const projectList = createProjectListStore(repository, writeQueue, createId);
  /** The editor of the project opened last. The calculator and its sheets share it. */
  const openEditor = createStore<{ editor: EditorStore | null }>(() => ({ editor: null }));
  /** By project ID. */
  const sawPositions = createStore<Record<string, SawPosition>>(() => ({}));

  return {
    saveStatus,
    settings,
    projectList,
    openEditor,
    sawPositions,
    backups: createBackups(repository, settings),
    flushWrites: writeQueue.flushWrites,

    /** Never rejects: unreadable data is reported through `projectList` and `settings`. */
    async loadStoredData(): Promise<void> {
      const [hasSettings] = await Promise.all([
        settings.getState().loadSettings(),
        projectList.getState().loadList(),
      ]);
      const regionSettings = REGION_SETTINGS[getRegion() ?? ''];
      if (regionSettings && !hasSettings && hasNoProjects(repository.getListing())) {
        settings.getState().changeSettings(regionSettings);
      }
    },

    /** A project without a total rise opens with that field active. */
    editProject(project: Project, { isNew } = { isNew: false }): EditorStore {
      const editor = createEditorStore(project, createAutosave(repository, project, isNew));
      if (project.totalRiseMm === null) editor.getState().activateField('totalRiseMm');
      openEditor.setState({ editor });
      return editor;
    },
  };
}
