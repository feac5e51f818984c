import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Prose } from '@/components/ui/Prose';
import type { Fix, FixContext, FixOffer } from '@/domain/fixes/fixOffer';
import { useServices } from '@/services/ServicesContext';
import {
  useDisplayedStair,
  useEditor,
  useEditorActions,
  useIsResultCurrent,
  useLengthFormat,
} from '@/store/storeHooks';

interface FixOfferViewProps {
  /** Returns the offer for the displayed stair, or null if there is nothing to offer. */
  findOffer: (context: FixContext) => FixOffer | null;
  style?: StyleProp<ViewStyle>;
}

export function FixOfferView({ findOffer, style }: FixOfferViewProps) {
  const { haptics } = useServices();
  const { applyEdit } = useEditorActions();
  const project = useEditor((state) => state.session.displayedProject);
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const isCurrent = useIsResultCurrent();
  const offer = stair && findOffer({ project, stair, format });
  if (!offer || (!offer.fix && offer.note === null)) return null;
  const { fix, note } = offer;

  function applyFix({ label, edit }: Fix) {
    haptics.signalFix();
    applyEdit(label, edit);
  }

  return (
    <View style={[styles.offer, style]}>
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

export const offerStyles = StyleSheet.create({
  inRow: { paddingBottom: 12 },
  inNotice: { paddingTop: 6 },
});

const styles = StyleSheet.create({
  offer: { gap: 6 },
});
