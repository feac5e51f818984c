import { StyleSheet, View } from 'react-native';
import { FigureCell } from '@/components/shared/FigureCell';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { SheetScreen } from '@/components/shared/SheetScreen';
import { StairNotices } from '@/components/shared/StairNotices';
import { NoticeList } from '@/components/ui/Notice';
import { Prose } from '@/components/ui/Prose';
import { ScrollColumn } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { LengthFormat } from '@/domain/length/units';
import {
  CUT_STRINGER_NOTE,
  describeSquareSetting,
  listMarkingSteps,
} from '@/domain/marking/markingSteps';
import { getDriftAdvisory, listMarkRows } from '@/domain/marking/tapeMarks';
import { listCutRows } from '@/domain/report/cutRows';
import { describeStringerBoard } from '@/domain/report/lumberList';
import { getHeaderContactAdvisory } from '@/domain/report/siteReport';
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
  return (
    <>
      <HelpTarget helpKey="squareSetting" label={setting} style={styles.setting}>
        <Prose variant="lead">{setting}</Prose>
        <Prose variant="detail" color="mutedText">
          {`${CUT_STRINGER_NOTE} Board: ${describeStringerBoard(stair, format)}.`}
        </Prose>
      </HelpTarget>
      <View style={styles.figures}>
        {listCutRows(stair, ['stepCount', 'firstRiserCut', 'pitch'], format).map((row) => (
          <FigureCell key={row.helpKey} {...row} size={FIGURE_SIZES.medium} />
        ))}
      </View>
      <MarkingSteps steps={listMarkingSteps(stair, format)} width={width} />
      <NoticeList advisories={[getHeaderContactAdvisory(stair, format)]} />
      <Section title="Tape marks">
        <NoticeList advisories={[getDriftAdvisory(stair, format)]} />
        <MarkTable rows={listMarkRows(stair, format)} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  setting: { marginHorizontal: 4 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 12,
    margin: 4,
  },
});
