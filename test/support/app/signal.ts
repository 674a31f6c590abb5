export function createSignal<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    send: (value: Value) => listeners.forEach((listener) => listener(value)),
    listen(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
