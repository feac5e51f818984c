import { View } from 'react-native';
import { FigureCell } from '@/components/shared/FigureCell';
import { TextLink } from '@/components/ui/TextLink';
import type { CutRow } from '@/domain/report/cutRows';
import { useEditor } from '@/store/storeHooks';

/** The first riser cut, with the tread thickness it assumes as a link to that field. */
export function FirstRiserCutCell({
  detail,
  width,
  ...row
}: CutRow & { size: number; width: number }) {
  const activateField = useEditor((state) => state.activateField);
  return (
    <View style={{ width }}>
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
