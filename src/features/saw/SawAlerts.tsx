import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Prose } from '@/components/ui/Prose';
import { screenStyles } from '@/components/ui/Screen';
import { STATUS_APPEARANCES } from '@/components/ui/statusAppearance';
import type { LengthFormat } from '@/domain/length/units';
import { getDriftAdvisory } from '@/domain/marking/tapeMarks';
import { listWarnings } from '@/domain/report/advisories';
import { abbreviateSiteConditions } from '@/domain/report/siteReport';
import { getVerdict, type Verdict } from '@/domain/report/verdict';
import { hasStringer } from '@/domain/stair/stairQueries';
import type { Stair } from '@/domain/stair/types';

/** The sheets' notices, shortened to leave the screen to the figures. */
export function SawAlerts({ stair, format }: { stair: Stair; format: LengthFormat }) {
  const verdict = getVerdict(stair, format);
  const drift = hasStringer(stair) ? getDriftAdvisory(stair, format) : null;
  const warnings = [...listWarnings(stair, format), drift].flatMap(
    (warning) => warning?.title ?? [],
  );
  const siteSummary = abbreviateSiteConditions(stair, format);
  return (
    <View style={screenStyles.fill}>
      <AlertLine kind={verdict.kind} text={verdict.title} />
      {warnings.length > 0 && <AlertLine kind="warning" text={warnings.join(' · ')} />}
      {siteSummary !== null && (
        <Prose variant="footnote" color="mutedText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {siteSummary}
        </Prose>
      )}
    </View>
  );
}

const MAX_FONT_SCALE = 1.2;

function AlertLine({ kind, text }: { kind: Verdict['kind']; text: string }) {
  const { icon, color } = STATUS_APPEARANCES[kind];
  return (
    <View role={kind === 'pass' ? undefined : 'alert'} style={styles.line}>
      <Icon name={icon} size={15} color={color} />
      <Prose
        variant="footnoteBold"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={screenStyles.fill}
      >
        {text}
      </Prose>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 5 },
});
