import { StyleSheet } from 'react-native';
import { toSpokenText } from '@/domain/length/measurementText';
import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { useEditorActions } from '@/store/storeHooks';
import { FadingPressable } from '../ui/FadingPressable';
import { Icon } from '../ui/Icon';
import type { LengthFieldView } from './useLengthField';

/** Returns an edited field to its default. It renders nothing for a field that holds that. */
export function ResetButton({ field: { fieldId, resetValue } }: { field: LengthFieldView }) {
  const { resetField } = useEditorActions();
  if (resetValue === null) return null;
  return (
    <FadingPressable
      accessibilityLabel={toSpokenText(`Reset to ${resetValue}`)}
      accessibilityHint={LENGTH_FIELDS[fieldId].label}
      onPress={() => resetField(fieldId)}
      style={styles.button}
    >
      <Icon name="refresh" size={18} color="mutedText" />
    </FadingPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', transform: [{ scaleX: -1 }] },
});
