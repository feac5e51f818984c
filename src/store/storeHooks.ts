import { createContext } from 'react';
import { useStore } from 'zustand';
import { getResultStatus } from '@/domain/input/editSession';
import type { LengthFormat } from '@/domain/length/units';
import type { Settings } from '@/domain/project/settings';
import type { Stair } from '@/domain/stair/types';
import { useRequiredContext } from '@/lib/useRequiredContext';
import type { AppStores } from './createAppStores';
import type { EditorSlice, EditorStore } from './editorStore';
import type { ProjectListSlice } from './projectListStore';

export const StoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppStores().settings, (state) => state.settings[key]);
}

export function useProjectList<Value>(select: (state: ProjectListSlice) => Value): Value {
  return useStore(useAppStores().projectList, select);
}

export function useHasSaveFailed(): boolean {
  return useStore(useAppStores().saveStatus, (status) => status.hasFailed);
}

export function useEditorStore(): EditorStore {
  const editor = useStore(useAppStores().openEditor, (state) => state.editor);
  if (!editor) throw new Error('No project is open: call editProject before navigating.');
  return editor;
}

export function useEditor<Value>(select: (state: EditorSlice) => Value): Value {
  return useStore(useEditorStore(), select);
}

/** The open project's units, at the precision chosen in Settings. */
export function useLengthFormat(): LengthFormat {
  const units = useEditor((state) => state.session.project.units);
  const fractionDenominator = useSetting('fractionDenominator');
  return { units, fractionDenominator };
}

/** For the screens that open only from a current result. */
export function useCurrentStair(): Stair {
  const stair = useEditor((state) => state.stair);
  if (!stair) throw new Error('The open project has no result: totalRiseMm is null.');
  return stair;
}

/** Null when the result is empty or cleared. A stale result is still returned, to be dimmed. */
export function useDisplayedStair(): Stair | null {
  return useEditor((state) => (getResultStatus(state.session) === 'cleared' ? null : state.stair));
}

export function useIsResultCurrent(): boolean {
  return useEditor((state) => getResultStatus(state.session) === 'current');
}
