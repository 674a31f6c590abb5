import { isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS, type OutgoingMessage } from '@zagaye/contract';
import { keptFileUri } from '@/services/offline/kept-files';
import { isOutcomeUnknown, toFailure, type Failure } from '@/utils/errors';
import { selectSocketConnected, socketConnected } from '../connection';
import type { AppThunk, Listeners, RootState } from '../types';
import { chatsApi } from './api';
import {
  fileNameOf,
  messageQueued,
  readReported,
  removeUnsent,
  selectUnsent,
  unsentChanged,
  type Unsent,
} from './outbox';
import { chatRead } from './slice';
import { receiveMessage } from './sync';

const LONGEST_WAIT_MS = 30 * SECOND_MS;
/** A message that the server keeps failing on must not hold up those behind it for ever. */
const SERVER_ERROR_TRIES = 4;
const READS_EVERY_MS = SECOND_MS;

const FILE_IS_GONE: Failure = {
  code: 'not_found',
  message: 'The file is no longer on this phone.',
};

const { markConversationRead, uploadMedia } = chatsApi.endpoints;

const upload =
  (unsent: Unsent): AppThunk<Promise<string>> =>
  async (dispatch) => {
    const name = fileNameOf(unsent);
    const uri = await keptFileUri(name);
    if (!uri) throw FILE_IS_GONE;
    // The server tells a file's type from its bytes.
    const file = { uri, name, mimeType: 'application/octet-stream' };
    const { url } = await dispatch(uploadMedia.initiate({ file }, { track: false })).unwrap();
    dispatch(unsentChanged({ clientId: unsent.clientId, mediaUrl: url }));
    return url;
  };

/** Safe to repeat: the server keeps one message for a client id. */
const deliver =
  (unsent: Unsent): AppThunk<Promise<void>> =>
  async (dispatch, _, { realtime }) => {
    const { clientId, conversationId, kind, body = '', durationSec } = unsent;
    const outgoing: OutgoingMessage =
      kind === 'text'
        ? { clientId, conversationId, kind, body }
        : {
            clientId,
            conversationId,
            kind,
            durationSec,
            mediaUrl: unsent.mediaUrl ?? (await dispatch(upload(unsent))),
          };

    const reply = await realtime.emit('message:send', outgoing);
    if (reply.error) throw reply.error;
    dispatch(receiveMessage(reply.message));
    await dispatch(removeUnsent(unsent));
  };

const nextToSend = (state: RootState, chatId: string) =>
  selectSocketConnected(state) &&
  selectUnsent(state).find(({ conversationId, refusal }) => conversationId === chatId && !refusal);

/** Each chat sends one message at a time, so its order holds and a slow photo delays no other chat. */
export function deliverMessages({ startListening }: Listeners) {
  const sending = new Set<string>();

  startListening({
    matcher: isAnyOf(messageQueued, socketConnected),
    async effect(_, { dispatch, getState, condition }) {
      async function drain(chatId: string) {
        if (sending.has(chatId)) return;
        sending.add(chatId);
        for (let next, tries = 0; (next = nextToSend(getState(), chatId));) {
          const failure = await dispatch(deliver(next)).catch(toFailure);
          const hopeless = failure?.code === 'server_error' && tries >= SERVER_ERROR_TRIES;
          if (failure && isOutcomeUnknown(failure) && !hopeless) {
            await condition(
              socketConnected.match,
              Math.min(SECOND_MS * 2 ** tries++, LONGEST_WAIT_MS),
            );
            continue;
          }
          if (failure)
            dispatch(unsentChanged({ clientId: next.clientId, refusal: failure.message }));
          tries = 0;
        }
        sending.delete(chatId);
      }

      await Promise.all(selectUnsent(getState()).map((unsent) => drain(unsent.conversationId)));
    },
  });
}

/** Reports at once, then once a second while a busy chat keeps the marker moving. */
export function reportReads({ startListening }: Listeners) {
  startListening({
    matcher: isAnyOf(chatRead, socketConnected),
    async effect(_, { dispatch, getState, delay, subscribe, unsubscribe }) {
      const unreported = () =>
        selectSocketConnected(getState()) ? Object.entries(getState().outbox.reads) : [];

      unsubscribe();
      while (unreported().length > 0) {
        let waitMs = READS_EVERY_MS;
        for (const [id, seq] of unreported()) {
          const { error } = await dispatch(
            markConversationRead.initiate({ id, seq }, { track: false }),
          );
          if (error && isOutcomeUnknown(error)) waitMs = LONGEST_WAIT_MS;
          else dispatch(readReported({ id, seq }));
        }
        await delay(waitMs);
      }
      subscribe();
    },
  });
}
