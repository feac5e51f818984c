import { StyleSheet } from 'react-native';
import { CodePicker } from '@/components/form/CodePicker';
import { FormScrollView } from '@/components/form/FormScrollView';
import { Keypad } from '@/components/form/Keypad';
import { LengthFieldRow } from '@/components/form/LengthFieldRow';
import { ResultSection } from '@/components/form/ResultSection';
import { TextFieldRow } from '@/components/form/TextFieldRow';
import { SheetScreen } from '@/components/shared/SheetScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { BUILDING_CODES } from '@/domain/codes/buildingCodes';
import { NO_LOCAL_LIMITS } from '@/domain/codes/localLimits';
import { formatMaximum, formatMinimum } from '@/domain/length/formatLength';
import { isLengthField } from '@/domain/project/lengthFields';
import { setLocalLimits } from '@/domain/project/projectEdits';
import { getVerdict } from '@/domain/report/verdict';
import {
  EditorContext,
  useDisplayedStair,
  useEditor,
  useEditorActions,
  useLengthFormat,
} from '@/store/storeHooks';
import { LimitPresets } from './LimitPresets';
import { useLimitsEditor } from './useLimitsEditor';

export function LocalLimitsScreen({
  route,
}: {
  route: { params: ReactNavigation.RootParamList['LocalLimits'] };
}) {
  const { scope } = route.params;
  return (
    <EditorContext value={useLimitsEditor(scope)}>
      <SheetScreen title="Local limits">
        <LocalLimitsForm isForSettings={scope === 'settings'} />
      </SheetScreen>
    </EditorContext>
  );
}

function LocalLimitsForm({ isForSettings }: { isForSettings: boolean }) {
  const format = useLengthFormat();
  const { applyEdit } = useEditorActions();
  const codeId = useEditor(({ session }) => session.project.codeId);
  const hasLimits = useEditor(({ session }) => codeId in session.project.localLimits);
  const isKeypadOpen = useEditor(({ session }) => isLengthField(session.activeFieldId));
  const { name, limits } = BUILDING_CODES[codeId];

  return (
    <>
      <FormScrollView>
        <AppText color="mutedText" style={styles.introduction}>
          {isForSettings
            ? 'New projects start with these limits. Existing projects keep their own.'
            : `Where your building authority has changed ${name}, enter its limits for this project.`}
        </AppText>
        {isForSettings && <CodePicker />}
        <LimitPresets />
        <RowGroup>
          <LengthFieldRow
            fieldId="riserMaxMm"
            note={`${name}: ${formatMaximum(limits.riser.max, format)}`}
          />
          <LengthFieldRow
            fieldId="goingMinMm"
            note={`${name}: ${formatMinimum(limits.going.min, format)}`}
          />
          <LengthFieldRow
            fieldId="headroomMinMm"
            note={`${name}: ${formatMinimum(limits.headroom.min, format)}`}
          />
          <TextFieldRow fieldId="sourceName" />
        </RowGroup>
        <ResultSection>
          <VerdictNotice />
        </ResultSection>
        <Button
          variant="plain"
          label={`Reset to ${name}`}
          disabled={!hasLimits}
          onPress={() =>
            applyEdit('Reset local limits', (project) => setLocalLimits(project, NO_LOCAL_LIMITS))
          }
        />
      </FormScrollView>
      {isKeypadOpen && <Keypad />}
    </>
  );
}

function VerdictNotice() {
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  return stair && <Notice {...getVerdict(stair, format)} />;
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: 4 },
});
