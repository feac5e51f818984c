import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { BUILDING_CODES } from '@/domain/codes/buildingCodes';
import { formatCount } from '@/domain/length/formatLength';
import { UNITS_NAMES } from '@/domain/length/units';
import type { ProjectSummary } from '@/domain/project/projectSummary';
import { useIsTextLarge } from '@/lib/layoutHooks';
import { FIGURE_SIZES } from '@/lib/theme';
import { formatModifiedDate } from './formatModifiedDate';
import { StairThumbnail } from './StairThumbnail';

interface ProjectCardProps extends Omit<TouchableProps, 'accessibilityLabel'> {
  summary: ProjectSummary;
  today: Date;
}

export function ProjectCard({ summary, today, ...props }: ProjectCardProps) {
  const cardStyles = useCardStyles();
  const isTextLarge = useIsTextLarge();
  const { name, codeId, units, riserCount, updatedAt } = summary;
  const details = `${BUILDING_CODES[codeId].name} · ${UNITS_NAMES[units]}`;
  const risers = riserCount === null ? 'No rise yet' : formatCount(riserCount, 'riser');
  const date = formatModifiedDate(new Date(updatedAt), today);

  return (
    <Touchable
      {...props}
      accessibilityLabel={[name, details, risers, date].join(', ')}
      style={[cardStyles.card, styles.card, isTextLarge && styles.stackedCard]}
    >
      {!isTextLarge && <StairThumbnail riserCount={riserCount} />}
      <View style={styles.description}>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="detail" color="mutedText">
          {details}
        </AppText>
      </View>
      <View style={!isTextLarge && styles.figures}>
        <AppText variant="detail" color="mutedText" style={styles.risers}>
          {riserCount === null ? (
            risers
          ) : (
            <>
              <Figure size={FIGURE_SIZES.medium}>{String(riserCount)}</Figure>
              {riserCount === 1 ? ' riser' : ' risers'}
            </>
          )}
        </AppText>
        <AppText variant="detail" color="mutedText">
          {date}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  stackedCard: { flexDirection: 'column', alignItems: 'stretch', gap: 4 },
  description: { flexGrow: 1, flexShrink: 1, gap: 1 },
  figures: { alignItems: 'flex-end' },
  risers: { lineHeight: 27 },
});
