import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Project } from '@/domain/project/project';
import type { ProjectSummary } from '@/domain/project/projectSummary';
import { useServices } from '@/services/ServicesContext';
import { useAppStores } from '@/store/storeHooks';
import type { ProjectActionName } from './projectActions';

interface OpenDialog {
  kind: 'menu' | 'rename';
  summary: ProjectSummary;
}

/** What the user can do from the project list, and the dialog that is open for it. */
export function useProjectCommands() {
  const navigation = useNavigation();
  const { dialogs, haptics } = useServices();
  const { projectList, settings, editProject } = useAppStores();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  function showCalculator(project: Project) {
    editProject(project);
    navigation.navigate('Calculator');
  }

  // The second tap of a double tap arrives after the list has lost focus, and is ignored.
  function createProject() {
    if (!navigation.isFocused()) return;
    showCalculator(projectList.getState().addProject(settings.getState().settings));
  }

  async function openProject({ id }: ProjectSummary) {
    const project = await projectList.getState().readProject(id);
    if (project && navigation.isFocused()) showCalculator(project);
  }

  async function confirmDeletion({ id, name }: ProjectSummary) {
    if (!(await dialogs.confirmDeletion(`Delete “${name}”?`, "This can't be undone."))) return;
    haptics.signalDeletion();
    projectList.getState().deleteProject(id);
  }

  function runAction(name: ProjectActionName, summary: ProjectSummary) {
    setDialog(name === 'rename' ? { kind: 'rename', summary } : null);
    if (name === 'duplicate') projectList.getState().duplicateProject(summary.id);
    if (name === 'delete') confirmDeletion(summary);
  }

  function renameProject({ id }: ProjectSummary, name: string) {
    setDialog(null);
    projectList.getState().renameProject(id, name);
  }

  return {
    dialog,
    showMenu: (summary: ProjectSummary) => setDialog({ kind: 'menu', summary }),
    closeDialog: () => setDialog(null),
    createProject,
    openProject,
    runAction,
    renameProject,
  };
}
