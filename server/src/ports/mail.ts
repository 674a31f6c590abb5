export interface MailSender {
  /** Rejects unless the mail server took the message. */
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}
