import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { findTargetForRiserCount, setFieldValue } from '@/domain/project/projectEdits';
import { useServices } from '@/services/ServicesContext';
import type { EditorSlice } from '@/store/editorStore';
import { useEditor, useEditorStore, useIsResultCurrent } from '@/store/storeHooks';

export function RiserStepper() {
  return (
    <View style={styles.stepper}>
      <StepButton label="One riser fewer" countChange={-1} />
      <StepButton label="One riser more" countChange={1} />
    </View>
  );
}

function StepButton({ label, countChange }: { label: string; countChange: number }) {
  const { haptics } = useServices();
  const editor = useEditorStore();
  const hasTarget = useEditor((state) => findTarget(state, countChange) !== null);
  const isEnabled = useDeferredValue(useIsResultCurrent() && hasTarget);

  function changeRiserCount() {
    const targetMm = findTarget(editor.getState(), countChange);
    if (targetMm === null) return;
    haptics.signalSelection();
    editor.getState().applyEdit((project) => setFieldValue(project, 'targetRiserMm', targetMm));
  }

  return (
    <Button
      variant="onPanel"
      label={label}
      disabled={!isEnabled}
      onPress={changeRiserCount}
      style={styles.button}
    />
  );
}

function findTarget({ session, stair }: EditorSlice, countChange: number): number | null {
  return stair && findTargetForRiserCount(session.project, stair.riserCount + countChange);
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: 10, marginTop: 2 },
  button: { flex: 1 },
});
