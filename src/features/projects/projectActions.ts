import type { IconName } from '@/components/ui/Icon';

export type ProjectActionName = 'duplicate' | 'rename' | 'send' | 'delete';

/** Offered by the long-press menu, and as screen reader actions on each row. */
export const PROJECT_ACTIONS: { name: ProjectActionName; label: string; icon: IconName }[] = [
  { name: 'duplicate', label: 'Duplicate', icon: 'copy-outline' },
  { name: 'rename', label: 'Rename', icon: 'pencil-outline' },
  { name: 'send', label: 'Send project', icon: 'share-outline' },
  { name: 'delete', label: 'Delete', icon: 'trash-outline' },
];
