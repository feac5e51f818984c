import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { getLocaleRegion } from '../getLocaleRegion';
import type { Services } from '../services';
import { asyncStorageStore } from './asyncStorageStore';
import { deviceDialogs } from './deviceDialogs';
import { DeviceDocumentViewer } from './DeviceDocumentViewer';
import { devicePdfService } from './devicePdfService';
import { deviceSharing } from './deviceSharing';

const KEEP_AWAKE_TAG = 'show-at-saw';

export const deviceServices: Services = {
  keyValueStore: asyncStorageStore,
  pdf: devicePdfService,
  DocumentViewer: DeviceDocumentViewer,
  sharing: deviceSharing,
  dialogs: deviceDialogs,
  haptics: {
    signalSelection: () => Haptics.selectionAsync(),
    signalFix: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    signalDeletion: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  },
  display: {
    hideSplashScreen: () => SplashScreen.hide(),
    setKeepAwake: (isKeptAwake) =>
      isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    setRotationAllowed: (isAllowed) =>
      isAllowed ? unlockAsync() : lockAsync(OrientationLock.PORTRAIT_UP),
  },
  createId: randomUUID,
  getRegion: getLocaleRegion,
};
