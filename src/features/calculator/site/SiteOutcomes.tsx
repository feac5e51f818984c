import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Prose } from '@/components/ui/Prose';
import { findRunFix } from '@/domain/fixes/fixes';
import { describeOpening, describeRunFit } from '@/domain/report/siteReport';
import { useDisplayedStair, useLengthFormat } from '@/store/storeHooks';
import { FixOfferView } from '../results/FixOfferView';

export function OpeningOutcome() {
  const stair = useDeferredValue(useDisplayedStair());
  const format = useLengthFormat();
  return <Outcome text={stair && describeOpening(stair, format)} />;
}

export function RunOutcome() {
  const stair = useDeferredValue(useDisplayedStair());
  const format = useLengthFormat();
  const offer = stair && findRunFix(stair, format);
  return (
    <View>
      <Outcome text={stair && describeRunFit(stair, format)} />
      {offer && <FixOfferView {...offer} />}
    </View>
  );
}

function Outcome({ text }: { text: string | null }) {
  if (text === null) return null;
  return (
    <Prose variant="detail" style={styles.outcome}>
      {text}
    </Prose>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingBottom: 12 },
});
