import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';

export interface SavedReply {
  endpointName: string;
  data: unknown;
  /** When the server last confirmed it, in milliseconds. */
  fetchedAt: number;
}

export type SavedReplies = Record<string, SavedReply>;

export interface QueryIdentity {
  endpointName?: string;
  originalArgs?: unknown;
}

export const savedReplyKey = ({ endpointName, originalArgs }: QueryIdentity) =>
  `${endpointName}(${JSON.stringify(originalArgs)})`;

/**
 * The last reply to each saved query. It stands apart from RTK Query's cache, which throws away
 * whatever is off screen at each reconnect or invalidation: just what is needed offline.
 */
export const savedRepliesSlice = createSlice({
  name: 'savedReplies',
  initialState: { byKey: {} as SavedReplies },
  reducers: {
    replySaved: {
      prepare: prepareAutoBatched<{ key: string; reply: SavedReply }>(),
      reducer(state, { payload }: PayloadAction<{ key: string; reply: SavedReply }>) {
        state.byKey[payload.key] = payload.reply;
      },
    },
    repliesConfirmed(state, { payload }: PayloadAction<{ keys: string[]; confirmedAt: number }>) {
      for (const key of payload.keys) {
        const reply = state.byKey[key];
        if (reply) reply.fetchedAt = payload.confirmedAt;
      }
    },
    replyForgotten(state, { payload: key }: PayloadAction<string>) {
      delete state.byKey[key];
    },
  },
  selectors: {
    selectSavedReply: (state, query: QueryIdentity) => state.byKey[savedReplyKey(query)],
  },
});

export const { replySaved, repliesConfirmed, replyForgotten } = savedRepliesSlice.actions;
export const { selectSavedReply } = savedRepliesSlice.selectors;
