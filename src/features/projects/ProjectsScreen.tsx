import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BottomDialog } from '@/components/shared/BottomDialog';
import { DrawingView } from '@/components/shared/DrawingView';
import { RenameForm } from '@/components/shared/RenameForm';
import { SaveFailureBanner } from '@/components/shared/SaveFailureBanner';
import { SettingsFailureNotice } from '@/components/shared/SettingsFailureNotice';
import { Button } from '@/components/ui/Button';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { createPlaceholderDrawing } from '@/domain/drawing/createPlaceholderDrawing';
import { SPACING } from '@/lib/theme';
import { useProjectList } from '@/store/storeHooks';
import { ProjectList } from './ProjectList';
import { ProjectMenu } from './ProjectMenu';
import { ReadFailureNotice } from './ReadFailureNotice';
import { useProjectCommands } from './useProjectCommands';

const EMPTY_LIST_DRAWING = createPlaceholderDrawing({ width: 232, height: 132 }, 6);

export function ProjectsScreen() {
  const isEmpty = useProjectList(
    (list) => list.summaries.length === 0 && list.unreadableProjects.length === 0,
  );
  const hasLoadFailed = useProjectList((list) => list.hasLoadFailed);
  useFocusEffect(useProjectList((list) => list.refreshList));
  const {
    dialog,
    showMenu,
    closeDialog,
    createProject,
    openProject,
    runAction,
    renameProject,
    confirmDeletion,
  } = useProjectCommands();
  const newProjectButton = (
    <Button variant="capsule" icon="add" label="New project" onPress={createProject} />
  );

  return (
    <Screen>
      <ScreenTitle>Projects</ScreenTitle>
      <SaveFailureBanner />
      <ReadFailureNotice />
      <SettingsFailureNotice />
      {isEmpty ? (
        <MessageView
          illustration={<DrawingView drawing={EMPTY_LIST_DRAWING} />}
          title={hasLoadFailed ? 'No stairs to show' : 'No stairs yet'}
          text="Measure floor to floor. Stairmark works out every cut and checks it against your code."
          action={newProjectButton}
        />
      ) : (
        <>
          <ProjectList
            onOpen={openProject}
            onShowMenu={showMenu}
            onAction={runAction}
            onDeleteUnreadable={confirmDeletion}
          />
          <View style={[screenStyles.column, styles.buttonBar]}>{newProjectButton}</View>
        </>
      )}
      {dialog && (
        <BottomDialog onRequestClose={closeDialog} isClosedByScrim={dialog.kind === 'menu'}>
          {dialog.kind === 'menu' ? (
            <ProjectMenu
              projectName={dialog.summary.name}
              onAction={(name) => runAction(name, dialog.summary)}
              onCancel={closeDialog}
            />
          ) : (
            <RenameForm
              projectName={dialog.summary.name}
              saveError={dialog.error}
              onSave={(name) => renameProject(dialog.summary, name)}
              onCancel={closeDialog}
            />
          )}
        </BottomDialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttonBar: { paddingVertical: SPACING.betweenCards },
});
