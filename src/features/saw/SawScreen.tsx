import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DrawingView } from '@/components/shared/DrawingView';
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
import { SawFigures } from './SawFigures';
import { getSawLayout, SAW_GAP, SAW_MARGIN } from './sawLayout';

/** A full-screen modal on iOS detaches the root view, whose provider keeps its portrait insets. */
export function SawScreen() {
  return (
    <SafeAreaProvider>
      <SawContent />
    </SafeAreaProvider>
  );
}

function SawContent() {
  const navigation = useNavigation();
  const { display } = useServices();
  const stair = useCurrentStair();
  const format = useLengthFormat();
  const insets = useSafeAreaInsets();
  const { size, onLayout } = useMeasuredSize(useAppSize());
  const { isLandscape, figuresWidth, maxFigureSize, diagram } = getSawLayout(size);
  const { size: diagramSize, onLayout: onDiagramLayout } = useMeasuredSize(diagram);

  useEffect(() => {
    display.setKeepAwake(true);
    display.setRotationAllowed(true);
    return () => {
      display.setKeepAwake(false);
      display.setRotationAllowed(false);
    };
  }, [display]);

  const insetStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <PaletteContext value={SAW_PALETTE}>
      <StatusBar style="light" />
      <View style={[styles.screen, insetStyle]}>
        <View onLayout={onLayout} style={styles.fill}>
          <ScrollView
            contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
          >
            <View style={isLandscape ? styles.fill : styles.grow}>
              <SawAlerts stair={stair} format={format} />
              <View
                accessible
                role="img"
                accessibilityLabel={describeElevation(stair, format)}
                onLayout={onDiagramLayout}
                style={styles.diagram}
              >
                <View style={StyleSheet.absoluteFill}>
                  <DrawingView drawing={createElevationDrawing(stair, format, diagramSize)} />
                </View>
              </View>
            </View>
            <View style={[styles.figures, { width: figuresWidth }]}>
              {hasStringer(stair) ? (
                <SawFigures
                  stair={stair}
                  format={format}
                  width={figuresWidth}
                  maxFigureSize={maxFigureSize}
                />
              ) : (
                <Notice {...NO_STRINGER_ADVISORY} />
              )}
            </View>
          </ScrollView>
          <RoundButton
            icon="close"
            accessibilityLabel="Close"
            onPress={() => navigation.goBack()}
            style={styles.close}
          />
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SAW_PALETTE.canvas },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SAW_GAP, paddingHorizontal: SAW_MARGIN, paddingVertical: 10 },
  landscapeContent: { flexDirection: 'row' },
  diagram: { flexGrow: 1, minHeight: 96 },
  figures: { justifyContent: 'center' },
  close: { position: 'absolute', top: 10, left: SAW_MARGIN },
});
