import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { screenStyles } from '@/components/ui/Screen';
import { formatCount } from '@/domain/length/formatLength';
import { useAppStores, useProjectList } from '@/store/storeHooks';

export function ReadFailureNotice() {
  const { loadStoredData } = useAppStores();
  const unreadableCount = useProjectList((list) => list.unreadableIds.length);
  const hasLoadFailed = useProjectList((list) => list.hasLoadFailed);
  if (unreadableCount === 0 && !hasLoadFailed) return null;

  const subject = hasLoadFailed ? 'Your projects' : formatCount(unreadableCount, 'project');
  return (
    <View role="alert" style={[screenStyles.column, styles.notice]}>
      <Notice
        kind="warning"
        title={`${subject} couldn't be read`}
        text="Nothing has been changed or deleted."
        action={<Button variant="plain" label="Try again" onPress={loadStoredData} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 6 },
});
