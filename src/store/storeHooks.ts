import { createContext } from 'react';
import { useStore } from 'zustand';
import { getResultStatus } from '@/domain/input/sessionQueries';
import type { LengthFormat } from '@/domain/length/units';
import { isFieldApplicable, type LengthFieldId } from '@/domain/project/lengthFields';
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

/** The editor that the fields and results below it read: usually that of the open project. */
export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorContext, 'EditorContext');
}

/** The actions never change, so reading them subscribes to nothing. */
export function useEditorActions(): Omit<EditorSlice, 'session' | 'stair' | 'isDeferring'> {
  return useEditorStore().getInitialState();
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
export function selectDisplayedStair({ session, stair }: EditorSlice): Stair | null {
  return getResultStatus(session) === 'cleared' ? null : stair;
}

export function useDisplayedStair(): Stair | null {
  return useEditor(selectDisplayedStair);
}

export function useIsResultCurrent(): boolean {
  return useEditor((state) => getResultStatus(state.session) === 'current');
}

export function useIsResultStale(): boolean {
  return useEditor((state) => getResultStatus(state.session) === 'stale');
}

export function useIsFieldApplicable(fieldId: LengthFieldId): boolean {
  return useEditor((state) => isFieldApplicable(state.session.project, fieldId));
}
