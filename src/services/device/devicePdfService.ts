import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PdfService } from '../services';

const EXPORT_DIRECTORY_NAME = 'exports';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePdfService: PdfService = {
  async createFile({ html, fileName, paper }) {
    const { uri } = await printToFileAsync({
      html,
      width: paper.widthPt,
      height: paper.heightPt,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android would otherwise apply the system text size, and move content to other pages.
      textZoom: 100,
    });

    // expo-print gives its output a random name and never deletes it.
    const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();
    const exportFile = new File(exportDirectory, fileName);
    await new File(uri).move(exportFile);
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
