import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Prose } from '@/components/ui/Prose';
import type { LengthFormat } from '@/domain/length/units';
import { getFailureAdvisory, listWarnings } from '@/domain/report/advisories';
import { abbreviateSiteConditions } from '@/domain/report/siteReport';
import type { Stair } from '@/domain/stair/types';
import { MIN_TOUCH_TARGET } from '@/lib/theme';

/** The sheets' notices, shortened to leave the screen to the figures. */
export function SawAlerts({ stair, format }: { stair: Stair; format: LengthFormat }) {
  const failure = getFailureAdvisory(stair);
  const warnings = listWarnings(stair, format).map((warning) => warning.title);
  const siteSummary = abbreviateSiteConditions(stair.input, format);
  return (
    <View style={styles.alerts}>
      {failure && <AlertLine kind="fail" text={failure.title} />}
      {warnings.length > 0 && <AlertLine kind="warning" text={warnings.join(' · ')} />}
      {siteSummary !== null && (
        <Prose variant="detail" color="mutedText">
          {siteSummary}
        </Prose>
      )}
    </View>
  );
}

function AlertLine({ kind, text }: { kind: 'fail' | 'warning'; text: string }) {
  return (
    <View role="alert" style={styles.line}>
      <Icon name={kind === 'fail' ? 'close-circle' : 'warning'} size={18} color={kind} />
      <Prose variant="detailBold" color={kind} style={styles.text}>
        {text}
      </Prose>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin and the minimum height make room for the close button.
  alerts: {
    justifyContent: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_TARGET,
    marginLeft: MIN_TOUCH_TARGET + 12,
  },
  line: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
