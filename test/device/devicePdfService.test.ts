import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { A4_PAPER } from '@/domain/pdf/printStyles';
import { devicePdfService } from '@/services/device/devicePdfService';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const URI = 'file:///cache/exports/Deck.pdf';

function createFile(fileName) {
  printToFileAsync.mockImplementationOnce(async () => {
    const output = new File(Paths.cache, 'random-name.pdf');
    output.write('%PDF');
    return { uri: output.uri };
  });
  return devicePdfService.createFile({ html: '<p>Stair</p>', fileName, paper: A4_PAPER });
}

test('prints at the paper size, with no margins and no text zoom', async () => {
  await createFile('Deck.pdf');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Stair</p>',
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('moves the output to the given file name', async () => {
  const file = new File(await createFile('Deck.pdf'));
  expect([file.name, file.textSync(), new File(Paths.cache, 'random-name.pdf').exists]).toEqual([
    'Deck.pdf',
    '%PDF',
    false,
  ]);
});

test('removes earlier exports', async () => {
  await createFile('Deck.pdf');
  await createFile('Loft.pdf');
  expect(new Directory(Paths.cache, 'exports').list().map((file) => file.name)).toEqual([
    'Loft.pdf',
  ]);
});

test('shares with the PDF type', async () => {
  await devicePdfService.shareFile(URI);
  expect(shareAsync).toHaveBeenCalledWith(URI, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('prints the file', async () => {
  await devicePdfService.printFile(URI);
  expect(printAsync).toHaveBeenLastCalledWith({ uri: URI });
});

test('a cancelled print is not a failure', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await expect(devicePdfService.printFile(URI)).resolves.toBeUndefined();
});

test('any other print error is a failure', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printer error'), { code: 'ERR_PRINTING_JOB_FAILED' }),
  );
  await expect(devicePdfService.printFile(URI)).rejects.toThrow('Printer error');
});
