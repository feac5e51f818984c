import type { ColorRole } from '@/lib/palettes';
import type { IconName } from './Icon';

/** The icon and colours of each verdict and check status. A word always goes with them. */
export const STATUS_APPEARANCES = {
  pass: { icon: 'checkmark-circle', color: 'pass', fill: 'passFill' },
  failure: { icon: 'close-circle', color: 'fail', fill: 'failFill' },
  warning: { icon: 'warning', color: 'warning', fill: 'warningFill' },
  na: { icon: 'remove-circle-outline', color: 'mutedText', fill: 'recessed' },
} as const satisfies Record<string, { icon: IconName; color: ColorRole; fill: ColorRole }>;
