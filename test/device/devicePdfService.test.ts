import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { A4_PAPER } from '@/domain/pdf/printStyles';
import { devicePdfService } from '@/services/device/devicePdfService';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const URI = 'file:///cache/exports/Deck.pdf';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

/** As in Expo Go on Android: the app cannot reach the output file, only its requested data. */
function printOutsideSandbox(content, { base64 }) {
  return {
    uri: 'file:///host/cache/Print/random-name.pdf',
    base64: base64 ? btoa(content) : undefined,
  };
}

function createFile(fileName, content = Promise.resolve('%PDF')) {
  printToFileAsync.mockImplementationOnce(async (options) =>
    printOutsideSandbox(await content, options),
  );
  return devicePdfService.createFile({ html: '<p>Stair</p>', fileName, paper: A4_PAPER });
}

test('prints at the paper size, with no margins and no text zoom', async () => {
  await createFile('Deck.pdf');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Stair</p>',
    base64: true,
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('writes the PDF under the given file name', async () => {
  const file = new File(await createFile('Deck.pdf'));
  expect([file.name, file.textSync()]).toEqual(['Deck.pdf', '%PDF']);
});

test('removes earlier exports', async () => {
  const earlierUri = await createFile('Deck.pdf');
  await createFile('Loft.pdf');
  expect(new File(earlierUri).exists).toBe(false);
});

test('a stalled job that finishes late leaves the newer file as it is', async () => {
  let finishPrinting;
  const stalledJob = createFile('Deck.pdf', new Promise((resolve) => (finishPrinting = resolve)));
  const uri = await createFile('Deck.pdf', 'new stair');
  finishPrinting('old stair');
  await Promise.allSettled([stalledJob]);
  expect(new File(uri).textSync()).toBe('new stair');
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
