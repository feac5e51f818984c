import { StyleSheet, View } from 'react-native';
import { RowNote } from '@/components/form/FormRow';
import { BottomDialog } from '@/components/shared/BottomDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { screenStyles } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { BACKUP_FAILURE_TEXTS, describeRestorePlan } from '@/domain/backup/describeRestore';
import { hasAdditions, type RestorePlan } from '@/domain/backup/planRestore';
import type { RestorePreparation } from '@/store/backups';
import { ActionRow } from './ActionRow';
import { useBackupCommands } from './useBackupCommands';

export function BackupSection() {
  const { runningTask, preparation, backUpProjects, chooseBackup, restoreBackup, closeDialog } =
    useBackupCommands();
  const restoreDetails = { read: 'Reading the file…', restore: 'Restoring…', backUp: null };
  const restoreDetail = runningTask && restoreDetails[runningTask];
  return (
    <Section title="Your projects">
      <RowGroup>
        <ActionRow
          icon="share-outline"
          label="Back up"
          detail={
            runningTask === 'backUp'
              ? 'Creating the file…'
              : 'Every project and your settings, in one file'
          }
          isBusy={runningTask === 'backUp'}
          disabled={runningTask !== null}
          onPress={backUpProjects}
        />
        <ActionRow
          icon="download-outline"
          label="Restore"
          detail={restoreDetail ?? 'From a backup, or a project sent to you'}
          isBusy={restoreDetail !== null}
          disabled={runningTask !== null}
          onPress={chooseBackup}
        />
      </RowGroup>
      {preparation && (
        <BottomDialog onRequestClose={closeDialog} isClosedByScrim>
          <RestoreSummary
            preparation={preparation}
            onRestore={restoreBackup}
            onClose={closeDialog}
          />
        </BottomDialog>
      )}
    </Section>
  );
}

interface RestoreSummaryProps {
  preparation: RestorePreparation;
  onRestore: (plan: RestorePlan) => void;
  onClose: () => void;
}

/** Says what a restore will add before it writes, or why the file cannot be restored. */
function RestoreSummary({ preparation, onRestore, onClose }: RestoreSummaryProps) {
  const plan = preparation.ok && hasAdditions(preparation.plan) ? preparation.plan : null;
  const sentences = preparation.ok
    ? describeRestorePlan(preparation.plan)
    : [BACKUP_FAILURE_TEXTS[preparation.reason]];
  const emptyTitle = preparation.ok ? 'Nothing to add' : "Couldn't restore this file";
  return (
    <>
      <AppText role="heading" variant="headerTitle">
        {plan ? 'Restore this backup?' : emptyTitle}
      </AppText>
      <RowGroup>
        {sentences.map((sentence) => (
          <AppText key={sentence} style={styles.sentence}>
            {sentence}
          </AppText>
        ))}
      </RowGroup>
      <RowNote>
        {plan
          ? 'No project on this phone is overwritten or deleted.'
          : 'Nothing on this phone has changed.'}
      </RowNote>
      <View style={styles.buttons}>
        <Button
          variant={plan ? 'plain' : 'capsule'}
          label={plan ? 'Cancel' : 'Close'}
          onPress={onClose}
          style={screenStyles.fill}
        />
        {plan && (
          <Button
            variant="capsule"
            label="Restore now"
            onPress={() => onRestore(plan)}
            style={screenStyles.fill}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sentence: { paddingVertical: 12 },
  buttons: { flexDirection: 'row', gap: 10 },
});
