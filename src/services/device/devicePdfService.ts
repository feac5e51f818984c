import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PdfService } from '../services';
import { createExportDirectory } from './createExportDirectory';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePdfService: PdfService = {
  async createFile({ html, fileName, paper }) {
    const exportFile = new File(createExportDirectory('pdf'), fileName);
    const { base64 } = await printToFileAsync({
      html,
      // In Expo Go on Android, the output file lies outside the directories that the app may read.
      base64: true,
      width: paper.widthPt,
      height: paper.heightPt,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android would otherwise apply the system text size, and move content to other pages.
      textZoom: 100,
    });
    if (!base64) throw new Error(`printToFileAsync returned no base64 data for ${fileName}.`);
    exportFile.write(base64, { encoding: 'base64' });
    return exportFile.uri;
  },

  shareFile: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  async printFile(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
};
