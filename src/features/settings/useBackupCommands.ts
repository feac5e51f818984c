import { useState } from 'react';
import { showToast } from '@/components/shared/ToastHost';
import { createBackupFileName } from '@/domain/backup/backupFile';
import type { RestorePlan } from '@/domain/backup/planRestore';
import { formatCount } from '@/domain/length/formatLength';
import { useServices } from '@/services/ServicesContext';
import type { RestorePreparation } from '@/store/backups';
import { useAppStores } from '@/store/storeHooks';

type BackupTask = 'backUp' | 'read' | 'restore';

/** Back up and Restore: the task that is running, and the restore that awaits an answer. */
export function useBackupCommands() {
  const { sharing } = useServices();
  const { backups, projectList, saveStatus, flushWrites } = useAppStores();
  const [runningTask, setRunningTask] = useState<BackupTask | null>(null);
  const [preparation, setPreparation] = useState<RestorePreparation | null>(null);

  async function runTask(task: BackupTask, failureText: string, runSteps: () => Promise<void>) {
    setRunningTask(task);
    // A large file blocks the thread, so the busy state is drawn first.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    await runSteps().catch(() => showToast({ icon: 'alert-circle', text: failureText }));
    projectList.getState().refreshList();
    setRunningTask(null);
  }

  const backUpProjects = () =>
    runTask('backUp', "Couldn't create the backup", async () => {
      const { text, omittedCount } = await backups.createBackup();
      await sharing.shareJsonFile(createBackupFileName(new Date()), text);
      if (omittedCount === 0) return;
      showToast({
        icon: 'warning',
        text: `Left out ${formatCount(omittedCount, 'project')} that couldn't be read`,
      });
    });

  async function chooseBackup() {
    const file = await sharing.pickFile();
    if (!file) return;
    await runTask('read', "Couldn't read the backup", async () =>
      setPreparation(await backups.prepareRestore(file)),
    );
  }

  function restoreBackup(plan: RestorePlan) {
    setPreparation(null);
    runTask('restore', "Couldn't restore the backup", async () => {
      backups.applyRestore(plan);
      await flushWrites();
      // After a failed write, the "Not saved" banner offers Retry.
      if (saveStatus.getState().hasFailed) return;
      const count = plan.newProjects.length + plan.copies.length;
      showToast({ icon: 'checkmark-circle', text: `Restored ${formatCount(count, 'project')}` });
    });
  }

  return {
    runningTask,
    preparation,
    backUpProjects,
    chooseBackup,
    restoreBackup,
    closeDialog: () => setPreparation(null),
  };
}
