/** Whether our server can be reached. Having a signal is not enough: the data may have run out. */
export interface Connectivity {
  /** Returns the function that stops listening. */
  onChange(listener: (online: boolean) => void): () => void;
  /** Checks now, on a hint that the last answer no longer holds. */
  recheck(): void;
}
