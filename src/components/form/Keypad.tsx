import { View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { FIELDS } from '@/domain/input/fields';
import type { KeyAction } from '@/domain/input/pressKey';
import { isLengthField } from '@/domain/project/lengthFields';
import { describeFieldOutcome } from '@/domain/report/fieldOutcomes';
import { describeRisers } from '@/domain/report/stairLengths';
import { useAppSize } from '@/lib/layoutHooks';
import { createStyleHook, MAX_CONTENT_WIDTH } from '@/lib/theme';
import { useAndroidBack } from '@/lib/useAndroidBack';
import { useAnnouncement } from '@/lib/useAnnouncement';
import {
  selectDisplayedStair,
  useEditor,
  useEditorActions,
  useEditorStore,
  useIsResultStale,
  useLengthFormat,
} from '@/store/storeHooks';
import { Button } from '../ui/Button';
import { Prose } from '../ui/Prose';
import { useTapGuard } from '../ui/TapGuard';
import { TextLink } from '../ui/TextLink';
import { KeypadKey } from './KeypadKey';
import { getKeypadRows } from './keypadLayouts';
import { resultStyles } from './ResultSection';

const MIN_HEIGHT_FOR_TALL_KEYS = 740;

/** The app's own keypad: no system numeric keyboard has a space, a slash and feet and inch marks. */
export function Keypad() {
  const styles = useStyles();
  const format = useLengthFormat();
  const editor = useEditorStore();
  const { guardTap } = useTapGuard();
  const { activateField, cancelField, pressKey } = useEditorActions();
  const keyHeight = useAppSize().height >= MIN_HEIGHT_FOR_TALL_KEYS ? 54 : MIN_TOUCH_TARGET;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 4);
  const closeKeypad = () => activateField(null);
  useAndroidBack(true, closeKeypad);

  function handleKey(action: KeyAction, event: GestureResponderEvent) {
    pressKey(action, format);
    // Next closes the keypad after the last field of a page.
    if (editor.getState().session.activeFieldId === null) guardTap(event);
  }

  return (
    <View role="group" accessibilityLabel="Keypad" style={[styles.keypad, { paddingBottom }]}>
      <View style={styles.header}>
        <TextLink label="Cancel" onPress={cancelField} style={styles.cancel} />
        <ActiveFieldOutcome />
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

function ActiveFieldOutcome() {
  const styles = useStyles();
  const format = useLengthFormat();
  const isStale = useIsResultStale();
  const prompt = useEditor(({ session }) =>
    session.activeFieldId ? FIELDS[session.activeFieldId].label : '',
  );
  const outcome = useEditor((state) => {
    const stair = selectDisplayedStair(state);
    const fieldId = state.session.activeFieldId;
    if (!stair || !isLengthField(fieldId)) return null;
    return describeFieldOutcome(stair, fieldId, format) ?? describeRisers(stair, format);
  });
  useAnnouncement(isStale ? null : outcome);
  return (
    <Prose
      color={outcome ? 'text' : 'mutedText'}
      numberOfLines={2}
      style={[styles.outcome, isStale && resultStyles.stale]}
    >
      {outcome ?? `Enter the ${prompt.toLowerCase()}`}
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
  header: { flexDirection: 'row', alignItems: 'center' },
  cancel: { flexShrink: 0, paddingHorizontal: 11 },
  outcome: { flex: 1, textAlign: 'center' },
  row: { flexDirection: 'row' },
}));
