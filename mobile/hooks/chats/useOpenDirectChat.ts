export function useOpenDirectChat(): (userId: string) => Promise<void> {
  return async () => {};
}
