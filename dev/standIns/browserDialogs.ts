import type { DialogService } from '@/services/services';

export const browserDialogs: DialogService = {
  confirmDeletion(title, message) {
    const dialog = document.querySelector<HTMLDialogElement>('#confirm-deletion')!;
    dialog.querySelector('h2')!.textContent = title;
    dialog.querySelector('p')!.textContent = message;
    dialog.returnValue = '';
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener('close', () => resolve(dialog.returnValue === 'delete'), {
        once: true,
      });
    });
  },
};
