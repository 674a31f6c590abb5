import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

/** The open sheets and dialogs, from the lowest to the topmost. */
let layers: readonly string[] = [];
const listeners = new Set<() => void>();

function setLayers(next: readonly string[]) {
  layers = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Counts the caller as an open layer, and says whether a later one lies over it. */
export function useLayer(): { covered: boolean } {
  const id = useId();
  useLayoutEffect(() => {
    setLayers([...layers, id]);
    return () => setLayers(layers.filter((other) => other !== id));
  }, [id]);
  return { covered: useSyncExternalStore(subscribe, () => layers.slice(0, -1).includes(id)) };
}

export function useAnyLayerOpen(): boolean {
  return useSyncExternalStore(subscribe, () => layers.length > 0);
}
