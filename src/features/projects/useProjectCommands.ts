import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '@/components/shared/ToastHost';
import { encodeBackup } from '@/domain/backup/backupFile';
import { createFileName } from '@/domain/project/createFileName';
import type { Project } from '@/domain/project/project';
import type { ProjectSummary } from '@/domain/project/projectSummary';
import { useServices } from '@/services/ServicesContext';
import { useAppStores } from '@/store/storeHooks';
import type { ProjectActionName } from './projectActions';

interface OpenDialog {
  kind: 'menu' | 'rename';
  summary: ProjectSummary;
  error?: string;
}

/** What the user can do from the project list, and the dialog that is open for it. */
export function useProjectCommands() {
  const navigation = useNavigation();
  const { dialogs, haptics, sharing } = useServices();
  const { projectList, settings, editProject } = useAppStores();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  // A press that arrives after the list has lost focus is ignored, so that one editor opens.
  function showCalculator(project: Project, isNew: boolean) {
    if (!navigation.isFocused()) return;
    editProject(project, { isNew });
    navigation.navigate('Calculator');
  }

  function createProject() {
    showCalculator(projectList.getState().createBlankProject(settings.getState().settings), true);
  }

  async function openProject({ id }: ProjectSummary) {
    const project = await projectList.getState().readProject(id);
    if (project) showCalculator(project, false);
  }

  async function duplicateProject({ id, name }: ProjectSummary) {
    if (await projectList.getState().duplicateProject(id)) return;
    showToast({ icon: 'alert-circle', text: `Couldn't read “${name}” to duplicate it` });
  }

  async function sendProject({ id, name }: ProjectSummary) {
    const showFailure = () => showToast({ icon: 'alert-circle', text: `Couldn't send “${name}”` });
    const project = await projectList.getState().readProject(id);
    if (!project) return showFailure();
    const text = encodeBackup({ projects: [project] }, new Date());
    await sharing.shareJsonFile(createFileName(name, 'json'), text).catch(showFailure);
  }

  async function confirmDeletion({ id, name }: Pick<ProjectSummary, 'id' | 'name'>) {
    if (!(await dialogs.confirmDeletion(`Delete “${name}”?`, "This can't be undone."))) return;
    haptics.signalDeletion();
    projectList.getState().deleteProject(id);
  }

  function runAction(name: ProjectActionName, summary: ProjectSummary) {
    setDialog(name === 'rename' ? { kind: 'rename', summary } : null);
    if (name === 'duplicate') duplicateProject(summary);
    if (name === 'send') sendProject(summary);
    if (name === 'delete') confirmDeletion(summary);
  }

  async function renameProject(summary: ProjectSummary, name: string) {
    const isRenamed = await projectList.getState().renameProject(summary.id, name);
    const error = "This project couldn't be read, so it keeps its name. Try again.";
    setDialog(isRenamed ? null : { kind: 'rename', summary, error });
  }

  return {
    dialog,
    showMenu: (summary: ProjectSummary) => setDialog({ kind: 'menu', summary }),
    closeDialog: () => setDialog(null),
    createProject,
    openProject,
    runAction,
    renameProject,
    confirmDeletion,
  };
}
