import { randomUUID } from 'expo-crypto';
import type { Services } from '@/services/services';
import { browserDialogs } from './browserDialogs';
import { BrowserDocumentViewer, browserPdfService } from './browserPdf';
import { localStorageStore } from './localStorageStore';

/** A desktop browser has no haptics, splash screen or orientation lock. */
const ignoreCall = () => {};

export const previewServices: Services = {
  keyValueStore: localStorageStore,
  pdf: browserPdfService,
  DocumentViewer: BrowserDocumentViewer,
  dialogs: browserDialogs,
  haptics: { signalSelection: ignoreCall, signalFix: ignoreCall, signalDeletion: ignoreCall },
  display: {
    hideSplashScreen: ignoreCall,
    setKeepAwake: ignoreCall,
    setRotationAllowed: ignoreCall,
  },
  createId: randomUUID,
};
