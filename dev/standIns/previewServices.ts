import { randomUUID } from 'expo-crypto';
import { getLocaleRegion } from '@/services/getLocaleRegion';
import type { Services } from '@/services/services';
import { browserDialogs } from './browserDialogs';
import { BrowserDocumentViewer, browserPdfService } from './browserPdf';
import { browserSharing } from './browserSharing';
import { localStorageStore } from './localStorageStore';

/** A desktop browser has no haptics, splash screen or orientation lock. */
const ignoreCall = () => {};

export const previewServices: Services = {
  keyValueStore: localStorageStore,
  pdf: browserPdfService,
  DocumentViewer: BrowserDocumentViewer,
  sharing: browserSharing,
  dialogs: browserDialogs,
  haptics: { signalSelection: ignoreCall, signalFix: ignoreCall, signalDeletion: ignoreCall },
  display: {
    hideSplashScreen: ignoreCall,
    setKeepAwake: ignoreCall,
    setRotationAllowed: ignoreCall,
  },
  createId: randomUUID,
  getRegion: getLocaleRegion,
};
