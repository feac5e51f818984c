import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppStores } from '@/store/storeHooks';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { screenStyles } from '../ui/Screen';

export function SaveFailureBanner() {
  const { saveStatus, flushWrites } = useAppStores();
  const hasFailed = useStore(saveStatus, (status) => status.hasFailed);
  if (!hasFailed) return null;
  return (
    <View style={[screenStyles.column, styles.banner]}>
      <Notice
        kind="failure"
        title="Not saved"
        text="Storage may be full. Keep the app open and free some space."
        action={<Button variant="plain" label="Retry" onPress={flushWrites} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: 4, paddingBottom: 8 },
});
