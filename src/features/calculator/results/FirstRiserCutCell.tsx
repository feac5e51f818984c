import { View, type ViewStyle } from 'react-native';
import { FigureCell } from '../../../components/shared/FigureCell';
import type { CutRow } from '../../../domain/report/cutRows';
import { useEditor } from '../../../store/storeHooks';
import { TextLink } from '../TextLink';

/** The first riser cut, with the tread thickness it assumes as a link to that field. */
export function FirstRiserCutCell({
  detail,
  style,
  ...row
}: CutRow & { size: number; style: ViewStyle }) {
  const activateField = useEditor((state) => state.activateField);
  return (
    <View style={style}>
      <FigureCell {...row} detail={null} isOnPanel />
      {detail !== null && (
        <TextLink
          label={detail}
          color="onPanelAccent"
          accessibilityHint="Edits the tread thickness"
          onPress={() => activateField('treadThicknessMm')}
        />
      )}
    </View>
  );
}
