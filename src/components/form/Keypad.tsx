import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeRisers } from '@/domain/report/cutRows';
import { useAppSize } from '@/lib/layoutHooks';
import { createStyleHook, MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme';
import { useAndroidBack } from '@/lib/useAndroidBack';
import {
  useDisplayedStair,
  useEditor,
  useIsResultCurrent,
  useLengthFormat,
} from '@/store/storeHooks';
import { Button } from '../ui/Button';
import { Prose } from '../ui/Prose';
import { KeypadKey } from './KeypadKey';
import { getKeypadRows } from './keypadLayouts';
import { staleStyles } from './staleStyles';
import { useKeyHandler } from './useKeyHandler';

const MIN_HEIGHT_FOR_TALL_KEYS = 740;

/** The app's own keypad: no system numeric keyboard has a space, a slash and feet and inch marks. */
export function Keypad() {
  const styles = useStyles();
  const format = useLengthFormat();
  const handleKey = useKeyHandler();
  const activateField = useEditor((state) => state.activateField);
  const keyHeight = useAppSize().height >= MIN_HEIGHT_FOR_TALL_KEYS ? 54 : 46;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 4);
  const closeKeypad = () => activateField(null);
  useAndroidBack(true, closeKeypad);

  return (
    <View role="group" accessibilityLabel="Keypad" style={[styles.keypad, { paddingBottom }]}>
      <View style={styles.header}>
        <LiveResult />
        <Button variant="plain" label="Done" onPress={closeKeypad} />
      </View>
      {getKeypadRows(format).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((definition) => (
            <KeypadKey
              key={definition.label}
              definition={definition}
              minHeight={keyHeight}
              onPress={handleKey}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function LiveResult() {
  const styles = useStyles();
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const isCurrent = useIsResultCurrent();
  return (
    <Prose
      aria-live="polite"
      color={stair ? 'text' : 'mutedText'}
      style={[styles.result, stair && !isCurrent && staleStyles.dimmed]}
    >
      {stair ? describeRisers(stair, format) : 'Enter the total rise'}
    </Prose>
  );
}

const useStyles = createStyleHook((palette) => ({
  keypad: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 5,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.keypad,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.margin - 5 },
  result: { flex: 1 },
  row: { flexDirection: 'row' },
}));
