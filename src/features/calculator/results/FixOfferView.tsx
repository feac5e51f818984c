import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Prose } from '@/components/ui/Prose';
import type { Fix, FixOffer } from '@/domain/fixes/fixes';
import { useServices } from '@/services/ServicesContext';
import { useEditor, useIsResultCurrent } from '@/store/storeHooks';

export function FixOfferView({ fix, note }: FixOffer) {
  const { haptics } = useServices();
  const applyEdit = useEditor((state) => state.applyEdit);
  const isCurrent = useIsResultCurrent();
  if (!fix && note === null) return null;

  function applyFix({ edit }: Fix) {
    haptics.signalFix();
    applyEdit(edit);
  }

  return (
    <View style={styles.offer}>
      {fix && (
        <Button
          variant="tonal"
          label={fix.label}
          disabled={!isCurrent}
          onPress={() => applyFix(fix)}
        />
      )}
      {note !== null && <Prose variant="detail">{note}</Prose>}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 6, paddingBottom: 12 },
});
