import { StyleSheet, View } from 'react-native';
import { FormRow } from '@/components/form/FormRow';
import { AppText } from '@/components/ui/AppText';
import { SelectableCard } from '@/components/ui/SelectableCard';
import {
  applyTreadPreset,
  findTreadPreset,
  TREAD_PRESETS,
  type TreadPreset,
} from '@/domain/project/treadPresets';
import { useServices } from '@/services/ServicesContext';
import { useEditor, useEditorActions, useLengthFormat } from '@/store/storeHooks';

/** The presets fill the fields below. Other leads to the board width. */
export function TreadStockPicker() {
  const format = useLengthFormat();
  const { haptics } = useServices();
  const { activateField, applyEdit } = useEditorActions();
  const selectedPreset = useEditor((state) => findTreadPreset(state.session.project));

  function getLabel({ name, sizes }: TreadPreset): string {
    const metricName = `${Math.round(sizes.treadThicknessMm)}×${Math.round(sizes.treadBoardWidthMm)}`;
    return format.units === 'metric' ? metricName : name;
  }

  function selectPreset(preset: TreadPreset) {
    haptics.signalSelection();
    applyEdit(`Treads: ${getLabel(preset)}`, (project) => applyTreadPreset(project, preset));
  }

  return (
    <FormRow label="Treads" helpKey="treadStock" isStacked>
      <View style={styles.cards}>
        {TREAD_PRESETS.map((preset) => (
          <StockCard
            key={preset.name}
            label={getLabel(preset)}
            isSelected={preset === selectedPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <StockCard
          label="Other"
          isSelected={!selectedPreset}
          onPress={() => activateField('treadBoardWidthMm')}
        />
      </View>
    </FormRow>
  );
}

function StockCard({
  label,
  ...props
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}) {
  return (
    <SelectableCard isInset accessibilityLabel={label} {...props}>
      <AppText variant="detailBold" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: 6 },
});
