import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '@/components/form/FieldLabel';
import { useTrackedView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/ui/TextField';
import { parseProjectName } from '@/domain/project/projectName';
import { useEditor } from '@/store/storeHooks';

export function NameFieldRow() {
  const name = useEditor((state) => state.session.project.name);
  const applyEdit = useEditor((state) => state.applyEdit);
  const activateField = useEditor((state) => state.activateField);
  const [text, setText] = useState(name);
  const [nameAtFocus, setNameAtFocus] = useState(name);
  const [isFocused, setIsFocused] = useState(false);
  const parsed = parseProjectName(text);
  const error = parsed.ok ? null : parsed.message;
  const viewRef = useTrackedView(isFocused);

  function startEditing() {
    activateField(null);
    setNameAtFocus(name);
    setIsFocused(true);
  }

  // As with lengths, invalid text restores the earlier name instead of leaving a prefix of it.
  function enterName(newText: string) {
    const result = parseProjectName(newText);
    setText(newText);
    applyEdit((project) => ({ ...project, name: result.ok ? result.name : nameAtFocus }));
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.row}>
      <FieldLabel label="Project name" helpKey="name" />
      <TextField
        accessibilityLabel="Project name"
        selectTextOnFocus
        value={text}
        error={error}
        onFocus={startEditing}
        onBlur={() => setIsFocused(false)}
        onChangeText={enterName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
});
