/** Reaches a phone whose app is closed. Every notice is also stored, so none depends on it. */
export interface PushSender {
  send(userId: string, notification: { title: string; body: string; link: string }): Promise<void>;
}
