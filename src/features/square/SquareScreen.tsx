import { StyleSheet, View } from 'react-native';
import { FigureCell } from '@/components/shared/FigureCell';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { SheetScreen } from '@/components/shared/SheetScreen';
import { StairNotices } from '@/components/shared/StairNotices';
import { TappableDrawing } from '@/components/shared/TappableDrawing';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { NoticeList } from '@/components/ui/Notice';
import { Prose } from '@/components/ui/Prose';
import { ScrollColumn } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { createBoardDrawing } from '@/domain/drawing/createBoardDrawing';
import { createEndCutDrawing } from '@/domain/drawing/createEndCutDrawing';
import { createSquareDrawing } from '@/domain/drawing/createSquareDrawing';
import type { Drawing } from '@/domain/drawing/drawing';
import type { LengthFormat } from '@/domain/length/units';
import { getCutRows } from '@/domain/report/cutRows';
import { describeBoardLayout } from '@/domain/report/lumberList';
import {
  describeSquareSetting,
  getRoundingAdvisory,
  listMarkingSteps,
  listMarkRows,
} from '@/domain/report/markingGuide';
import { hasStringer } from '@/domain/stair/stairQueries';
import type { Stair } from '@/domain/stair/types';
import { useContentWidth } from '@/lib/layoutHooks';
import { FIGURE_SIZES } from '@/lib/theme';
import { useCurrentStair, useLengthFormat } from '@/store/storeHooks';
import { MarkingSteps } from './MarkingSteps';
import { MarkTable } from './MarkTable';

export function SquareScreen() {
  const stair = useCurrentStair();
  const format = useLengthFormat();
  return (
    <SheetScreen title="Framing square">
      <ScrollColumn>
        <StairNotices stair={stair} format={format} />
        {hasStringer(stair) && <SquareLayout stair={stair} format={format} />}
      </ScrollColumn>
    </SheetScreen>
  );
}

function SquareLayout({ stair, format }: { stair: Stair; format: LengthFormat }) {
  const width = useContentWidth() - 2;
  const setting = describeSquareSetting(stair, format);
  const { stepCount, firstRiserCut, pitch } = getCutRows(stair, format);
  const squareFrame = { width, height: Math.round(width * 0.54) };
  const endFrame = { width, height: 128 };

  return (
    <>
      <HelpTarget helpKey="squareSetting" label={setting} style={styles.setting}>
        <Prose variant="lead">{setting}</Prose>
      </HelpTarget>
      <Card style={styles.drawingCard}>
        <TappableDrawing
          title="The square on the board"
          drawing={createSquareDrawing(stair, format, squareFrame)}
        />
      </Card>
      <View style={styles.figures}>
        {[stepCount, firstRiserCut, pitch].map((row) => (
          <FigureCell key={row.helpKey} {...row} size={FIGURE_SIZES.medium} />
        ))}
      </View>
      <NoticeList advisories={[getRoundingAdvisory(stair, format)]} />
      <Section title="The whole stringer">
        <Card style={styles.drawingCard}>
          <TitledDrawing
            title={describeBoardLayout(stair, format)}
            drawing={createBoardDrawing(stair, format, width)}
          />
          <TitledDrawing
            title="Bottom end"
            drawing={createEndCutDrawing(stair, 'bottom', format, endFrame)}
          />
          <TitledDrawing
            title="Top end"
            drawing={createEndCutDrawing(stair, 'top', format, endFrame)}
          />
        </Card>
      </Section>
      <Section title="Marking order">
        <MarkingSteps steps={listMarkingSteps(stair, format)} />
      </Section>
      <Section title="Tape marks">
        <MarkTable rows={listMarkRows(stair, format)} />
      </Section>
    </>
  );
}

function TitledDrawing({ title, drawing }: { title: string; drawing: Drawing }) {
  return (
    <View style={styles.titledDrawing}>
      <AppText aria-hidden variant="detailBold" style={styles.drawingTitle}>
        {title}
      </AppText>
      <TappableDrawing title={title} drawing={drawing} />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { justifyContent: 'center', marginHorizontal: 4 },
  drawingCard: { overflow: 'hidden' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 12,
    margin: 4,
  },
  titledDrawing: { paddingTop: 12, paddingBottom: 6 },
  drawingTitle: { marginHorizontal: 14 },
});
