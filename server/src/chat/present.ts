import type { Message, Person } from '@zagaye/contract';
import { urlOfUpload } from '../media/urls';
import type { messages } from './tables';

export type MessageRow = typeof messages.$inferSelect;

export const presentMessage = (row: MessageRow, sender: Person | null): Message => ({
  id: row.id,
  conversationId: row.conversationId,
  seq: row.seq,
  clientId: row.clientId,
  senderId: row.senderId,
  sender,
  kind: row.kind,
  body: row.body,
  mediaUrl: row.uploadId && urlOfUpload(row.uploadId),
  durationSec: row.durationSec,
  refId: row.refId,
  sentAt: row.sentAt.toISOString(),
  status: 'sent',
});
