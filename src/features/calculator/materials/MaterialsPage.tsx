import { View } from 'react-native';
import { FormRow, RowNote } from '@/components/form/FormRow';
import { LengthFieldRow } from '@/components/form/LengthFieldRow';
import { ResultSection } from '@/components/form/ResultSection';
import { RowGroup } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { SegmentedPicker, type PickerOption } from '@/components/ui/SegmentedPicker';
import { findCheckFix } from '@/domain/fixes/checkFixes';
import { findWholeBoardFix } from '@/domain/fixes/findWholeBoardFix';
import { formatInput } from '@/domain/length/formatInput';
import { formatLength, formatMinimum } from '@/domain/length/formatLength';
import { describeCheck } from '@/domain/report/describeCheck';
import { STRINGER_SPACINGS_MM } from '@/domain/stair/materials';
import { findCheck } from '@/domain/stair/stairQueries';
import { BOARD_THICKNESS_MM, BOARD_WIDTH_MM } from '@/domain/stair/stock';
import type { RiserStyle } from '@/domain/stair/types';
import { FIGURE_SIZES } from '@/lib/theme';
import {
  useDisplayedStair,
  useEditor,
  useEditorActions,
  useIsFieldApplicable,
  useLengthFormat,
} from '@/store/storeHooks';
import { CheckRowView } from '../results/CheckRowView';
import { FixOfferView } from '../results/FixOfferView';
import { TreadStockPicker } from './TreadStockPicker';

const RISER_STYLE_OPTIONS: PickerOption<RiserStyle>[] = [
  { value: 'closed', label: 'Closed' },
  { value: 'open', label: 'Open' },
  { value: 'fillerStrips', label: 'Filler strips' },
];

export function MaterialsPage() {
  const hasBoardGap = useIsFieldApplicable('treadBoardGapMm');
  const hasRiserBoards = useIsFieldApplicable('riserBoardThicknessMm');
  return (
    <>
      <RowGroup>
        <TreadStockPicker />
        <View>
          <LengthFieldRow fieldId="treadBoardWidthMm" note="Empty for one piece" isOutcomeShown />
          <ResultSection>
            <FixOfferView findOffer={findWholeBoardFix} />
          </ResultSection>
        </View>
        {hasBoardGap && <LengthFieldRow fieldId="treadBoardGapMm" />}
        <LengthFieldRow fieldId="treadThicknessMm" isOutcomeShown />
        <LengthFieldRow fieldId="nosingMm" />
        <LengthFieldRow fieldId="widthMm" isOutcomeShown />
        <RiserStyleRow />
        {hasRiserBoards && <LengthFieldRow fieldId="riserBoardThicknessMm" />}
        <SpacingRow />
      </RowGroup>
      <RowGroup>
        <StringerBoardRow />
      </RowGroup>
    </>
  );
}

function RiserStyleRow() {
  const riserStyle = useEditor((state) => state.session.project.riserStyle);
  const { applyEdit } = useEditorActions();
  return (
    <View>
      <FormRow label="Risers" helpKey="riserStyle" isStacked>
        <SegmentedPicker
          accessibilityLabel="Risers"
          options={RISER_STYLE_OPTIONS}
          value={riserStyle}
          onChange={(value, label) =>
            applyEdit(`Risers: ${label}`, (project) => ({ ...project, riserStyle: value }))
          }
        />
      </FormRow>
      <ResultSection>
        <RiserGapCheck />
      </ResultSection>
    </View>
  );
}

/** The same row as among the code checks, next to the choice that decides it. */
function RiserGapCheck() {
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const check = stair && findCheck(stair, 'riserGap');
  if (!stair || !check) return null;
  const hasNoStrips = stair.input.riserStyle === 'fillerStrips' && stair.fillerStripHeightMm === 0;
  const row = describeCheck(stair, check, format);
  return (
    <>
      <CheckRowView {...row} note={hasNoStrips ? 'This stair needs no strips.' : row.note} />
      {check.status === 'fail' && (
        <FixOfferView findOffer={(context) => findCheckFix(context, check)} />
      )}
    </>
  );
}

function SpacingRow() {
  const format = useLengthFormat();
  const spacingMm = useEditor((state) => state.session.project.maxStringerSpacingMm);
  const { applyEdit } = useEditorActions();
  const label = 'Maximum stringer spacing';
  return (
    <FormRow label={label} helpKey="stringerSpacing" isStacked>
      <SegmentedPicker<number>
        accessibilityLabel={label}
        options={STRINGER_SPACINGS_MM.map((value) => ({
          value,
          label: formatLength(value, format),
        }))}
        value={spacingMm}
        onChange={(maxStringerSpacingMm, text) =>
          applyEdit(`Stringer spacing ${text}`, (project) => ({ ...project, maxStringerSpacingMm }))
        }
      />
    </FormRow>
  );
}

function StringerBoardRow() {
  const format = useLengthFormat();
  const notes = (
    <>
      <RowNote>{`Fixed, ${formatInput(BOARD_THICKNESS_MM, format)} × ${formatInput(BOARD_WIDTH_MM, format)}`}</RowNote>
      <ResultSection>
        <NarrowestBoardNote />
      </ResultSection>
    </>
  );
  return (
    <FormRow label="Stringer board" helpKey="board" notes={notes}>
      <Figure size={FIGURE_SIZES.small}>2×12</Figure>
    </FormRow>
  );
}

function NarrowestBoardNote() {
  const format = useLengthFormat();
  const widthMm = useDisplayedStair()?.minBoardWidthMm;
  return widthMm ? (
    <RowNote>{`Narrowest that works: ${formatMinimum(widthMm, format)}`}</RowNote>
  ) : null;
}
