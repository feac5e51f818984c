import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingService } from '../services';
import { createExportDirectory } from './createExportDirectory';

export const deviceSharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareJsonFile(fileName, text) {
    const file = new File(createExportDirectory('backups'), fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  // Any type is offered, because mail apps and editors rename a backup and change its type.
  // Both native modules declare `mimeTypes` as a list, although the library's types allow a string.
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};
