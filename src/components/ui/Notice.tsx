import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Advisory, AdvisoryKind } from '@/domain/report/advisories';
import type { ColorRole } from '@/lib/palettes';
import { createStyleHook, RADII } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Prose } from './Prose';

const APPEARANCES = {
  failure: { icon: 'close-circle', color: 'fail', fill: 'failFill' },
  warning: { icon: 'warning-outline', color: 'warning', fill: 'warningFill' },
  handrail: { icon: 'hand-left-outline', color: 'warning', fill: 'warningFill' },
  guard: { icon: 'shield-outline', color: 'warning', fill: 'warningFill' },
  information: { icon: 'information-circle-outline', color: 'mutedText', fill: 'recessed' },
} as const satisfies Record<AdvisoryKind, { icon: IconName; color: ColorRole; fill: ColorRole }>;

export function Notice({ kind, title, text, action }: Advisory & { action?: ReactNode }) {
  const styles = useStyles();
  const { icon, color, fill } = APPEARANCES[kind];
  return (
    <View role={kind === 'failure' ? 'alert' : undefined} style={[styles.notice, styles[fill]]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <AppText variant="rowTitle">{title}</AppText>
        <Prose variant="detail">{text}</Prose>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** Renders a notice for each advisory that is not null. */
export function NoticeList({ advisories }: { advisories: (Advisory | null)[] }) {
  return advisories.map((advisory) => advisory && <Notice key={advisory.title} {...advisory} />);
}

const useStyles = createStyleHook((palette) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.card,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'center', marginRight: -8 },
  failFill: { backgroundColor: palette.failFill },
  warningFill: { backgroundColor: palette.warningFill },
  recessed: { backgroundColor: palette.recessed },
}));
