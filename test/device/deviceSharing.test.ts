import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deviceSharing } from '@/services/device/deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

/** `File.pickFileAsync` turns the rejection of a cancelled native picker into a null result. */
function mockPickedFile(file) {
  return jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: file, canceled: file === null });
}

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
  mockPickedFile(file);
  const picked = await deviceSharing.pickFile();
  expect([picked.sizeBytes, await picked.readText()]).toEqual([8, '{"é":1}']);
});

test('the picker offers files of any type', async () => {
  const pickFile = mockPickedFile(null);
  await deviceSharing.pickFile();
  expect(pickFile).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
});

test('a cancelled picker gives null', async () => {
  mockPickedFile(null);
  await expect(deviceSharing.pickFile()).resolves.toBeNull();
});
