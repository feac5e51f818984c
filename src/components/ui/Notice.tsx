import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Advisory, AdvisoryKind } from '@/domain/report/advisories';
import type { ColorRole } from '@/lib/palettes';
import { createStyleHook, RADII } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Prose } from './Prose';
import { STATUS_APPEARANCES } from './statusAppearance';

const APPEARANCES = {
  ...STATUS_APPEARANCES,
  handrail: { icon: 'hand-left-outline', color: 'warning', fill: 'warningFill' },
  guard: { icon: 'shield-outline', color: 'warning', fill: 'warningFill' },
  information: { icon: 'information-circle-outline', color: 'mutedText', fill: 'recessed' },
} as const satisfies Record<
  AdvisoryKind | 'na',
  { icon: IconName; color: ColorRole; fill: ColorRole }
>;

interface NoticeProps extends Advisory {
  /** A button beside the text. */
  action?: ReactNode;
  /** Content under the text. */
  children?: ReactNode;
}

export function Notice({ kind, title, text, action, children }: NoticeProps) {
  const styles = useStyles();
  const { icon, color, fill } = APPEARANCES[kind];
  return (
    <View role={kind === 'failure' ? 'alert' : undefined} style={[styles.notice, styles[fill]]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <Prose variant="rowTitle">{title}</Prose>
        {text !== '' && <Prose variant="detail">{text}</Prose>}
        {children}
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
  passFill: { backgroundColor: palette.passFill },
  failFill: { backgroundColor: palette.failFill },
  warningFill: { backgroundColor: palette.warningFill },
  recessed: { backgroundColor: palette.recessed },
}));
