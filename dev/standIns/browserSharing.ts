import type { SharingService } from '@/services/services';

/** Text opens in a dialog, a file is downloaded, and the picker is the browser's own. */
export const browserSharing: SharingService = {
  async shareText(text) {
    const dialog = document.querySelector<HTMLDialogElement>('#shared-text')!;
    dialog.querySelector('pre')!.textContent = text;
    dialog.showModal();
  },

  async shareJsonFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};
