import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createFakePdfService } from './fakePdfService';
import { createMemoryStore } from './memoryStore';

export function createFakeServices(keyValueStore = createMemoryStore()) {
  return {
    keyValueStore,
    pdf: createFakePdfService(),
    DocumentViewer: ({ uri }) => <View accessible accessibilityLabel={`Viewer of ${uri}`} />,
    dialogs: { confirmDeletion: jest.fn(async () => true) },
    haptics: { signalSelection: jest.fn(), signalFix: jest.fn(), signalDeletion: jest.fn() },
    display: {
      hideSplashScreen: jest.fn(),
      setKeepAwake: jest.fn(),
      setRotationAllowed: jest.fn(),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
    },
    createId: randomUUID,
    getRegion: () => 'US',
  };
}
