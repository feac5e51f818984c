import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { useEditorActions, useIsResultCurrent } from '@/store/storeHooks';

const SHEETS = [
  { route: 'Lumber', label: 'Lumber', icon: 'layers-outline' },
  { route: 'Square', label: 'Square', icon: 'construct-outline' },
  { route: 'PdfPreview', label: 'Export PDF', icon: 'document-text-outline' },
] as const;

/** Disabled unless the result is current, so that nobody cuts from stale numbers. */
export function ActionBar() {
  const navigation = useNavigation();
  const { activateField } = useEditorActions();
  const isDisabled = !useIsResultCurrent();

  function openScreen(route: (typeof SHEETS)[number]['route'] | 'Saw') {
    activateField(null);
    navigation.navigate(route);
  }

  return (
    <BottomBar>
      {SHEETS.map(({ route, label, icon }) => (
        <Touchable
          key={route}
          accessibilityLabel={label}
          disabled={isDisabled}
          onPress={() => openScreen(route)}
          style={styles.sheetButton}
        >
          <Icon name={icon} size={22} />
          <AppText variant="toolLabel">{label}</AppText>
        </Touchable>
      ))}
      <Button
        variant="capsule"
        label="Show at Saw"
        disabled={isDisabled}
        onPress={() => openScreen('Saw')}
        style={styles.sawButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  sheetButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 52,
  },
  sawButton: { flexGrow: 2, paddingHorizontal: 12 },
});
