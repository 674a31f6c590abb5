import { useEffect, useState } from 'react';
import { askForContacts, readAddressBook } from '@/services/contacts/address-book';
import type { AddressBook } from '@/services/contacts/types';
import { matchContacts, selectContacts } from '@/store/chats/contacts';
import { selectForeground } from '@/store/connection';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { errorText } from '@/utils/errors';
import { useOnline } from '../useOnline';

/** The phone's contacts who use Zagaye. Access is asked for only through `ask`. */
export function useContacts() {
  const dispatch = useAppDispatch();
  const matches = useAppSelector(selectContacts);
  const foreground = useAppSelector(selectForeground);
  const online = useOnline();
  const [answers, setAnswers] = useState(0);
  const [status, setStatus] = useState<{
    access?: AddressBook['access'];
    busy?: boolean;
    problem?: string;
  }>({});

  // The user may come back from Settings with access changed.
  useEffect(() => {
    if (!foreground) return;
    let current = true;
    async function load() {
      const book = await readAddressBook();
      if (!current) return;
      if (book.access === 'granted' && online) {
        setStatus({ access: book.access, busy: true });
        await dispatch(matchContacts(book.names));
      }
      setStatus({ access: book.access });
    }
    load().catch((error) => setStatus({ access: 'granted', problem: errorText(error) }));
    return () => void (current = false);
  }, [dispatch, foreground, online, answers]);

  const ask = () => void askForContacts().then(() => setAnswers(answers + 1));
  return { ...status, ask, matches: status.access === 'denied' ? [] : matches };
}
