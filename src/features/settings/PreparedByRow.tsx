import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowNote } from '@/components/form/FormRow';
import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { PREPARED_BY_RULES } from '@/domain/project/settings';
import { parseText } from '@/domain/project/textFields';
import { useAppStores, useSetting } from '@/store/storeHooks';

/** Valid text is saved as it is typed. Invalid text stays in the field, over the earlier value. */
export function PreparedByRow() {
  const { changeSettings } = useAppStores().settings.getState();
  const preparedBy = useSetting('preparedBy');
  const [draft, setDraft] = useState<{ text: string; valueAtFocus: string } | null>(null);
  const parsed = parseText(draft?.text ?? preparedBy, PREPARED_BY_RULES);
  const { label, maxLength } = PREPARED_BY_RULES;

  function enterText(text: string) {
    const valueAtFocus = draft?.valueAtFocus ?? preparedBy;
    const result = parseText(text, PREPARED_BY_RULES);
    setDraft({ text, valueAtFocus });
    changeSettings({ preparedBy: result.ok ? result.text : valueAtFocus });
  }

  return (
    <View style={styles.row}>
      <View>
        <AppText variant="rowTitle">{label}</AppText>
        <RowNote>{`Printed on every PDF. Up to ${maxLength} characters.`}</RowNote>
      </View>
      <TextField
        accessibilityLabel={label}
        placeholder="Your name or company"
        value={draft?.text ?? preparedBy}
        error={parsed.ok ? null : parsed.message}
        onChangeText={enterText}
        onBlur={() => parsed.ok && setDraft(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 14 },
});
