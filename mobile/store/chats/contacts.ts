import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { lagosDay, LIMITS, type ContactMatch } from '@zagaye/contract';
import type { AppThunk } from '../types';
import { chatsApi } from './api';

interface ContactsState {
  /** The day of the last match, and how many numbers there were. */
  checked: string | null;
  matches: (ContactMatch & { savedName: string })[];
}

declare module '@/store/types' {
  interface RootState {
    contacts: ContactsState;
  }
}

const initialState: ContactsState = { checked: null, matches: [] };

/** Those in the phone's address book who use Zagaye. */
export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: { contactsMatched: (_, { payload }: PayloadAction<ContactsState>) => payload },
  selectors: { selectContacts: (state) => state.matches },
});

export const { selectContacts } = contactsSlice.selectors;

/** Asks once a day, or when the address book has grown or shrunk. Names never leave the phone. */
export const matchContacts =
  (names: Map<string, string>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const checked = `${lagosDay(clock.now())}/${names.size}`;
    if (checked === getState().contacts.checked) return;

    const numbers = [...names.keys()].slice(0, LIMITS.contactsPerDay);
    const matches: ContactsState['matches'] = [];
    while (numbers.length > 0) {
      const phones = numbers.splice(0, LIMITS.contactsPerRequest);
      const { items } = await dispatch(
        chatsApi.endpoints.matchContacts.initiate({ phones }, { track: false }),
      ).unwrap();
      matches.push(
        ...items.map((match) => ({ ...match, savedName: names.get(match.phone) ?? '' })),
      );
    }
    dispatch(contactsSlice.actions.contactsMatched({ checked, matches }));
  };
