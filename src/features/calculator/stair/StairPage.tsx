import { StyleSheet, View } from 'react-native';
import { CodePicker } from '@/components/form/CodePicker';
import { LengthFieldRow } from '@/components/form/LengthFieldRow';
import { ResultSection } from '@/components/form/ResultSection';
import { RowGroup } from '@/components/ui/Card';
import { Notice, NoticeList } from '@/components/ui/Notice';
import { Prose } from '@/components/ui/Prose';
import { screenStyles } from '@/components/ui/Screen';
import { findSiteFix } from '@/domain/fixes/siteFixes';
import { getProjectBeforeCodeSwitch } from '@/domain/input/sessionQueries';
import { listWarnings, NO_STRINGER_ADVISORY } from '@/domain/report/advisories';
import { describeCodeSwitch } from '@/domain/report/describeRiserCount';
import { formatShortfall } from '@/domain/report/verdict';
import { hasStringer } from '@/domain/stair/stairQueries';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { useDisplayedStair, useEditor, useLengthFormat } from '@/store/storeHooks';
import { CodeChecks } from '../results/CodeChecks';
import { CutSheet } from '../results/CutSheet';
import { FixOfferView } from '../results/FixOfferView';
import { RiserOptions } from '../results/RiserOptions';
import { PrimaryFields } from './PrimaryFields';

export function StairPage({ width, hasCutSheet }: { width: number; hasCutSheet: boolean }) {
  return (
    <>
      <PrimaryFields width={width} />
      <View>
        <CodePicker />
        <CodeSwitchNote />
      </View>
      {hasCutSheet && <CutSheet width={width} />}
      <ResultSection style={screenStyles.cards}>
        <StairWarnings />
        <RiserOptions width={width} />
      </ResultSection>
      <RowGroup>
        <LengthFieldRow fieldId="targetRiserMm" note="Optional: the tallest you want" />
      </RowGroup>
      <ResultSection style={screenStyles.cards}>
        <CodeChecks />
      </ResultSection>
    </>
  );
}

function CodeSwitchNote() {
  const format = useLengthFormat();
  const note = useEditor(({ session }) => {
    const before = getProjectBeforeCodeSwitch(session);
    return before && describeCodeSwitch(before, session.project, format);
  });
  useAnnouncement(note);
  if (note === null) return null;
  return (
    <Prose variant="detail" color="mutedText" style={styles.codeSwitchNote}>
      {note}
    </Prose>
  );
}

function StairWarnings() {
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  if (!stair) return null;
  const shortfall = formatShortfall(stair, format);
  return (
    <>
      {shortfall !== null && (
        <Notice
          kind="warning"
          title="It doesn't fit"
          text={`The stair is ${shortfall} longer than the available run.`}
        >
          <FixOfferView findOffer={findSiteFix} isInNotice />
        </Notice>
      )}
      <NoticeList
        advisories={[
          ...listWarnings(stair, format),
          hasStringer(stair) ? null : NO_STRINGER_ADVISORY,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  codeSwitchNote: { marginTop: 4, marginBottom: -4, marginHorizontal: 4 },
});
