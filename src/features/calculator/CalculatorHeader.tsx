import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { SegmentedPicker, type PickerOption } from '@/components/ui/SegmentedPicker';
import type { Units } from '@/domain/length/units';
import { useFontScale } from '@/lib/layoutHooks';
import { SPACING } from '@/lib/theme';
import { useEditor } from '@/store/storeHooks';

const UNITS_OPTIONS: PickerOption<Units>[] = [
  { value: 'imperial', label: 'in' },
  { value: 'metric', label: 'mm' },
];

export function CalculatorHeader() {
  const navigation = useNavigation();
  const name = useEditor((state) => state.session.project.name);
  const units = useEditor((state) => state.session.project.units);
  const applyEdit = useEditor((state) => state.applyEdit);
  const pickerWidth = Math.max(96, 72 * useFontScale());
  return (
    <View style={styles.header}>
      <RoundButton
        icon="chevron-back"
        isFilled={false}
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="headerTitle" numberOfLines={1} style={styles.title}>
        {name}
      </AppText>
      <SegmentedPicker
        accessibilityLabel="Units"
        options={UNITS_OPTIONS}
        value={units}
        onChange={(value) => applyEdit((project) => ({ ...project, units: value }))}
        style={{ width: pickerWidth }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: 2,
    paddingRight: SPACING.margin,
  },
  title: { flex: 1, marginRight: 10 },
});
