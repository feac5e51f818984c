import { View } from 'react-native';
import { createStyleHook, RADII } from '@/lib/theme';
import { useAppStores, useHasSaveFailed } from '@/store/storeHooks';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { screenStyles } from '../ui/Screen';

/** One line high, so that a small phone still has room for the active field and the keypad. */
export function SaveFailureBanner() {
  const styles = useStyles();
  const { flushWrites } = useAppStores();
  if (!useHasSaveFailed()) return null;
  return (
    <View style={screenStyles.column}>
      <View role="alert" style={styles.banner}>
        <Icon name="close-circle" color="fail" />
        <View style={screenStyles.fill}>
          <AppText variant="detailBold">Not saved</AppText>
          <AppText variant="toolLabel">Storage full? Keep the app open.</AppText>
        </View>
        <Button variant="plain" label="Retry" onPress={flushWrites} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 4,
    paddingLeft: 12,
    borderRadius: RADII.field,
    backgroundColor: palette.failFill,
  },
}));
