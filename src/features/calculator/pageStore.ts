import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { CheckRule } from '@/domain/codes/buildingCodes';
import { FIELDS } from '@/domain/input/fields';
import { useRequiredContext } from '@/lib/useRequiredContext';
import type { EditorStore } from '@/store/editorStore';
import { useEditorActions } from '@/store/storeHooks';

export const CALCULATOR_PAGES = ['stair', 'materials', 'site'] as const;
export type CalculatorPage = (typeof CALCULATOR_PAGES)[number];

/** A part of a page that the chip on the diagram leads to. */
export type ScrollTargetId = CheckRule | 'availableRun';

interface PageState {
  page: CalculatorPage;
  /** Set until the target has been scrolled to. */
  scrollTargetId: ScrollTargetId | null;
}

export type PageStore = StoreApi<PageState>;

export function createPageStore(): PageStore {
  return createStore<PageState>(() => ({ page: 'stair', scrollTargetId: null }));
}

/** Shows the page of each field that becomes active. Returns the function that unsubscribes. */
export function subscribeToActiveField(pageStore: PageStore, editor: EditorStore): () => void {
  return editor.subscribe(({ session: { activeFieldId } }, previous) => {
    if (activeFieldId === null || activeFieldId === previous.session.activeFieldId) return;
    const { page } = FIELDS[activeFieldId];
    if (page !== 'limits') pageStore.setState({ page });
  });
}

export const PageContext = createContext<PageStore | null>(null);

export function usePageStore(): PageStore {
  return useRequiredContext(PageContext, 'PageContext');
}

export function useActivePage(): CalculatorPage {
  return useStore(usePageStore(), (state) => state.page);
}

/** Returns a function that closes the keypad and shows a page, scrolled to a target if given. */
export function useShowPage() {
  const pageStore = usePageStore();
  const { activateField } = useEditorActions();
  return (page: CalculatorPage, scrollTargetId: ScrollTargetId | null = null) => {
    activateField(null);
    pageStore.setState({ page, scrollTargetId });
  };
}
