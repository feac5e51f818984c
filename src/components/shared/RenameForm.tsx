import { useState } from 'react';
import { View } from 'react-native';
import { parseText, TEXT_FIELDS } from '@/domain/project/textFields';
import { createStyleHook } from '@/lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface RenameFormProps {
  projectName: string;
  saveError?: string;
  onSave: (name: string) => void;
  onCancel: () => void;
}

export function RenameForm({ projectName, saveError, onSave, onCancel }: RenameFormProps) {
  const styles = useStyles();
  const [text, setText] = useState(projectName);
  const parsed = parseText(text, TEXT_FIELDS.name);
  const saveName = () => parsed.ok && onSave(parsed.text);
  return (
    <>
      <AppText role="heading" variant="headerTitle">
        Rename project
      </AppText>
      <TextField
        accessibilityLabel="Project name"
        placeholder="Project name"
        autoFocus
        selectTextOnFocus
        value={text}
        error={parsed.ok ? saveError : parsed.message}
        onChangeText={setText}
        onSubmitEditing={saveName}
        style={styles.input}
      />
      <View style={styles.buttons}>
        <Button variant="plain" label="Cancel" onPress={onCancel} style={styles.button} />
        <Button
          variant="capsule"
          label="Save"
          disabled={!parsed.ok}
          onPress={saveName}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: { backgroundColor: palette.surface },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
}));
