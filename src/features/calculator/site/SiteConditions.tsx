import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FieldLabel } from '@/components/form/FieldLabel';
import { useFormUiStore } from '@/components/form/formUiStore';
import { LengthFieldRow } from '@/components/form/LengthFieldRow';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Prose } from '@/components/ui/Prose';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { Touchable } from '@/components/ui/Touchable';
import { formatLength } from '@/domain/length/formatLength';
import { toSpokenText } from '@/domain/length/measurementText';
import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { abbreviateSiteConditions } from '@/domain/report/siteReport';
import { STRINGER_SPACINGS_MM } from '@/domain/stair/materials';
import { useEditor, useEditorStore, useLengthFormat } from '@/store/storeHooks';
import { OpeningOutcome, RunOutcome } from './SiteOutcomes';
import { TopMountPicker } from './TopMountPicker';

const TITLE = 'Site conditions';

export function SiteConditions() {
  const isExpanded = useStore(useFormUiStore(), (state) => state.isSiteExpanded);
  return (
    <RowGroup>
      <SiteHeader isExpanded={isExpanded} />
      {isExpanded && [
        <View key="topMount" style={styles.choiceRow}>
          <FieldLabel label="Top mount" helpKey="topMount" />
          <TopMountPicker />
        </View>,
        <LengthFieldRow key="lowerFlooring" fieldId="lowerFlooringMm" />,
        <LengthFieldRow key="upperFlooring" fieldId="upperFlooringMm" />,
        <LengthFieldRow key="upperFloorThickness" fieldId="upperFloorThicknessMm" />,
        <View key="openingLength">
          <LengthFieldRow fieldId="openingLengthMm" />
          <OpeningOutcome />
        </View>,
        <View key="availableRun">
          <LengthFieldRow fieldId="availableRunMm" subtitle="Not counting the landing" />
          <RunOutcome />
        </View>,
        <SpacingRow key="spacing" />,
      ]}
    </RowGroup>
  );
}

function SiteHeader({ isExpanded }: { isExpanded: boolean }) {
  const editor = useEditorStore();
  const formUi = useFormUiStore();
  const format = useLengthFormat();
  const summary =
    useEditor((state) => abbreviateSiteConditions(state.session.project, format)) ??
    'Top mount, flooring, opening, run';

  function toggleGroup() {
    const { session, activateField } = editor.getState();
    const isSiteFieldActive =
      session.activeFieldId && LENGTH_FIELDS[session.activeFieldId].group === 'site';
    if (isSiteFieldActive) activateField(null);
    formUi.setState({ isSiteExpanded: !isExpanded });
  }

  return (
    <Touchable
      accessibilityLabel={TITLE}
      accessibilityHint={toSpokenText(summary)}
      aria-expanded={isExpanded}
      onPress={toggleGroup}
      style={styles.header}
    >
      <View style={styles.headerText}>
        <AppText variant="rowTitle">{TITLE}</AppText>
        <Prose variant="detail" color="mutedText">
          {summary}
        </Prose>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="mutedText" />
    </Touchable>
  );
}

function SpacingRow() {
  const format = useLengthFormat();
  const spacingMm = useEditor((state) => state.session.project.maxStringerSpacingMm);
  const applyEdit = useEditor((state) => state.applyEdit);
  const label = 'Maximum stringer spacing';
  return (
    <View style={styles.choiceRow}>
      <FieldLabel label={label} helpKey="stringerSpacing" />
      <SegmentedPicker<number>
        accessibilityLabel={label}
        options={STRINGER_SPACINGS_MM.map((value) => ({
          value,
          label: formatLength(value, format),
        }))}
        value={spacingMm}
        onChange={(maxStringerSpacingMm) =>
          applyEdit((project) => ({ ...project, maxStringerSpacingMm }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  headerText: { flex: 1 },
  choiceRow: { gap: 10, paddingVertical: 12 },
});
