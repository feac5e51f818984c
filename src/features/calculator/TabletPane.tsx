import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '@/components/form/FormScrollView';
import { ResultSection } from '@/components/form/ResultSection';
import { TappableDrawing } from '@/components/shared/TappableDrawing';
import { Card } from '@/components/ui/Card';
import type { Size } from '@/domain/geometry';
import { createSquareDrawing } from '@/domain/marking/createSquareDrawing';
import { hasStringer } from '@/domain/stair/stairQueries';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme';
import { useDisplayedStair, useLengthFormat } from '@/store/storeHooks';
import { DiagramCard } from './diagram/DiagramCard';
import { CutSheet } from './results/CutSheet';

/** About the height of the cut sheet, with the gaps and the padding of the pane. */
const CUT_SHEET_HEIGHT = 384;
const MIN_DIAGRAM_HEIGHT = 250;
const SQUARE_ASPECT_RATIO = 0.62;

/** The diagram, the cut sheet and the square on the board, which together fill the height. */
export function TabletPane({ width, height }: Size) {
  const cardWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.margin;
  const squareHeight = Math.round(cardWidth * SQUARE_ASPECT_RATIO);
  const diagramHeight = Math.max(
    MIN_DIAGRAM_HEIGHT,
    Math.floor(height - CUT_SHEET_HEIGHT - squareHeight),
  );
  return (
    <View style={{ width }}>
      <FormScrollView>
        <DiagramCard width={cardWidth} height={diagramHeight} />
        <CutSheet width={cardWidth} />
        <ResultSection>
          <SquareCard width={cardWidth} height={squareHeight} />
        </ResultSection>
      </FormScrollView>
    </View>
  );
}

function SquareCard({ width, height }: Size) {
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  if (!stair || !hasStringer(stair)) return null;
  return (
    <Card style={styles.card}>
      <TappableDrawing
        title="The square on the board"
        drawing={createSquareDrawing(stair, format, { width: width - 2, height: height - 2 })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
