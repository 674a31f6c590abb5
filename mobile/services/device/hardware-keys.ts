/** Calls back with each key typed outside a text field. Phones report none. */
export function listenForKeys(_onKey: (key: string) => void): () => void {
  return () => {};
}
