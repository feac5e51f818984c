import { useEffect, useState } from 'react';
import type { LocalLimitsByCode } from '@/domain/codes/localLimits';
import { refreshCodeDefaults } from '@/domain/project/codeDefaults';
import type { Project } from '@/domain/project/project';
import type { AppStores } from '@/store/createAppStores';
import { createEditorStore, type EditorStore } from '@/store/editorStore';
import { useAppStores } from '@/store/storeHooks';

/**
 * Returns an editor of its own for the sheet, so that invalid text ends with the sheet. Each
 * finished edit goes to the open project, or to the settings.
 */
export function useLimitsEditor(scope: 'project' | 'settings'): EditorStore {
  const stores = useAppStores();
  const [editor] = useState(() => {
    const projectEditor = scope === 'project' ? stores.openEditor.getState().editor : null;
    return projectEditor
      ? createProjectLimitsEditor(projectEditor)
      : createDefaultLimitsEditor(stores);
  });
  // Closing the sheet finishes the field that is being typed.
  useEffect(() => () => editor.getState().activateField(null), [editor]);
  return editor;
}

function createProjectLimitsEditor(projectEditor: EditorStore): EditorStore {
  const { session, applyEdit } = projectEditor.getState();
  return createLimitsEditor(session.project, (localLimits) =>
    applyEdit('Edit local limits', (project) => refreshCodeDefaults({ ...project, localLimits })),
  );
}

function createDefaultLimitsEditor({ settings, projectList }: AppStores): EditorStore {
  const template = projectList.getState().createBlankProject(settings.getState().settings);
  return createLimitsEditor(template, (localLimits) =>
    settings.getState().changeSettings({ localLimits }),
  );
}

function createLimitsEditor(
  project: Project,
  saveLimits: (limits: LocalLimitsByCode) => void,
): EditorStore {
  let savedLimits = project.localLimits;
  return createEditorStore(project, ({ projectAtFocus: { localLimits } }) => {
    if (localLimits === savedLimits) return;
    savedLimits = localLimits;
    saveLimits(localLimits);
  });
}
