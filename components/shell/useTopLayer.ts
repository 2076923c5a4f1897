import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** True for the caller that mounted last: the screen, or the newest overlay above it. */
export function useTopLayer() {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.at(-1) === id);
}
