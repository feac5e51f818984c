import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Prose } from '@/components/ui/Prose';
import { Section } from '@/components/ui/Section';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { LOCAL_LIMIT_PRESETS, type LocalLimitPreset } from '@/domain/codes/localLimits';
import { isDeepEqual } from '@/domain/json';
import { fillLengths } from '@/domain/length/fillLengths';
import { toSpokenText } from '@/domain/length/measurementText';
import { getLocalLimits } from '@/domain/project/fieldValues';
import { setLocalLimits } from '@/domain/project/projectEdits';
import { useServices } from '@/services/ServicesContext';
import { useEditor, useEditorActions, useLengthFormat } from '@/store/storeHooks';

export function LimitPresets() {
  const format = useLengthFormat();
  const { haptics } = useServices();
  const { applyEdit } = useEditorActions();
  const presets = useEditor(({ session }) => LOCAL_LIMIT_PRESETS[session.project.codeId]);
  const limits = useEditor(({ session }) => getLocalLimits(session.project));
  if (!presets) return null;

  /** Leaves the limits that the preset does not name, and their source, as they are. */
  function selectPreset({ lengths }: LocalLimitPreset) {
    haptics.signalSelection();
    applyEdit('Local limit preset', (project) =>
      setLocalLimits(project, { ...getLocalLimits(project), ...lengths }),
    );
  }

  return (
    <Section title="Common amendments">
      <View style={styles.cards}>
        {presets.map((preset) => {
          const title = fillLengths(preset.title, format);
          return (
            <SelectableCard
              key={title}
              accessibilityLabel={toSpokenText(`${title}, ${preset.description}`)}
              isSelected={isDeepEqual(limits, { ...limits, ...preset.lengths })}
              onPress={() => selectPreset(preset)}
              style={styles.card}
            >
              <Prose variant="rowTitle">{title}</Prose>
              <AppText variant="detail" color="mutedText">
                {preset.description}
              </AppText>
            </SelectableCard>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: 8 },
  card: { gap: 2, padding: 12 },
});
