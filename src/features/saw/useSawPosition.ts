import { useStore } from 'zustand';
import { isDeepEqual } from '@/domain/json';
import type { Stair } from '@/domain/stair/types';
import { useAppStores, useEditor } from '@/store/storeHooks';

/** The index of the current step. It is kept while the app runs, unless the stair changes. */
export function useSawPosition({ input }: Stair): [number, (stepIndex: number) => void] {
  const { sawPositions } = useAppStores();
  const projectId = useEditor((state) => state.session.project.id);
  const position = useStore(sawPositions, (positions) => positions[projectId]);
  return [
    position && isDeepEqual(position.input, input) ? position.stepIndex : 0,
    (stepIndex) => sawPositions.setState({ [projectId]: { input, stepIndex } }),
  ];
}
