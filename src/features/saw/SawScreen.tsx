import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { createElevationDrawing } from '@/domain/drawing/createElevationDrawing';
import { describeElevation } from '@/domain/drawing/describeElevation';
import { NO_STRINGER_ADVISORY } from '@/domain/report/advisories';
import { hasStringer } from '@/domain/stair/stairQueries';
import { useAppSize, useMeasuredSize } from '@/lib/layoutHooks';
import { SAW_PALETTE } from '@/lib/palettes';
import { PaletteContext } from '@/lib/theme';
import { useServices } from '@/services/ServicesContext';
import { useCurrentStair, useLengthFormat } from '@/store/storeHooks';
import { SawAlerts } from './SawAlerts';
import { SawGuide } from './SawGuide';
import { StepDrawing } from './StepDrawing';

export function SawScreen() {
  const { display } = useServices();

  useEffect(() => {
    display.setKeepAwake(true);
    display.setRotationAllowed(true);
    return () => {
      display.setKeepAwake(false);
      display.setRotationAllowed(false);
    };
  }, [display]);

  // A full-screen modal on iOS detaches the root view, whose provider keeps its portrait insets.
  return (
    <SafeAreaProvider style={styles.screen}>
      <PaletteContext value={SAW_PALETTE}>
        <StatusBar style="light" />
        <SawContent />
      </PaletteContext>
    </SafeAreaProvider>
  );
}

function SawContent() {
  const navigation = useNavigation();
  const stair = useCurrentStair();
  const format = useLengthFormat();
  const insets = useSafeAreaInsets();
  const { size, onLayout } = useMeasuredSize(useAppSize());
  const margins = {
    marginTop: insets.top + 6,
    marginRight: insets.right + SAW_MARGIN,
    marginBottom: Math.max(insets.bottom, 8),
    marginLeft: insets.left + SAW_MARGIN,
  };
  const header = (
    <View style={styles.header}>
      <RoundButton icon="close" accessibilityLabel="Close" onPress={() => navigation.goBack()} />
      <SawAlerts stair={stair} format={format} />
    </View>
  );

  return (
    <View onLayout={onLayout} style={[styles.content, margins]}>
      {hasStringer(stair) ? (
        <SawGuide stair={stair} format={format} size={size} header={header} />
      ) : (
        <>
          {header}
          <StepDrawing
            label={describeElevation(stair, format)}
            createDrawing={(frame) => createElevationDrawing(stair, format, frame)}
          />
          <Notice {...NO_STRINGER_ADVISORY} />
        </>
      )}
    </View>
  );
}

const SAW_MARGIN = 12;

const styles = StyleSheet.create({
  screen: { backgroundColor: SAW_PALETTE.canvas },
  content: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
