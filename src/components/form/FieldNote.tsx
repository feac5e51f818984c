import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { useEditor } from '@/store/storeHooks';
import { Prose } from '../ui/Prose';
import { TextLink } from '../ui/TextLink';
import type { LengthFieldView } from './useLengthField';

/** The line under a field: how its text was read, else a reset link, else what its default is. */
export function FieldNote({ fieldId, echo, resetLabel, defaultNote }: LengthFieldView) {
  const resetField = useEditor((state) => state.resetField);
  if (echo === null && resetLabel !== null) {
    return (
      <TextLink
        label={resetLabel}
        accessibilityHint={LENGTH_FIELDS[fieldId].label}
        onPress={() => resetField(fieldId)}
      />
    );
  }
  return (
    <Prose variant="detail" color="mutedText">
      {echo ?? defaultNote}
    </Prose>
  );
}
