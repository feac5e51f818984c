import type { IconName } from '@/components/ui/Icon';
import type { CheckStatus } from '@/domain/codes/checks';
import type { ColorRole } from '@/lib/palettes';

export const STATUS_APPEARANCES: Record<CheckStatus, { icon: IconName; color: ColorRole }> = {
  pass: { icon: 'checkmark-circle', color: 'pass' },
  fail: { icon: 'close-circle', color: 'fail' },
  na: { icon: 'remove-circle-outline', color: 'mutedText' },
};
