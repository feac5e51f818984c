import { randomUUID } from 'node:crypto';
import { INITIAL_SETTINGS } from '@/domain/project/settings';
import { createAppStores } from '@/store/createAppStores';

/** Starts the app's stores on `keyValueStore`. Any earlier launch loses its timers, as in a force-quit. */
export async function launchStores(keyValueStore, region = 'US') {
  jest.clearAllTimers();
  const stores = createAppStores({ keyValueStore, createId: randomUUID, getRegion: () => region });
  await stores.loadStoredData();
  const getList = () => stores.projectList.getState();
  return {
    ...stores,
    getList,
    listNames: () =>
      getList()
        .summaries.map((summary) => summary.name)
        .sort(),
    hasSaveFailed: () => stores.saveStatus.getState().hasFailed,
    listUnreadableIds: () => getList().unreadableProjects.map(({ id }) => id),
    openNewEditor: () =>
      stores
        .editProject(getList().createBlankProject(INITIAL_SETTINGS), { isNew: true })
        .getState(),
    /** Creates a project with a rise of 100 in, and returns its ID. */
    addProject() {
      const editor = this.openNewEditor();
      editor.enterText('totalRiseMm', '100');
      return editor.session.project.id;
    },
    async openEditor(projectId) {
      const project = await getList().readProject(projectId);
      return project && stores.editProject(project).getState();
    },
  };
}
