import { File, Paths } from 'expo-file-system';
import nativeFileSystem from 'expo-file-system/src/ExpoFileSystem';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deviceSharing } from '@/services/device/deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

test('a JSON file is shared under its name, with its text and type', async () => {
  await deviceSharing.shareJsonFile('Lot 4 楼梯.json', '{"name":"楼梯"}');
  const [uri, options] = shareAsync.mock.calls.at(-1);
  const file = new File(uri);
  expect([file.name, file.textSync(), options]).toEqual([
    'Lot 4 楼梯.json',
    '{"name":"楼梯"}',
    { mimeType: 'application/json', UTI: 'public.json' },
  ]);
});

test('text goes to the share sheet as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await deviceSharing.shareText('14 risers');
  expect(share).toHaveBeenCalledWith({ message: '14 risers' });
});

test('a dismissed share sheet is not a failure', async () => {
  // iOS reports the dismissal. Android reports every share as done.
  const action = Platform.OS === 'ios' ? 'dismissedAction' : 'sharedAction';
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });
  await expect(deviceSharing.shareText('14 risers')).resolves.toBeUndefined();
});

test('a picked file gives its size and its text', async () => {
  const file = new File(Paths.cache, 'backup.txt');
  file.write('{"é":1}');
  jest.spyOn(nativeFileSystem, 'pickFileAsync').mockResolvedValueOnce({ uri: file.uri });
  const picked = await deviceSharing.pickFile();
  expect([picked.sizeBytes, await picked.readText()]).toEqual([8, '{"é":1}']);
});

test('the picker offers files of any type', async () => {
  const pickFile = jest.spyOn(nativeFileSystem, 'pickFileAsync');
  await deviceSharing.pickFile();
  expect(pickFile).toHaveBeenLastCalledWith(expect.objectContaining({ mimeTypes: ['*/*'] }));
});

test('a cancelled picker, which rejects on both platforms, gives null', async () => {
  jest
    .spyOn(nativeFileSystem, 'pickFileAsync')
    .mockRejectedValueOnce(new Error('The picker was cancelled'));
  await expect(deviceSharing.pickFile()).resolves.toBeNull();
});
