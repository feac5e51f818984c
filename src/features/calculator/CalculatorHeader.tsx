import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomDialog } from '@/components/shared/BottomDialog';
import { RenameForm } from '@/components/shared/RenameForm';
import { showToast } from '@/components/shared/ToastHost';
import { AppText } from '@/components/ui/AppText';
import { FadingPressable } from '@/components/ui/FadingPressable';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { SegmentedPicker, type PickerOption } from '@/components/ui/SegmentedPicker';
import { canUndo } from '@/domain/input/sessionQueries';
import type { Units } from '@/domain/length/units';
import { useFontScale } from '@/lib/layoutHooks';
import { SPACING } from '@/lib/theme';
import { useEditor, useEditorActions } from '@/store/storeHooks';

const UNITS_OPTIONS: PickerOption<Units>[] = [
  { value: 'imperial', label: 'in' },
  { value: 'metric', label: 'mm' },
];

export function CalculatorHeader() {
  const navigation = useNavigation();
  const units = useEditor((state) => state.session.project.units);
  const { switchUnits } = useEditorActions();
  const pickerWidth = Math.max(96, 72 * useFontScale());
  return (
    <View style={styles.header}>
      <RoundButton
        icon="chevron-back"
        isFilled={false}
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <ProjectTitle />
      <UndoButton />
      <SegmentedPicker
        accessibilityLabel="Units"
        options={UNITS_OPTIONS}
        value={units}
        onChange={switchUnits}
        style={{ width: pickerWidth }}
      />
    </View>
  );
}

function ProjectTitle() {
  const name = useEditor((state) => state.session.project.name);
  const { activateField, applyEdit } = useEditorActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = () => setIsRenaming(false);

  function openDialog() {
    activateField(null);
    setIsRenaming(true);
  }

  function renameProject(newName: string) {
    applyEdit('Rename', (project) => ({ ...project, name: newName }));
    closeDialog();
  }

  return (
    <>
      <FadingPressable
        accessibilityLabel={name}
        accessibilityHint="Renames the project"
        onPress={openDialog}
        style={styles.title}
      >
        <AppText variant="headerTitle" numberOfLines={1} style={styles.titleText}>
          {name}
        </AppText>
        <Icon name="pencil" size={13} color="mutedText" />
      </FadingPressable>
      {isRenaming && (
        <BottomDialog onRequestClose={closeDialog} isClosedByScrim={false}>
          <RenameForm projectName={name} onSave={renameProject} onCancel={closeDialog} />
        </BottomDialog>
      )}
    </>
  );
}

function UndoButton() {
  const isEnabled = useEditor((state) => canUndo(state.session));
  const { undoEdit } = useEditorActions();
  return (
    <RoundButton
      icon="arrow-undo-outline"
      isFilled={false}
      isRepeatable
      accessibilityLabel="Undo"
      disabled={!isEnabled}
      onPress={() => showToast({ icon: 'arrow-undo', text: `Undid: ${undoEdit()}` })}
      style={styles.undo}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: 2,
    paddingRight: SPACING.margin,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleText: { flexShrink: 1 },
  undo: { marginRight: 4 },
});
