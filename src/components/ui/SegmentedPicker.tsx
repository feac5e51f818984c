import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { useFontScale } from '@/lib/layoutHooks';
import { FONTS, RADII, usePalette } from '@/lib/theme';
import { useServices } from '@/services/ServicesContext';

export interface PickerOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedPickerProps<Value> {
  accessibilityLabel: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange: (value: Value, label: string) => void;
  style?: StyleProp<ViewStyle>;
}

// The iOS control finds a font by its PostScript name. For an expo-font alias it drops the colour too.
const SEGMENT_FONTS =
  Platform.OS === 'ios'
    ? { normal: 'DMSans-Medium', selected: 'DMSans-Bold' }
    : { normal: FONTS.sansMedium, selected: FONTS.sansBold };

export function SegmentedPicker<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedPickerProps<Value>) {
  const palette = usePalette();
  const { haptics } = useServices();
  const height = MIN_TOUCH_TARGET * Math.max(1, useFontScale());
  const labels = options.map((option) => option.label);

  function selectIndex(index: number) {
    const option = options[index];
    if (!option || option.value === value) return;
    haptics.signalSelection();
    onChange(option.value, option.label);
  }

  // Android uses each segment's test ID as its accessibility label. The library's types omit this.
  const androidLabelProps = { testIDS: labels };

  return (
    <View role="group" accessibilityLabel={accessibilityLabel} style={style}>
      <SegmentedControl
        {...androidLabelProps}
        values={labels}
        selectedIndex={options.findIndex((option) => option.value === value)}
        onChange={(event) => selectIndex(event.nativeEvent.selectedSegmentIndex)}
        backgroundColor={palette.recessed}
        tintColor={palette.capsule}
        fontStyle={{ fontFamily: SEGMENT_FONTS.normal, fontSize: 14, color: palette.mutedText }}
        activeFontStyle={{
          fontFamily: SEGMENT_FONTS.selected,
          fontWeight: 'normal',
          fontSize: 14,
          color: palette.onCapsule,
        }}
        sliderStyle={styles.slider}
        tabStyle={styles.segment}
        style={[styles.control, { height }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: RADII.field },
  slider: { borderRadius: RADII.field - 2 },
  segment: { alignSelf: 'stretch' },
});
