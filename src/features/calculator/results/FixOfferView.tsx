import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Prose } from '@/components/ui/Prose';
import type { Fix, FixContext, FixOffer } from '@/domain/fixes/fixOffer';
import { createStyleHook } from '@/lib/theme';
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
  /** True inside a notice, and false under a row of a card. */
  isInNotice?: boolean;
}

export function FixOfferView({ findOffer, isInNotice }: FixOfferViewProps) {
  const styles = useStyles();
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
    <View style={isInNotice ? styles.inNotice : styles.inRow}>
      {fix && (
        <Button
          variant="tonal"
          label={fix.label}
          disabled={!isCurrent}
          onPress={() => applyFix(fix)}
          style={isInNotice && styles.noticeButton}
        />
      )}
      {note !== null && <Prose variant="detail">{note}</Prose>}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  inRow: { gap: 6, paddingBottom: 12 },
  inNotice: { gap: 6, paddingTop: 6 },
  noticeButton: { backgroundColor: palette.surface },
}));
