export interface SmsSender {
  /** Rejects unless the carrier's gateway took the message. */
  send(message: { to: string; text: string }): Promise<void>;
}
