import { useEditor, useEditorActions } from '@/store/storeHooks';
import { CODE_OPTIONS } from '../shared/codeOptions';
import { SegmentedPicker } from '../ui/SegmentedPicker';

export function CodePicker() {
  const codeId = useEditor((state) => state.session.project.codeId);
  const { switchCode } = useEditorActions();
  return (
    <SegmentedPicker
      accessibilityLabel="Building code"
      options={CODE_OPTIONS}
      value={codeId}
      onChange={switchCode}
    />
  );
}
