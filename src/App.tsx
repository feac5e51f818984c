import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from '@/components/shared/ToastHost';
import { createTapGuard, TapGuardContext, TapShield } from '@/components/ui/TapGuard';
import { FONT_ASSETS } from '@/lib/fontAssets';
import { AppSizeContext, useMeasuredSize } from '@/lib/layoutHooks';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/lib/palettes';
import { PaletteContext } from '@/lib/theme';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { RecoveryBoundary } from '@/navigation/RecoveryBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { createAppStores } from '@/store/createAppStores';
import { StoresContext } from '@/store/storeHooks';

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createAppStores(services));
  const [tapGuard] = useState(createTapGuard);
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const { size, onLayout } = useMeasuredSize(useWindowDimensions());
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  const hasSaveFailed = useStore(stores.saveStatus, (status) => status.hasFailed);
  useAnnouncement(hasSaveFailed ? 'Not saved' : null);

  useEffect(() => {
    services.display.setRotationAllowed(false);
    stores.loadStoredData().then(() => setIsDataLoaded(true));
  }, [services, stores]);

  useEffect(() => {
    if (isReady) services.display.hideSplashScreen();
  }, [isReady, services]);

  useEffect(() => {
    // The system may end a background app before the autosave debounce has elapsed.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') stores.flushWrites();
    });
    return () => subscription.remove();
  }, [stores]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView onLayout={onLayout}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <PaletteContext value={palette}>
              <AppSizeContext value={size}>
                <TapGuardContext value={tapGuard}>
                  <StatusBar style="auto" />
                  <RecoveryBoundary onError={stores.flushWrites}>
                    <RootNavigator />
                  </RecoveryBoundary>
                  <ToastHost />
                  <TapShield />
                </TapGuardContext>
              </AppSizeContext>
            </PaletteContext>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
