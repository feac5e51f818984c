import { ActivityIndicator, View } from 'react-native';
import { RowNote } from '@/components/form/FormRow';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { screenStyles } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook, usePalette } from '@/lib/theme';

interface ActionRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A settings row that opens a page or starts a task. */
export function ActionRow({ icon, label, detail, isBusy, ...props }: ActionRowProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={detail}
      aria-busy={isBusy}
      {...props}
      style={styles.row}
    >
      <View style={styles.tile}>
        <Icon name={icon} size={18} color="onAccent" />
      </View>
      <View style={screenStyles.fill}>
        <AppText variant="rowTitle">{label}</AppText>
        {detail ? <RowNote>{detail}</RowNote> : null}
      </View>
      {isBusy ? (
        <ActivityIndicator color={palette.accent} />
      ) : (
        <Icon name="chevron-forward" size={18} color="mutedText" />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  tile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: palette.accent,
  },
}));
