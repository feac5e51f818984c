import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { createFormUiStore, followEditor, FormUiContext } from '@/components/form/formUiStore';
import { Keypad } from '@/components/form/Keypad';
import { HelpHost } from '@/components/shared/HelpHost';
import { SaveFailureBanner } from '@/components/shared/SaveFailureBanner';
import { Screen } from '@/components/ui/Screen';
import { useAppStores, useEditor, useEditorStore } from '@/store/storeHooks';
import { ActionBar } from './ActionBar';
import { CalculatorBody } from './CalculatorBody';
import { CalculatorHeader } from './CalculatorHeader';

export function CalculatorScreen() {
  const { flushWrites } = useAppStores();
  const editor = useEditorStore();
  const [formUi] = useState(createFormUiStore);
  const isKeypadOpen = useEditor((state) => state.session.activeFieldId !== null);

  useEffect(() => followEditor(formUi, editor), [formUi, editor]);
  // The returned cleanup runs when the user leaves this screen.
  useFocusEffect(useCallback(() => flushWrites, [flushWrites]));

  return (
    <FormUiContext value={formUi}>
      <HelpHost>
        <Screen>
          <CalculatorHeader />
          <SaveFailureBanner />
          <CalculatorBody />
          {isKeypadOpen ? <Keypad /> : <ActionBar />}
        </Screen>
      </HelpHost>
    </FormUiContext>
  );
}
