import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { noAnswer } from '@/services/api/failure';
import { dropKeptFile, keepFile } from '@/services/offline/kept-files';
import type { AppThunk } from '../types';
import { chatRead } from './slice';

export interface Unsent {
  clientId: string;
  conversationId: string;
  kind: 'text' | 'photo' | 'voice';
  queuedAt: string;
  body?: string;
  durationSec?: number;
  /** Set once the file is uploaded, so that a re-send does not upload it again. */
  mediaUrl?: string;
  /** Why the server refused it. It then waits for the user. */
  refusal?: string;
}

interface OutboxState {
  /** In the order of sending. */
  messages: Unsent[];
  /** Read markers that the server has not heard of, by chat. */
  reads: Record<string, number>;
  /** What is typed but not sent, by chat. */
  drafts: Record<string, string>;
}

declare module '@/store/types' {
  interface RootState {
    outbox: OutboxState;
  }
}

const initialState: OutboxState = { messages: [], reads: {}, drafts: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Also retries a refused message, which goes to the back. */
    messageQueued(state, { payload }: PayloadAction<Unsent>) {
      state.messages = state.messages.filter(({ clientId }) => clientId !== payload.clientId);
      state.messages.push({ ...payload, refusal: undefined });
    },
    unsentChanged(
      state,
      { payload }: PayloadAction<Pick<Unsent, 'clientId' | 'mediaUrl' | 'refusal'>>,
    ) {
      const unsent = state.messages.find(({ clientId }) => clientId === payload.clientId);
      if (unsent) Object.assign(unsent, payload);
    },
    unsentRemoved(state, { payload }: PayloadAction<string>) {
      state.messages = state.messages.filter(({ clientId }) => clientId !== payload);
    },
    readReported(state, { payload }: PayloadAction<{ id: string; seq: number }>) {
      if (state.reads[payload.id] === payload.seq) delete state.reads[payload.id];
    },
    draftChanged(state, { payload }: PayloadAction<{ id: string; text: string }>) {
      if (payload.text) state.drafts[payload.id] = payload.text;
      else delete state.drafts[payload.id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(chatRead, (state, { payload }) => {
      state.reads[payload.id] = payload.seq;
    }),
  selectors: {
    selectUnsent: (state) => state.messages,
    selectDraft: (state, chatId: string) => state.drafts[chatId] ?? '',
  },
});

export const { draftChanged, messageQueued, readReported, unsentChanged } = outboxSlice.actions;
export const { selectDraft, selectUnsent } = outboxSlice.selectors;

/** The name under which an unsent photo or voice note is kept. */
export const fileNameOf = ({ clientId, kind }: Unsent) =>
  `${clientId}.${kind === 'photo' ? 'jpg' : 'm4a'}`;

export type Content =
  | { kind: 'text'; body: string; uri?: never }
  | { kind: 'photo'; uri: string }
  | { kind: 'voice'; uri: string; durationSec: number };

/** Queues a message, online or not. Rejects if the device has no room to keep it. */
export const sendMessage =
  (conversationId: string, { uri, ...content }: Content): AppThunk<Promise<void>> =>
  async (dispatch, _, { clock, flushStorage }) => {
    const unsent = {
      ...content,
      conversationId,
      clientId: randomUUID(),
      queuedAt: clock.now().toISOString(),
    };
    if (uri) {
      await keepFile(fileNameOf(unsent), uri).catch(() => Promise.reject(noAnswer('not_saved')));
    }
    dispatch(messageQueued(unsent));
    await flushStorage();
  };

export const removeUnsent =
  (unsent: Unsent): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(outboxSlice.actions.unsentRemoved(unsent.clientId));
    if (unsent.kind !== 'text') await dropKeptFile(fileNameOf(unsent));
  };
