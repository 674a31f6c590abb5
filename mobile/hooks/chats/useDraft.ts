import { useEffect, useEffectEvent, useState } from 'react';
import { draftChanged, selectDraft } from '@/store/chats/outbox';
import { selectChat } from '@/store/chats/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppThunk } from '@/store/types';

const SAVE_AFTER_MS = 1_000;

// Signing out closes the screen too, and must leave no draft behind.
const saveDraft =
  (id: string, text: string): AppThunk =>
  (dispatch, getState) => {
    if (selectChat(getState(), id)) dispatch(draftChanged({ id, text }));
  };

/** The composer's text, which outlives leaving the chat and a restart. */
export function useDraft(chatId: string) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(useAppSelector((state) => selectDraft(state, chatId)));
  const save = useEffectEvent(() => dispatch(saveDraft(chatId, text)));

  useEffect(() => {
    const timer = setTimeout(() => save(), text ? SAVE_AFTER_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => save(), []);

  return [text, setText] as const;
}
