/** Calls back with each key typed outside a text field, until the returned function is called. */
export function listenForKeys(onKey: (key: string) => void): () => void {
  const listener = (event: KeyboardEvent) => {
    const inField = event.target instanceof Element && event.target.matches('input, textarea');
    const shortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (!inField && !shortcut && !event.repeat) onKey(event.key);
  };
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
}

/** A browser's back button changes the history, which the navigator handles. */
export function listenForBackButton(_onPress: () => boolean): () => void {
  return () => {};
}
