import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';
import { LocalLimitsScreen } from '@/features/limits/LocalLimitsScreen';
import { LumberScreen } from '@/features/lumber/LumberScreen';
import { PdfPreviewScreen } from '@/features/pdf/PdfPreviewScreen';
import { SawScreen } from '@/features/saw/SawScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { DisclaimerScreen } from '@/features/settings/DisclaimerScreen';
import { SquareScreen } from '@/features/square/SquareScreen';
import { DARK_PALETTE, type Palette } from '@/lib/palettes';
import { FONTS, usePalette } from '@/lib/theme';
import { EditorContext, useAppStores } from '@/store/storeHooks';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  const editor = useStore(useAppStores().openEditor, (state) => state.editor);
  return (
    <EditorContext value={editor}>
      <NavigationContainer theme={createNavigationTheme(usePalette())}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* A full-screen back swipe would compete with panning the diagram. */}
          <Stack.Screen
            name="Calculator"
            component={CalculatorScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen
            name="Saw"
            component={SawScreen}
            options={{ presentation: 'fullScreenModal' }}
          />
          <Stack.Group screenOptions={{ presentation: 'modal' }}>
            <Stack.Screen name="Lumber" component={LumberScreen} />
            <Stack.Screen name="Square" component={SquareScreen} />
            <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
            <Stack.Screen name="LocalLimits" component={LocalLimitsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </EditorContext>
  );
}

function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette === DARK_PALETTE,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent,
      background: palette.canvas,
      card: palette.surface,
      text: palette.text,
      border: palette.hairline,
    },
    fonts: {
      ...DefaultTheme.fonts,
      medium: { fontFamily: FONTS.sansMedium, fontWeight: 'normal' },
    },
  };
}
