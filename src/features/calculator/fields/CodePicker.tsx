import { StyleSheet, View } from 'react-native';
import { CODE_OPTIONS } from '@/components/shared/codeOptions';
import { InfoButton } from '@/components/shared/HelpTarget';
import { AppText } from '@/components/ui/AppText';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { BUILDING_CODES, describeCodeScope } from '@/domain/codes/buildingCodes';
import { applyCodeChange } from '@/domain/project/projectEdits';
import { useEditor } from '@/store/storeHooks';

export function CodePicker() {
  const codeId = useEditor((state) => state.session.project.codeId);
  const applyEdit = useEditor((state) => state.applyEdit);
  return (
    <View style={styles.picker}>
      <SegmentedPicker
        accessibilityLabel="Building code"
        options={CODE_OPTIONS}
        value={codeId}
        onChange={(value) => applyEdit((project) => applyCodeChange(project, value))}
        style={styles.control}
      />
      <View style={styles.scope}>
        <AppText variant="detail" color="mutedText" style={styles.scopeText}>
          {describeCodeScope(BUILDING_CODES[codeId])}
        </AppText>
        <InfoButton helpKey="code" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  // Raised, so that the info button's target does not cover the last segment.
  control: { zIndex: 1 },
  scope: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 4, paddingRight: 13 },
  scopeText: { flex: 1 },
});
