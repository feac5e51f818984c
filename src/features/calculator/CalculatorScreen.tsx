import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keypad } from '@/components/form/Keypad';
import { HelpHost } from '@/components/shared/HelpHost';
import { SaveFailureBanner } from '@/components/shared/SaveFailureBanner';
import { hideToast } from '@/components/shared/ToastHost';
import { Screen } from '@/components/ui/Screen';
import { isLengthField } from '@/domain/project/lengthFields';
import { useAppStores, useEditor, useEditorStore } from '@/store/storeHooks';
import { ActionBar } from './ActionBar';
import { CalculatorBody } from './CalculatorBody';
import { CalculatorHeader } from './CalculatorHeader';
import { createPageStore, PageContext, subscribeToActiveField } from './pageStore';

export function CalculatorScreen() {
  const { flushWrites } = useAppStores();
  const editor = useEditorStore();
  const [pageStore] = useState(createPageStore);
  const isKeypadOpen = useEditor((state) => isLengthField(state.session.activeFieldId));

  useEffect(() => subscribeToActiveField(pageStore, editor), [pageStore, editor]);
  // The returned cleanup runs when the user leaves this screen.
  useFocusEffect(
    useCallback(
      () => () => {
        hideToast();
        flushWrites();
      },
      [flushWrites],
    ),
  );

  return (
    <PageContext value={pageStore}>
      <HelpHost>
        <Screen>
          <CalculatorHeader />
          <SaveFailureBanner />
          <CalculatorBody />
          {isKeypadOpen ? <Keypad /> : <ActionBar />}
        </Screen>
      </HelpHost>
    </PageContext>
  );
}
